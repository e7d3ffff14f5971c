import { computeTipPlacement } from "../tip-placement";

const PORTRAIT = { width: 390, height: 730 };
const LANDSCAPE = { width: 760, height: 340 };

test("a card is above a control at the bottom", () => {
  const { card } = computeTipPlacement({ x: 12, y: 680, width: 366, height: 44 }, PORTRAIT, 1);

  expect(card).toMatchObject({ bottom: 66, left: 51 });
});

test("a card stays inside the right edge", () => {
  const { card } = computeTipPlacement({ x: 700, y: 12, width: 44, height: 44 }, LANDSCAPE, 1);

  expect(card).toMatchObject({ top: 72, left: 464 });
});

test("a card is at the left of a control with no room above or below", () => {
  const { card } = computeTipPlacement({ x: 450, y: 150, width: 296, height: 44 }, LANDSCAPE, 1);

  expect(card).toMatchObject({ top: 124, left: 146 });
});

test("a card with 200% text stays inside the screen", () => {
  const { card } = computeTipPlacement({ x: 12, y: 680, width: 366, height: 44 }, PORTRAIT, 2);

  expect(card).toEqual({ bottom: 66, left: 8, width: 374, maxHeight: 656 });
});
