import { fitSectionTitle } from "../arch-text";

test.each([
  [25, "Lower right · 38 mm from midline"],
  [12, "Lower right · 38 mm"],
  [9, "Lower R 38 mm"],
  [1, "R 38 mm"],
])("a section's title in %d em is %s", (widthEm, expectedTitle) => {
  expect(fitSectionTitle({ jaw: "lower", arcPosMm: -38 }, widthEm)).toBe(expectedTitle);
});

test("a phone's section title keeps an origin other than the midline", () => {
  expect(fitSectionTitle({ jaw: "lower", arcPosMm: -12, arcOrigin: "mesialEnd" }, 12)).toBe(
    "Lower right\n12 mm from mesial end",
  );
});
