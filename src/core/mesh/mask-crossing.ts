/** Places the vertices of a mask's smooth surface, from the mask alone. */
import { d, std, tgpu } from "typegpu";
import { loadMaskBits } from "./mask-buffer";
import { Crossing } from "./mesh-layout";

export const FILTER_RADIUS = 3;
const TAP_COUNT = 2 * FILTER_RADIUS + 1;

/**
 * Three separable filters: in `x` a low-pass with little curvature bias, in `y` a Gaussian with a
 * sigma of 1.5 voxels, and in `z` its derivative, which responds to a flat surface with 1.
 */
const TAPS = tgpu.const(d.arrayOf(d.vec3f, TAP_COUNT), [
  d.vec3f(-3 / 58, 0.03663, -0.20017),
  d.vec3f(5 / 58, 0.11128, -0.40523),
  d.vec3f(16 / 58, 0.21675, -0.3946),
  d.vec3f(22 / 58, 0.27068, 0),
  d.vec3f(16 / 58, 0.21675, 0.3946),
  d.vec3f(5 / 58, 0.11128, 0.40523),
  d.vec3f(-3 / 58, 0.03663, 0.20017),
]);

/** Subtracting this much of the Gaussian cancels the shrinkage of spheres and tubes. */
const UNSHARP_WEIGHT = 0.5;
const MIN_FIELD_MAGNITUDE = 0.005;
/** A weaker gradient means a feature that is too thin for the filters, which would erase it. */
const THIN_GRADIENT = 0.5;
const THICK_GRADIENT = 0.9;
/** Restores, for each convex edge of a voxel face, the volume that marching cubes bevels off. */
const FRACTION_PER_CONVEX_EDGE = 0.1;
/** Gives a normal a direction where the gradient vanishes. */
const NORMAL_BIAS = 0.001;

const FilterResponse = d.struct({
  gradient: d.vec3f,
  /** Positive inside the smoothed shape and negative outside. */
  field: d.f32,
});

const filterRow = tgpu.fn(
  [d.vec3i],
  d.vec3f,
)((startVoxel) => {
  "use gpu";
  const bits = loadMaskBits(startVoxel, TAP_COUNT);
  let sums = d.vec3f();
  for (const tap of tgpu.unroll(std.range(TAP_COUNT))) {
    sums = sums.add(TAPS.$[tap].mul(d.f32((bits >>> tap) & 1)));
  }
  return sums;
});

const filterMask = tgpu.fn(
  [d.vec3i],
  FilterResponse,
)((voxelIndex) => {
  "use gpu";
  let levels = d.vec2f(-0.5);
  let gradient = d.vec3f();
  for (let z = 0; z < TAP_COUNT; z++) {
    const tapZ = TAPS.$[z];
    for (let y = 0; y < TAP_COUNT; y++) {
      const tapY = TAPS.$[y];
      const row = filterRow(voxelIndex.add(d.vec3i(0, y, z)).sub(FILTER_RADIUS));
      levels = levels.add(row.xy.mul(tapY.xy).mul(tapZ.xy));
      gradient = gradient.add(row.zyy.mul(tapY.yzy).mul(tapZ.yyz));
    }
  }
  return FilterResponse({ gradient, field: levels.x - UNSHARP_WEIGHT * levels.y });
});

/** Returns how many edges of the face between two voxels are convex, minus how many are concave. */
const computeFaceConvexity = tgpu.fn(
  [d.vec3i, d.vec3i],
  d.f32,
)((insideVoxel, direction) => {
  "use gpu";
  const sideSteps = [direction.yzx, direction.zxy, std.neg(direction.yzx), std.neg(direction.zxy)];
  let convexity = d.f32(0);
  for (const sideStep of sideSteps) {
    const sideVoxel = insideVoxel.add(sideStep);
    convexity += 1 - d.f32(loadMaskBits(sideVoxel, 1) + loadMaskBits(sideVoxel.add(direction), 1));
  }
  return convexity;
});

export const findMaskCrossing = tgpu.fn(
  [d.vec3i, d.vec3i],
  Crossing,
)((insideVoxel, direction) => {
  "use gpu";
  const inside = filterMask(insideVoxel);
  const outside = filterMask(insideVoxel.add(direction));
  const insideMagnitude = std.max(inside.field, MIN_FIELD_MAGNITUDE);
  const outsideMagnitude = std.max(-outside.field, MIN_FIELD_MAGNITUDE);
  const thickFraction = insideMagnitude / (insideMagnitude + outsideMagnitude);
  const thinFraction =
    0.5 + FRACTION_PER_CONVEX_EDGE * computeFaceConvexity(insideVoxel, direction);
  const gradientLength = std.length(inside.gradient.add(outside.gradient)) / 2;
  const thickness = std.smoothstep(THIN_GRADIENT, THICK_GRADIENT, gradientLength);
  const fraction = std.mix(thinFraction, thickFraction, thickness);
  const gradient = std.mix(inside.gradient, outside.gradient, fraction);
  return Crossing({ normal: d.vec3f(direction).mul(NORMAL_BIAS).sub(gradient), fraction });
});
