import type { Locator, Page } from "@playwright/test";

/** In page coordinates. */
export interface Point {
  readonly x: number;
  readonly y: number;
}

interface GestureOptions {
  /** The number of move events between two points of a path. */
  readonly stepCount?: number;
  /** Runs at the end of the path, while the fingers are still down. */
  readonly beforeRelease?: () => Promise<unknown>;
}

export interface TouchDriver {
  tap(point: Point): Promise<void>;
  drag(path: readonly Point[], options?: GestureOptions): Promise<void>;
  /** Changes the distance between two fingers by the factor `scale`. */
  pinch(center: Point, scale: number, options?: GestureOptions): Promise<void>;
  panWithTwoFingers(start: Point, end: Point, options?: GestureOptions): Promise<void>;
  /** Moves one finger along each path. All paths have the same number of points. */
  moveFingers(paths: readonly (readonly Point[])[], options?: GestureOptions): Promise<void>;
}

const DEFAULT_STEP_COUNT = 8;
/** Half the distance between two fingers. */
const FINGER_OFFSET_PT = 30;
/** Lifting a moving finger starts a fling, and Chromium discards the tap that stops one. */
const REST_BEFORE_RELEASE_MS = 100;

/** Returns the point at fractions of the element's width and height; its center by default. */
export async function getPoint(element: Locator, xFraction = 0.5, yFraction = 0.5): Promise<Point> {
  const box = await element.boundingBox();
  if (!box) throw new Error(`${element} is not visible`);
  return { x: box.x + box.width * xFraction, y: box.y + box.height * yFraction };
}

/** `position` counts points along the path, and may lie between two. */
function interpolatePath(path: readonly Point[], position: number): Point {
  const start = path[Math.floor(position)];
  const end = path[Math.ceil(position)];
  const fraction = position % 1;
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

function createTwoFingerPaths(start: Point, end: Point, scale: number): Point[][] {
  return [-FINGER_OFFSET_PT, FINGER_OFFSET_PT].map((offsetPt) => [
    { x: start.x + offsetPt, y: start.y },
    { x: end.x + offsetPt * scale, y: end.y },
  ]);
}

/** Sends real touch events through the Chrome DevTools Protocol. */
export async function createTouchDriver(page: Page): Promise<TouchDriver> {
  const session = await page.context().newCDPSession(page);

  const moveFingers: TouchDriver["moveFingers"] = async (paths, options = {}) => {
    const { stepCount = DEFAULT_STEP_COUNT, beforeRelease } = options;
    for (let step = 0; step <= (paths[0].length - 1) * stepCount; step++) {
      await session.send("Input.dispatchTouchEvent", {
        type: step === 0 ? "touchStart" : "touchMove",
        touchPoints: paths.map((path, id) => ({ id, ...interpolatePath(path, step / stepCount) })),
      });
    }
    await page.waitForTimeout(REST_BEFORE_RELEASE_MS);
    await beforeRelease?.();
    await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  };

  return {
    moveFingers,
    tap: ({ x, y }) => page.touchscreen.tap(x, y),
    drag: (path, options) => moveFingers([path], options),
    pinch: (center, scale, options) =>
      moveFingers(createTwoFingerPaths(center, center, scale), options),
    panWithTwoFingers: (start, end, options) =>
      moveFingers(createTwoFingerPaths(start, end, 1), options),
  };
}
