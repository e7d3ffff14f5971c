import { parseDate, parseNumber, parseNumbers } from "../data-set";
import { decodeText } from "../text-decoding";

test.each([
  ["0.2", 0.2],
  ["0,2", 0.2],
  [" +2.5E-1 ", 0.25],
  [".5", 0.5],
  ["4.0", 4],
  ["-0", 0],
])("parses the number %p as %p", (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(["", " ", "0x10", "0.2mm", "1,000.5", "NaN", "1e999"])(
  "rejects the number %p",
  (text) => {
    expect(parseNumber(text)).toBeNull();
  },
);

test("rejects a list with the wrong number of values", () => {
  expect(parseNumbers("0.2", 2)).toBeNull();
});

test.each([
  ["20260314", "2026-03-14"],
  ["2026.03.14", "2026-03-14"],
  ["20260314093200.000", "2026-03-14"],
  ["20260230", null],
  ["00000000", null],
])("parses the date %p as %p", (text, expected) => {
  expect(parseDate(text)).toBe(expected);
});

test.each([
  ["ISO_IR 100", "M\xfcller", "Müller"],
  ["ISO_IR 192", "M\xc3\xbcller", "Müller"],
  ["ISO_IR 144", "\xb8\xd2\xd0\xdd", "Иван"],
  ["GB18030", "\xcd\xf5", "王"],
  ["\\ISO 2022 IR 149", "\x1b$)C\xc8\xab", "홍"],
  ["", "M\xfcller", "Müller"],
])("decodes text in character set %p", (characterSet, value, expected) => {
  expect(decodeText(value, characterSet)).toBe(expected);
});

test("replaces multi-byte text whose character set is undeclared", () => {
  expect(decodeText("Wang=\xcd\xf5")).toBe("Wang=\ufffd");
});
