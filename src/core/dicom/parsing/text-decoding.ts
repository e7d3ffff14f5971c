/** WHATWG encoding labels, by the last word of a SpecificCharacterSet term. */
const ENCODING_LABELS = new Map([
  ["100", "iso-8859-1"],
  ["101", "iso-8859-2"],
  ["109", "iso-8859-3"],
  ["110", "iso-8859-4"],
  ["144", "iso-8859-5"],
  ["127", "iso-8859-6"],
  ["126", "iso-8859-7"],
  ["138", "iso-8859-8"],
  ["148", "iso-8859-9"],
  ["203", "iso-8859-15"],
  ["166", "windows-874"],
  ["13", "shift_jis"],
  ["87", "iso-2022-jp"],
  ["149", "euc-kr"],
  ["58", "gbk"],
  ["GBK", "gbk"],
  ["GB18030", "gb18030"],
]);

const ESCAPE = "\u001b";
/** The ISO 2022 designations of Korean and Chinese, which their EUC decoders do not expect. */
const EUC_DESIGNATION_PATTERN = new RegExp(`${ESCAPE}\\$\\)[AC]`, "g");
const MULTI_BYTE_RUN_PATTERN = new RegExp(`${ESCAPE}\\$.*?${ESCAPE}\\(.|[\u0080-\u00ff]{2,}`, "g");
export const REPLACEMENT_CHARACTER = "\ufffd";

/** Returns a string with one character per byte. */
export function convertBytesToString(bytes: Uint8Array): string {
  // Spreading a typed array runs its iterator, which is several times slower without a JIT.
  return Reflect.apply(String.fromCharCode, null, bytes) as string;
}

/**
 * Decodes a `DataSet` value for display. Where the character set is wrong, undeclared or absent from
 * Hermes, an isolated non-ASCII byte is read as Latin-1 and a run of them is replaced.
 */
export function decodeText(value: string, specificCharacterSet = ""): string {
  const label = ENCODING_LABELS.get(specificCharacterSet.replace(/.*[ _\\]/, "")) ?? "utf-8";
  const encodedText = value.replace(EUC_DESIGNATION_PATTERN, "");
  try {
    const bytes = Uint8Array.from(encodedText, (character) => character.charCodeAt(0));
    return new TextDecoder(label, { fatal: true }).decode(bytes);
  } catch {
    return encodedText.replace(MULTI_BYTE_RUN_PATTERN, REPLACEMENT_CHARACTER);
  }
}
