import { d, std, tgpu } from "typegpu";

const MIN_COMPONENT = 1e-7;

/** Returns `1 / direction`, kept finite for a direction that is parallel to an axis. */
export const invertDirection = tgpu.fn(
  [d.vec3f],
  d.vec3f,
)((direction) => {
  "use gpu";
  const minComponents = d.vec3f(MIN_COMPONENT);
  const isParallel = std.lt(std.abs(direction), minComponents);
  return d.vec3f(1).div(std.select(direction, minComponents, isParallel));
});

/** Returns corner 0 to 7 of the unit cube. */
export const getCubeCorner = tgpu.fn(
  [d.u32],
  d.vec3f,
)((corner) => {
  "use gpu";
  return d.vec3f(d.vec3u(corner & 1, (corner >>> 1) & 1, corner >>> 2));
});

/** Returns where a ray enters and leaves a box, in multiples of `direction`; x > y for a miss. */
export const intersectBox = tgpu.fn(
  [d.vec3f, d.vec3f, d.vec3f, d.vec3f],
  d.vec2f,
)((origin, direction, minCorner, maxCorner) => {
  "use gpu";
  const inverseDirection = invertDirection(direction);
  const toMin = minCorner.sub(origin).mul(inverseDirection);
  const toMax = maxCorner.sub(origin).mul(inverseDirection);
  const entry = std.min(toMin, toMax);
  const exit = std.max(toMin, toMax);
  return d.vec2f(std.max(entry.x, entry.y, entry.z), std.min(exit.x, exit.y, exit.z));
});
