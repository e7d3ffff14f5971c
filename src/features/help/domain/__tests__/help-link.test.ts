import { parseHelpLink } from "../help-link";

test.each([
  ["lamina://help/measure", { kind: "article", slug: "measure" }],
  ["LAMINA://help/Measure/?from=search", { kind: "article", slug: "measure" }],
  ["lamina://help/unknown", { kind: "help" }],
  ["lamina://study/1", { kind: "help" }],
  ["file:///scan.zip", null],
])("parses %s", (url, expected) => {
  expect(parseHelpLink(url)).toEqual(expected);
});
