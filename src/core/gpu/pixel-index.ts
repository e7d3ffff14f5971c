import { d, std, tgpu } from "typegpu";

/** With their opposites, the steps to a pixel's eight neighbors. */
export const neighborDirections = tgpu.const(d.arrayOf(d.vec2i, 4), [
  d.vec2i(1, 0),
  d.vec2i(0, 1),
  d.vec2i(1, 1),
  d.vec2i(1, -1),
]);

/** Returns the index in a row-major image of `pixel`, or of the nearest pixel inside the image. */
export const getPixelIndex = tgpu.fn(
  [d.vec2i, d.vec2i],
  d.i32,
)((pixel, size) => {
  "use gpu";
  const clamped = std.clamp(pixel, d.vec2i(), size.sub(1));
  return clamped.x + size.x * clamped.y;
});
