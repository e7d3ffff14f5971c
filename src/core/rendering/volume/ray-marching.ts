import { d, std, tgpu } from "typegpu";
import { transformPoint, transformVector } from "@/core/volume/voxel-transform";
import { intersectBox, invertDirection } from "../ray-box";
import { SKIP_BLOCK_SIZE } from "./block-maxima";
import { fieldLayout } from "./density-field";
import { sceneLayout } from "./volume-scene";

/** The depth of a ray that hits nothing: beyond any scan, and exact as a half float. */
export const MISS_DEPTH_MM = 8192;
const SURFACE_STEP_IN_VOXELS = 0.8;
const REFINEMENT_COUNT = 3;
/** Carries a ray just past a block's face, into the next block. */
const BLOCK_EXIT_MARGIN_MM = 0.002;

/** In field voxel indices; `direction` is the change per mm of depth. */
const FieldRay = d.struct({
  origin: d.vec3f,
  direction: d.vec3f,
  inverseDirection: d.vec3f,
  entryDepthMm: d.f32,
  exitDepthMm: d.f32,
});

/** Returns the ray through `uv` (0 to 1 across the view), clipped to the box and the cut plane. */
export const createFieldRay = tgpu.fn(
  [d.vec2f],
  FieldRay,
)((uv) => {
  "use gpu";
  const scene = sceneLayout.$.scene;
  const viewPoint = d.vec3f(uv.sub(0.5).mul(scene.sizeMm), 0);
  const origin = transformPoint(scene.viewToField, viewPoint);
  const direction = transformVector(scene.viewToField, d.vec3f(0, 0, 1));
  const box = intersectBox(origin, direction, scene.minCorner, scene.maxCorner);
  const inverseCutSlope = invertDirection(scene.cutPlane.xyz).z;
  const cutDepthMm = -std.dot(scene.cutPlane, d.vec4f(viewPoint, 1)) * inverseCutSlope;
  return FieldRay({
    origin,
    direction,
    inverseDirection: invertDirection(direction),
    entryDepthMm: std.select(box.x, std.max(box.x, cutDepthMm), inverseCutSlope > 0),
    exitDepthMm: std.select(std.min(box.y, cutDepthMm), box.y, inverseCutSlope > 0),
  });
});

export const sampleDensity = tgpu.fn(
  [d.vec3f],
  d.f32,
)((fieldIndex) => {
  "use gpu";
  const uvw = fieldIndex.add(0.5).div(d.vec3f(std.textureDimensions(fieldLayout.$.densities)));
  return std.textureSampleLevel(fieldLayout.$.densities, fieldLayout.$.linearSampler, uvw, 0).x;
});

/**
 * Returns the density above the surface's. A surface lies about halfway to the densest tissue nearby,
 * so thin bone has no holes and the glow around enamel and metal does not fuse the teeth.
 */
const sampleExcessDensity = tgpu.fn(
  [FieldRay, d.f32],
  d.f32,
)((ray, depthMm) => {
  "use gpu";
  const scene = sceneLayout.$.scene;
  const fieldIndex = ray.origin.add(ray.direction.mul(depthMm));
  const uvw = fieldIndex.div(
    d.vec3f(std.textureDimensions(fieldLayout.$.blockMaxima)).mul(SKIP_BLOCK_SIZE),
  );
  const peak = std.textureSampleLevel(
    fieldLayout.$.blockMaxima,
    fieldLayout.$.linearSampler,
    uvw,
    0,
  ).x;
  const halfPeak = (scene.softTissueDensity + peak) / 2;
  const range = scene.surfaceDensityRange;
  return sampleDensity(fieldIndex) - std.clamp(halfPeak, range.x, range.y);
});

/**
 * Skips blocks that are wholly under `minDensity`. Returns the depths at which the ray, from
 * `startDepthMm` on, enters and leaves the next other block.
 */
export const findOccupiedSpan = tgpu.fn(
  [FieldRay, d.f32, d.f32],
  d.vec2f,
)((ray, startDepthMm, minDensity) => {
  "use gpu";
  const exitCorner = std.step(d.vec3f(), ray.inverseDirection);
  const span = d.vec2f(startDepthMm);
  while (span.x < ray.exitDepthMm) {
    const block = std.floor(ray.origin.add(ray.direction.mul(span.x)).div(SKIP_BLOCK_SIZE));
    const exits = block
      .add(exitCorner)
      .mul(SKIP_BLOCK_SIZE)
      .sub(ray.origin)
      .mul(ray.inverseDirection);
    span.y = std.max(std.min(exits.x, exits.y, exits.z), span.x) + BLOCK_EXIT_MARGIN_MM;
    const blockIndex = std.max(d.vec3i(block), d.vec3i());
    if (std.textureLoad(fieldLayout.$.blockMaxima, blockIndex, 0).x >= minDensity) {
      break;
    }
    span.x = span.y;
  }
  return std.min(span, d.vec2f(ray.exitDepthMm));
});

/** Locates the surface between a depth outside it (`x`) and one inside (`y`) by false position. */
const refineSurfaceDepth = tgpu.fn(
  [FieldRay, d.vec2f],
  d.f32,
)((ray, bracketMm) => {
  "use gpu";
  let outside = d.vec2f(bracketMm.x, sampleExcessDensity(ray, bracketMm.x));
  let inside = d.vec2f(bracketMm.y, sampleExcessDensity(ray, bracketMm.y));
  let depthMm = bracketMm.y;
  for (let refinement = 0; refinement < REFINEMENT_COUNT; refinement++) {
    const fraction = -outside.y / std.max(inside.y - outside.y, 1e-6);
    depthMm = std.mix(outside.x, inside.x, std.saturate(fraction));
    const estimate = d.vec2f(depthMm, sampleExcessDensity(ray, depthMm));
    outside = std.select(estimate, outside, estimate.y >= 0);
    inside = std.select(inside, estimate, estimate.y >= 0);
  }
  return depthMm;
});

/** Returns the depth at which the ray first reaches `surfaceDensity`, or `MISS_DEPTH_MM`. */
export const findSurfaceDepth = tgpu.fn(
  [FieldRay],
  d.f32,
)((ray) => {
  "use gpu";
  const minDensity = sceneLayout.$.scene.surfaceDensityRange.x;
  const stepMm = sceneLayout.$.scene.pitchMm * SURFACE_STEP_IN_VOXELS;
  let depthMm = ray.entryDepthMm;
  let isHit = false;
  while (!isHit && depthMm < ray.exitDepthMm) {
    const span = findOccupiedSpan(ray, depthMm, minDensity);
    for (depthMm = span.x; depthMm < span.y; depthMm += stepMm) {
      const density = sampleDensity(ray.origin.add(ray.direction.mul(depthMm)));
      if (density >= minDensity && sampleExcessDensity(ray, depthMm) >= 0) {
        isHit = true;
        break;
      }
    }
  }
  if (!isHit) {
    return MISS_DEPTH_MM;
  }
  return refineSurfaceDepth(ray, d.vec2f(std.max(depthMm - stepMm, ray.entryDepthMm), depthMm));
});
