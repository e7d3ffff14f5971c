/** Record signatures and constants of the ZIP format (PKWARE APPNOTE, section 4). */
export const LOCAL_HEADER_SIGNATURE = 0x04034b50;
export const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
export const END_RECORD_SIGNATURE = 0x06054b50;
export const ZIP64_END_RECORD_SIGNATURE = 0x06064b50;
export const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
export const ZIP64_EXTRA_FIELD_ID = 1;
/** A 32-bit field with this value has its real value in a ZIP64 record. */
export const ZIP64_MARKER = 0xffffffff;
export const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;

export class ZipError extends Error {
  readonly reason: "damaged" | "encrypted" | "unsupported-method" | "unsafe-path" | "too-large";

  constructor(reason: ZipError["reason"], message: string) {
    super(message);
    this.name = "ZipError";
    this.reason = reason;
  }
}
