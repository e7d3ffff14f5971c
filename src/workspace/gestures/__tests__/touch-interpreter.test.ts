import type { Vec2 } from "@/core/geometry/vector";
import { interpretTouches, type TouchState } from "../touch-interpreter";

/** Each frame lists the x coordinates of the fingers that are down. */
function interpretFrames(...frames: number[][]) {
  let state: TouchState = { phase: "idle" };
  return frames.map((xs) => {
    const transition = interpretTouches(
      state,
      xs.map((x): Vec2 => [x, 0]),
    );
    state = transition.state;
    return transition.event;
  });
}

test("one finger lifts where it last moved to", () => {
  expect(interpretFrames([10], [30], [])).toEqual([
    { type: "down", positionPt: [10, 0] },
    { type: "move", positionPt: [30, 0] },
    { type: "up", positionPt: [30, 0] },
  ]);
});

test("two fingers report their scale and focal point since the second landed", () => {
  expect(interpretFrames([10], [10, 30], [20, 80]).at(-1)).toEqual({
    type: "pinch",
    pinch: { startFocalPt: [20, 0], focalPt: [50, 0], scale: 3 },
  });
});

test("the finger that is left after a pinch neither draws nor taps", () => {
  const events = interpretFrames([10], [10, 30], [30], [60], []).slice(2);

  expect(events.map(({ type }) => type)).toEqual(["cancel", "cancel", "cancel"]);
});

test("putting the second finger down again starts a new pinch", () => {
  expect(interpretFrames([10, 30], [10], [10, 90]).at(-1)).toEqual({ type: "pinchStart" });
});
