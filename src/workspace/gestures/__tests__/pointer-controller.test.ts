import { createOrthogonalPlane } from "@/core/geometry/slice-plane";
import type { Viewport } from "@/core/geometry/viewport";
import { PointerController } from "../pointer-controller";

const VIEWPORT: Viewport = {
  plane: createOrthogonalPlane("axial", [0, 0, 0]),
  size: { widthPt: 200, heightPt: 200 },
  mmPerPt: 0.5,
};

function createPane(maximizesOnDoubleTap = true) {
  const onDoubleTap = jest.fn();
  const onEnd = jest.fn();
  const controller = new PointerController({ onFeedback: jest.fn(), onDoubleTap });
  const tapAt = (xPt: number) => {
    controller.startTouch([xPt, 100], VIEWPORT, () => ({ maximizesOnDoubleTap, onEnd }));
    controller.endTouch([xPt, 100], VIEWPORT);
  };
  return { tapAt, onDoubleTap, onEnd };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  { delayMs: 200, distancePt: 5, doubleTapCount: 1 },
  { delayMs: 400, distancePt: 5, doubleTapCount: 0 },
  { delayMs: 200, distancePt: 50, doubleTapCount: 0 },
])(
  "taps $delayMs ms and $distancePt pt apart make $doubleTapCount double taps",
  ({ delayMs, distancePt, doubleTapCount }) => {
    const { tapAt, onDoubleTap } = createPane();

    tapAt(100);
    jest.advanceTimersByTime(delayMs);
    tapAt(100 + distancePt);

    expect(onDoubleTap).toHaveBeenCalledTimes(doubleTapCount);
  },
);

test("the second tap of a double tap does not reach the tool", () => {
  const { tapAt, onEnd } = createPane();

  tapAt(100);
  tapAt(100);

  expect(onEnd).toHaveBeenCalledTimes(1);
});

test("a tool that does not maximize receives both taps", () => {
  const { tapAt, onEnd } = createPane(false);

  tapAt(100);
  tapAt(100);

  expect(onEnd).toHaveBeenCalledTimes(2);
});
