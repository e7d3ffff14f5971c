import { d, std, tgpu } from "typegpu";
import { defineGridKernel } from "@/core/gpu/passes";
import { isInsideVolume, loadTissueIntensity } from "@/core/volume/volume-sampling";
import { transformPoint, transformVector } from "@/core/volume/voxel-transform";

/** Metal counts for no more than the densest enamel, and in a mean for no more than typical enamel. */
const MAX_DENSITY = 3;
const MAX_AVERAGED_DENSITY = 1.8;
const TAP_COUNT = 4;

export const DensitySampling = d.struct({
  patientToVoxel: d.mat4x4f,
  size: d.vec2u,
  layerCount: d.f32,
  softTissueIntensity: d.f32,
  boneIntensity: d.f32,
});

export const RowFrame = d.struct({
  centerMm: d.vec3f,
  columnStepMm: d.vec3f,
  widthMm: d.vec3f,
  depthMm: d.vec3f,
});

export const densityLayout = tgpu.bindGroupLayout({
  sampling: { uniform: DensitySampling },
  rows: { storage: d.arrayOf(RowFrame) },
  densities: { storage: d.arrayOf(d.f32), access: "mutable" },
});

const loadDensity = tgpu.fn(
  [d.vec3f],
  d.f32,
)((voxelIndex) => {
  "use gpu";
  const sampling = densityLayout.$.sampling;
  const intensity = loadTissueIntensity(d.vec3i(std.round(voxelIndex)));
  const density =
    (intensity - sampling.softTissueIntensity) /
    (sampling.boneIntensity - sampling.softTissueIntensity);
  return std.select(0, std.clamp(density, 0, MAX_DENSITY), isInsideVolume(voxelIndex));
});

/** Writes two images, one after the other: the mean and the maximum over each cell's layers. */
export const sampleCells = defineGridKernel(({ id }) => {
  "use gpu";
  const sampling = densityLayout.$.sampling;
  if (std.any(std.ge(id.xy, sampling.size))) {
    return;
  }
  const row = densityLayout.$.rows[id.y];
  const columnStep = transformVector(sampling.patientToVoxel, row.columnStepMm);
  const width = transformVector(sampling.patientToVoxel, row.widthMm);
  const depth = transformVector(sampling.patientToVoxel, row.depthMm);
  const column = d.f32(id.x) - d.f32(sampling.size.x - 1) / 2;
  const center = transformPoint(sampling.patientToVoxel, row.centerMm).add(columnStep.mul(column));
  const diagonal = columnStep.add(width).div(4);
  const antidiagonal = columnStep.sub(width).div(4);
  let sum = d.f32(0);
  let maximum = d.f32(0);
  for (let layer = d.f32(0.5); layer < sampling.layerCount; layer += 1) {
    const point = center.add(depth.mul(layer / sampling.layerCount - 0.5));
    const tapSum =
      loadDensity(point.add(diagonal)) +
      loadDensity(point.sub(diagonal)) +
      loadDensity(point.add(antidiagonal)) +
      loadDensity(point.sub(antidiagonal));
    sum += std.min(tapSum / TAP_COUNT, MAX_AVERAGED_DENSITY);
    maximum = std.max(maximum, tapSum / TAP_COUNT);
  }
  const index = id.x + id.y * sampling.size.x;
  densityLayout.$.densities[index] = sum / sampling.layerCount;
  densityLayout.$.densities[index + sampling.size.x * sampling.size.y] = maximum;
});
