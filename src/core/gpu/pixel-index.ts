import { d, std, tgpu } from "typegpu";

/** Returns the index in a row-major image of `pixel`, or of the nearest pixel inside the image. */
export const getPixelIndex = tgpu.fn(
  [d.vec2i, d.vec2i],
  d.i32,
)((pixel, size) => {
  "use gpu";
  const clamped = std.clamp(pixel, d.vec2i(), size.sub(1));
  return clamped.x + size.x * clamped.y;
});
