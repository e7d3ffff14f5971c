import { createFileName } from "../file-name";

test.each([
  ["joins the parts", ["Study 3", "Lower jaw"], "Study 3 Lower jaw.stl"],
  ["removes path syntax", ["../a:b"], "a b.stl"],
  ["removes URI syntax", ["50%#2?"], "50 2.stl"],
  ["removes control and direction characters", ["a\n\u202Eb"], "a b.stl"],
  ["keeps other scripts", ["Зуб 46", "下顎"], "Зуб 46 下顎.stl"],
  ["makes no hidden file", [".profile"], "profile.stl"],
  ["replaces an empty name", ["///"], "Lamina export.stl"],
  ["replaces a Windows device name", ["NUL"], "Lamina export.stl"],
])("%s", (_title, parts, expectedName) => {
  expect(createFileName(parts, "stl")).toBe(expectedName);
});

test("keeps the last part after a very long label", () => {
  expect(createFileName(["a".repeat(500), "Pulp"], "stl")).toMatch(/^a+ Pulp\.stl$/);
});

test("fits a name of four-byte characters in 255 bytes", () => {
  expect(Buffer.byteLength(createFileName(["🦷".repeat(500)], "stl"))).toBeLessThanOrEqual(255);
});
