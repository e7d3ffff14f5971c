import { fitSectionTitle } from "../arch-text";

test.each([
  [25, "Lower right · 38 mm from midline"],
  [12, "Lower right · 38 mm"],
  [9, "Lower R 38 mm"],
  [1, "R 38 mm"],
])("a section's title in %d em is %s", (widthEm, expectedTitle) => {
  expect(fitSectionTitle({ jaw: "lower", arcPosMm: -38 }, widthEm)).toBe(expectedTitle);
});
