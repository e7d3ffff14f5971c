/** The five supported encodings. */
export const TRANSFER_SYNTAX_UIDS = {
  implicitLittleEndian: "1.2.840.10008.1.2",
  explicitLittleEndian: "1.2.840.10008.1.2.1",
  explicitBigEndian: "1.2.840.10008.1.2.2",
  deflated: "1.2.840.10008.1.2.1.99",
  rle: "1.2.840.10008.1.2.5",
} as const;

export interface ElementEncoding {
  readonly isExplicitVr: boolean;
  readonly isLittleEndian: boolean;
}

export const IMPLICIT_LITTLE_ENDIAN: ElementEncoding = {
  isExplicitVr: false,
  isLittleEndian: true,
};
export const EXPLICIT_LITTLE_ENDIAN: ElementEncoding = { isExplicitVr: true, isLittleEndian: true };
export const EXPLICIT_BIG_ENDIAN: ElementEncoding = { isExplicitVr: true, isLittleEndian: false };

const SUPPORTED_UIDS = new Set<string>(Object.values(TRANSFER_SYNTAX_UIDS));

/** Each pattern matches what follows "1.2.840.10008.1.2." in a transfer syntax UID. */
const COMPRESSION_NAMES: readonly (readonly [RegExp, string])[] = [
  [/^4\.(57|58|65|66|70)$/, "JPEG Lossless"],
  [/^4\.[56]\d$/, "JPEG"],
  [/^4\.8[01]$/, "JPEG-LS"],
  [/^4\.9[0-5]$/, "JPEG 2000"],
  [/^4\.20[1-5]$/, "High-Throughput JPEG 2000"],
  [/^4\.11[0-2]$/, "JPEG XL"],
  [/^4\.10[0-6](\.1)?$/, "MPEG video"],
  [/^4\.10[78]$/, "HEVC video"],
  [/^8\.1$/, "deflated image frames"],
];

export function isSupportedTransferSyntax(transferSyntaxUid: string): boolean {
  return SUPPORTED_UIDS.has(transferSyntaxUid);
}

/** Returns undefined for a private or unknown transfer syntax. */
export function getCompressionName(transferSyntaxUid: string): string | undefined {
  const suffix = transferSyntaxUid.replace(`${TRANSFER_SYNTAX_UIDS.implicitLittleEndian}.`, "");
  return COMPRESSION_NAMES.find(([pattern]) => pattern.test(suffix))?.[1];
}
