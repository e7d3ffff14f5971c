import { createEndoTooth } from "@test/builders/endo";
import { completeQuadrant, hasNumberConflict } from "../tooth-number";

test.each([
  ["FDI", "46"],
  ["primary FDI", "85"],
  ["Universal", "30"],
  ["Universal, though lower left in FDI", "31"],
  ["Palmer", "6"],
  ["free text", "LR6"],
  ["no", ""],
])("accepts %s number %j on a lower right tooth", (_notation, toothNumber) => {
  expect(hasNumberConflict(createEndoTooth({ toothNumber }))).toBe(false);
});

test.each([
  ["lower left in FDI", "36"],
  ["lower left in Universal", "19"],
  ["upper in both notations", "16"],
])("flags a number that is %s on a lower right tooth", (_location, toothNumber) => {
  expect(hasNumberConflict(createEndoTooth({ toothNumber }))).toBe(true);
});

test("accepts either side while the side is unknown", () => {
  expect(hasNumberConflict(createEndoTooth({ toothNumber: "36", side: undefined }))).toBe(false);
});

test.each([
  ["36", "left"],
  ["30", "right"],
  ["31", undefined],
  ["26", undefined],
])("gives a lower tooth %s of unknown side the side %s", (toothNumber, expectedSide) => {
  const tooth = createEndoTooth({ toothNumber, side: undefined });

  expect(completeQuadrant(tooth).side).toBe(expectedSide);
});

test("never replaces a known side with that of the number", () => {
  expect(completeQuadrant(createEndoTooth({ toothNumber: "36" })).side).toBe("right");
});
