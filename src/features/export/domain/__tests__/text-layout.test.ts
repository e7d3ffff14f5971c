import type { TextStyle } from "../page";
import { truncateText, wrapText } from "../text-layout";

const STYLE: TextStyle = { fontName: "body", sizePt: 10, color: "#000000" };
const countCharacters = (text: string) => [...text].length;

test.each([
  ["between words", "one two three four", ["one two", "three", "four"]],
  ["at each line break", "one\r\n\ntwo", ["one", "", "two"]],
  [
    "inside a word that is wider than the line",
    "下顎右側第一大臼歯の遠心根",
    ["下顎右側第一大臼", "歯の遠心根"],
  ],
  ["at a tab", "mesial\tdistal", ["mesial", "distal"]],
])("wraps %s", (_, text, expectedLines) => {
  expect([...wrapText(countCharacters, text, STYLE, 8)]).toEqual(expectedLines);
});

test("ends truncated text with an ellipsis", () => {
  expect(truncateText(countCharacters, "Implant follow-up", STYLE, 10)).toBe("Implant…");
});
