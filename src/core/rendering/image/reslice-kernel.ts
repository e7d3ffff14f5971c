import { d, std, tgpu } from "typegpu";
import { applyMetalCorrection } from "@/core/enhancement/metal/metal-correction";
import { defineGridKernel } from "@/core/gpu/passes";
import {
  loadTissueIntensity,
  sampleIntensity,
  sampleIntensityOnAxis,
  volumeLayout,
} from "@/core/volume/volume-sampling";
import { intersectBox } from "../ray-box";
import { sampleIntensityCubic } from "./cubic-filter";
import { imageRaySlot } from "./image-mapping";
import { INTENSITY_OUTPUT } from "./intensity-image";

/**
 * "dithered" reads one voxel a sample, at an offset that varies along the ray. Over a thick slab it
 * averages out to "linear" at an eighth of the cost. "aligned" is "linear" for rays that run along
 * voxel columns, at a quarter of the cost.
 */
export type VoxelFilter = "aligned" | "linear" | "cubic" | "dithered";

export const voxelFilterSlot = tgpu.slot<VoxelFilter>();
export const isSlabSlot = tgpu.slot<boolean>();
export const reducesMetalSlot = tgpu.slot<boolean>();

export const Reslicing = d.struct({
  originMm: d.vec2f,
  pitchMm: d.vec2f,
  size: d.vec2u,
  stepMm: d.f32,
  /** Half the slab's thickness, in steps. */
  halfStepCount: d.f32,
  isMaximum: d.u32,
  metalReductionStrength: d.f32,
});

export const resliceLayout = tgpu.bindGroupLayout({
  reslicing: { uniform: Reslicing },
  output: INTENSITY_OUTPUT,
});

/** Multiples of this vector, modulo 1, fill the unit cube evenly (Roberts' R3 sequence). */
const DITHER_INCREMENT = d.vec3f(0.8191725, 0.6710436, 0.5497005);
/** Keeps a sample on an outermost voxel center inside the volume despite rounding. */
const EDGE_TOLERANCE = 0.01;

const filterVoxels = tgpu.fn(
  [d.vec3f, d.f32],
  d.f32,
)((voxelIndex, stepIndex) => {
  "use gpu";
  if (voxelFilterSlot.$ === "dithered") {
    const offset = std.fract(DITHER_INCREMENT.mul(stepIndex).add(0.5));
    return loadTissueIntensity(d.vec3i(std.floor(voxelIndex.add(offset))));
  }
  if (voxelFilterSlot.$ === "cubic") {
    return sampleIntensityCubic(voxelIndex);
  }
  if (voxelFilterSlot.$ === "aligned") {
    return sampleIntensityOnAxis(voxelIndex);
  }
  return sampleIntensity(voxelIndex);
});

const sampleRay = tgpu.fn(
  [d.vec3f, d.f32],
  d.f32,
)((voxelIndex, stepIndex) => {
  "use gpu";
  const intensity = filterVoxels(voxelIndex, stepIndex);
  if (reducesMetalSlot.$) {
    const strength = resliceLayout.$.reslicing.metalReductionStrength;
    return applyMetalCorrection(intensity, voxelIndex, strength);
  }
  return intensity;
});

/** Combines the part of the slab that is inside the volume. `center` is inside it. */
const projectSlab = tgpu.fn(
  [d.vec3f, d.vec3f],
  d.f32,
)((center, step) => {
  "use gpu";
  const halfStepCount = resliceLayout.$.reslicing.halfStepCount;
  const maxCorner = d.vec3f(volumeLayout.$.format.dims).sub(1 - EDGE_TOLERANCE);
  const inside = intersectBox(center, step, d.vec3f(-EDGE_TOLERANCE), maxCorner);
  const reach = std.ceil(halfStepCount - 0.5 - EDGE_TOLERANCE);
  const lastIndex = std.min(reach, inside.y);
  let sum = d.f32(0);
  let weightSum = d.f32(0);
  let maximum = d.f32(-65536);
  for (let index = std.max(-reach, std.ceil(inside.x)); index <= lastIndex; index += 1) {
    const intensity = sampleRay(center.add(step.mul(index)), index);
    const weight = std.min(halfStepCount + 0.5 - std.abs(index), 1);
    sum += intensity * weight;
    weightSum += weight;
    maximum = std.select(maximum, std.max(maximum, intensity), weight >= 0.5);
  }
  return std.select(sum / weightSum, maximum, resliceLayout.$.reslicing.isMaximum === 1);
});

export const resliceVolume = defineGridKernel(({ id }) => {
  "use gpu";
  const reslicing = resliceLayout.$.reslicing;
  if (std.any(std.ge(id.xy, reslicing.size))) {
    return;
  }
  const ray = imageRaySlot.$(reslicing.originMm.add(d.vec2f(id.xy).mul(reslicing.pitchMm)));
  const center = std.clamp(ray.voxelIndex, d.vec3f(), d.vec3f(volumeLayout.$.format.dims).sub(1));
  const intensity = isSlabSlot.$
    ? projectSlab(center, ray.voxelsPerMm.mul(reslicing.stepMm))
    : sampleRay(center, 0);
  std.textureStore(resliceLayout.$.output, id.xy, d.vec4f(intensity));
});
