import { computeTipPlacement } from "../tip-placement";

const PORTRAIT = { width: 390, height: 730 };
const LANDSCAPE = { width: 760, height: 340 };

test("a card is above a control at the bottom", () => {
  const { card } = computeTipPlacement({ x: 12, y: 680, width: 366, height: 44 }, PORTRAIT);

  expect(card).toEqual({ bottom: 66, left: 51 });
});

test("a card stays inside the right edge", () => {
  const { card } = computeTipPlacement({ x: 700, y: 12, width: 44, height: 44 }, LANDSCAPE);

  expect(card).toEqual({ top: 72, left: 464 });
});

test("a card is at the left of a control with no room above or below", () => {
  const { card } = computeTipPlacement({ x: 450, y: 150, width: 296, height: 44 }, LANDSCAPE);

  expect(card).toEqual({ top: 124, left: 146 });
});
