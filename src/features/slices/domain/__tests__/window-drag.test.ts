import { dragWindow, getWindowLimits } from "../window-drag";

const limits = getWindowLimits({
  minIntensity: -1000,
  binWidth: 20,
  counts: new Array(200).fill(1),
});
const window = { center: 500, width: 1200, isInverted: false };

test("dragging right widens the window", () => {
  expect(dragWindow(window, [120, 0], limits)).toMatchObject({ center: 500, width: 2400 });
});

test("dragging up lowers the center, which brightens the image", () => {
  expect(dragWindow(window, [0, -30], limits)).toMatchObject({ center: 380, width: 1200 });
});

test("a long drag stops at the limits of the histogram", () => {
  expect(dragWindow(window, [-5000, 5000], limits)).toMatchObject({ center: 3000, width: 20 });
});
