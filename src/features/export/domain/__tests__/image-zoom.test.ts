import { FITTED_ZOOM, panZoom, scaleZoom } from "../image-zoom";

const VIEW = { widthPt: 100, heightPt: 200 };
const DOUBLE_ZOOM = { ...FITTED_ZOOM, scale: 2 };

test("a pinch keeps the point under the fingers still", () => {
  expect(scaleZoom(FITTED_ZOOM, 2, 30, -10)).toEqual({ scale: 2, offsetXPt: -30, offsetYPt: 10 });
});

test("a pinch cannot shrink the image below its fitted size", () => {
  expect(scaleZoom(DOUBLE_ZOOM, 0.1, 0, 0).scale).toBe(1);
});

test("a drag stops at the image's edge", () => {
  expect(panZoom(DOUBLE_ZOOM, { changeX: 500, changeY: 0 }, VIEW, 1).offsetXPt).toBe(50);
});

test("a drag does not move the image along a side that fits", () => {
  expect(panZoom(DOUBLE_ZOOM, { changeX: 0, changeY: 500 }, VIEW, 1).offsetYPt).toBe(0);
});
