import { d, std, tgpu } from "typegpu";
import { applyMetalCorrection } from "@/core/enhancement/metal/metal-correction";
import {
  sampleIntensity,
  sampleIntensityOnAxis,
  sampleNearestIntensity,
  VolumeFormat,
  volumeLayout,
} from "@/core/volume/volume-sampling";
import { intersectBox } from "../ray-box";
import { sampleIntensityCubic } from "./cubic-filter";
import { imageRaySlot } from "./image-mapping";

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
  stepMm: d.f32,
  /** Half the slab's thickness, in steps. */
  halfStepCount: d.f32,
  isMaximum: d.u32,
  metalReductionStrength: d.f32,
});

export const resliceLayout = tgpu.bindGroupLayout({ reslicing: { uniform: Reslicing } });

/** Multiples of this vector, modulo 1, fill the unit cube evenly (Roberts' R3 sequence). */
const DITHER_INCREMENT = d.vec3f(0.8191725, 0.6710436, 0.5497005);
/** Keeps a sample on an outermost voxel center inside the volume despite rounding. */
const EDGE_TOLERANCE = 0.01;

const filterVoxels = tgpu.fn(
  [VolumeFormat, d.vec3f, d.f32],
  d.f32,
)((format, voxelIndex, stepIndex) => {
  "use gpu";
  if (voxelFilterSlot.$ === "dithered") {
    const offset = std.fract(DITHER_INCREMENT.mul(stepIndex).add(0.5)).sub(0.5);
    return sampleNearestIntensity(format, voxelIndex.add(offset));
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
  [VolumeFormat, d.vec3f, d.f32],
  d.f32,
)((format, voxelIndex, stepIndex) => {
  "use gpu";
  const intensity = filterVoxels(format, voxelIndex, stepIndex);
  if (reducesMetalSlot.$) {
    const strength = resliceLayout.$.reslicing.metalReductionStrength;
    return applyMetalCorrection(intensity, voxelIndex, strength);
  }
  return intensity;
});

/** Combines the part of the slab that is inside the volume. A ray beside the volume is moved into it. */
const projectSlab = tgpu.fn(
  [d.vec3f, d.vec3f],
  d.f32,
)((voxelIndex, step) => {
  "use gpu";
  const halfStepCount = resliceLayout.$.reslicing.halfStepCount;
  const format = VolumeFormat(volumeLayout.$.format);
  const center = std.clamp(voxelIndex, d.vec3f(), d.vec3f(format.dims).sub(1));
  const maxCorner = d.vec3f(format.dims).sub(1 - EDGE_TOLERANCE);
  const inside = intersectBox(center, step, d.vec3f(-EDGE_TOLERANCE), maxCorner);
  const reach = std.ceil(halfStepCount - 0.5 - EDGE_TOLERANCE);
  const lastIndex = std.min(reach, inside.y);
  let sum = d.f32(0);
  let weightSum = d.f32(0);
  let maximum = d.f32(-65536);
  for (let index = std.max(-reach, std.ceil(inside.x)); index <= lastIndex; index += 1) {
    const intensity = sampleRay(format, center.add(step.mul(index)), index);
    const weight = std.min(halfStepCount + 0.5 - std.abs(index), 1);
    sum += intensity * weight;
    weightSum += weight;
    maximum = std.select(maximum, std.max(maximum, intensity), weight >= 0.5);
  }
  return std.select(sum / weightSum, maximum, resliceLayout.$.reslicing.isMaximum === 1);
});

export const resliceVolume = tgpu.fragmentFn({
  in: { position: d.builtin.position },
  out: d.vec4f,
})(({ position }) => {
  "use gpu";
  const reslicing = resliceLayout.$.reslicing;
  const ray = imageRaySlot.$(reslicing.originMm.add(position.xy.sub(0.5).mul(reslicing.pitchMm)));
  const intensity = isSlabSlot.$
    ? projectSlab(ray.voxelIndex, ray.voxelsPerMm.mul(reslicing.stepMm))
    : sampleRay(volumeLayout.$.format, ray.voxelIndex, 0);
  return d.vec4f(intensity);
});
