import { createDataView } from "@/core/files/byte-arrays";

export type ScalarValue = string | number;

const MAX_DECIMAL_STRING_LENGTH = 16;
/** The longest value of each free-text VR. Validators count bytes, so these are byte lengths. */
const MAX_TEXT_BYTE_LENGTHS: Readonly<Record<string, number | undefined>> = {
  SH: 16,
  LO: 64,
  // Three groups of 64 characters. Cutting a name at 64 bytes would change who the patient is.
  PN: 3 * 64 * 4,
  ST: 1024,
  LT: 10_240,
};
const MULTI_LINE_VRS = ["ST", "LT"];

function formatDecimalString(value: number): string {
  let text = String(value);
  for (let precision = 15; text.length > MAX_DECIMAL_STRING_LENGTH; precision--) {
    text = String(Number(value.toPrecision(precision)));
  }
  return text;
}

function truncateUtf8(text: string, maxByteLength: number): string {
  const bytes = new TextEncoder().encode(text);
  let endIndex = Math.min(bytes.length, maxByteLength);
  const isContinuationByte = (byte = 0): boolean => (byte & 0xc0) === 0x80;
  while (isContinuationByte(bytes[endIndex])) endIndex--;
  return new TextDecoder().decode(bytes.subarray(0, endIndex));
}

/** Keeps user text a single value: a backslash would split it, and control codes are invalid. */
function formatScalar(vr: string, value: ScalarValue): string {
  if (typeof value === "number") return formatDecimalString(value);
  const maxByteLength = MAX_TEXT_BYTE_LENGTHS[vr];
  if (maxByteLength === undefined) return value;
  const invalidCharacters = MULTI_LINE_VRS.includes(vr)
    ? /[^\r\n -~\u00a0-\uffff]/g
    : /\\|[^ -~\u00a0-\uffff]/g;
  return truncateUtf8(value.replace(invalidCharacters, " "), maxByteLength);
}

/** Encodes the values of a text, US or UL element, without padding. Text is UTF-8. */
export function encodeValues(
  vr: string,
  values: readonly ScalarValue[],
  isLittleEndian: boolean,
): Uint8Array {
  if (vr !== "US" && vr !== "SS" && vr !== "UL") {
    return new TextEncoder().encode(values.map((value) => formatScalar(vr, value)).join("\\"));
  }
  const bytes = new Uint8Array(values.length * (vr === "UL" ? 4 : 2));
  const view = createDataView(bytes);
  values.forEach((value, index) => {
    if (vr === "UL") view.setUint32(index * 4, Number(value), isLittleEndian);
    else view.setUint16(index * 2, Number(value), isLittleEndian);
  });
  return bytes;
}
