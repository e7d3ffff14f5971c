import { d, tgpu, type TgpuBindGroup } from "typegpu";
import { scaleVector, type Vec3 } from "@/core/geometry/vector";
import { countVoxels, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { allocateChecked } from "@/core/gpu/allocation";
import { dispatchGrid } from "@/core/gpu/passes";
import { alignRowByteLength } from "@/core/gpu/read-back";
import { getLinearSampler } from "@/core/gpu/samplers";
import { submitInBatches } from "@/core/gpu/submissions";
import { planBoxFilter } from "@/core/volume/box-filter";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { getMaxIntensity } from "@/core/volume/histogram";
import { reduceGrid } from "@/core/volume/reduce-grid";
import {
  blockMaximaLayout,
  DENSITIES_PER_WORD,
  getBlockMaximaPipeline,
  getReductionPipeline,
  Reduction,
  reductionLayout,
  SKIP_BLOCK_SIZE,
} from "./density-kernels";

/** The reduced, 8-bit, filterable copy of a volume that 3D views march through. */
export interface DensityField {
  readonly grid: VoxelGrid;
  /** Fills `fieldLayout`. */
  readonly bindGroup: TgpuBindGroup;
  destroy(): void;
}

const MAX_VOXEL_COUNT = 2 ** 24;

export const fieldLayout = tgpu.bindGroupLayout({
  densities: { texture: d.texture3d(d.f32) },
  blockMaxima: { texture: d.texture3d(d.f32), sampleType: "unfilterable-float" },
  linearSampler: { sampler: "filtering" },
});

function getDensityScale({ histogram, levels }: GpuVolume): {
  minIntensity: number;
  intensityRange: number;
} {
  const minIntensity = Math.min(histogram.minIntensity, levels.air);
  return { minIntensity, intensityRange: getMaxIntensity(histogram) - minIntensity };
}

/** Densities run from 0 to 1 over the range of the volume's histogram. */
export function convertToDensity(volume: GpuVolume, intensity: number): number {
  const { minIntensity, intensityRange } = getDensityScale(volume);
  return (intensity - minIntensity) / intensityRange;
}

async function fillDensities(
  volume: GpuVolume,
  grid: VoxelGrid,
  texture: GPUTexture,
  signal: AbortSignal,
): Promise<void> {
  const { root, study } = volume;
  const [columnCount, rowCount, sliceCount] = grid.dims;
  const bytesPerRow = alignRowByteLength(columnCount);
  const wordsPerRow = bytesPerRow / DENSITIES_PER_WORD;
  const { boxFilter, batchSize } = planBoxFilter(study, grid);
  const reduction = root.createUniform(Reduction);
  const wordCount = wordsPerRow * rowCount * batchSize;
  const words = root.createBuffer(d.arrayOf(d.u32, wordCount)).$usage("storage");
  const bindGroups = [
    volume.bindGroup,
    root.createBindGroup(reductionLayout, { reduction, words }),
  ];

  const fillSlices = (startSlice: number, count: number): void => {
    reduction.write({ boxFilter, startSlice, wordsPerRow, rowCount, ...getDensityScale(volume) });
    const encoder = root.createCommandEncoder();
    const threadCounts = [columnCount / DENSITIES_PER_WORD, rowCount, count];
    dispatchGrid(encoder, getReductionPipeline(root), bindGroups, threadCounts);
    root
      .unwrap(encoder)
      .copyBufferToTexture(
        { buffer: root.unwrap(words), bytesPerRow, rowsPerImage: rowCount },
        { texture, origin: [0, 0, startSlice] },
        [columnCount, rowCount, count],
      );
    encoder.submit();
  };
  try {
    await submitInBatches(root, { itemCount: sliceCount, batchSize }, fillSlices, { signal });
  } finally {
    words.destroy();
    reduction.buffer.destroy();
  }
}

export async function createDensityField(
  volume: GpuVolume,
  signal: AbortSignal,
): Promise<DensityField> {
  const { root, study } = volume;
  const volumeMm3 = countVoxels(study) * study.spacingMm.reduce((product, mm) => product * mm);
  const grid = reduceGrid(study, Math.cbrt(volumeMm3 / MAX_VOXEL_COUNT));
  await getReductionPipeline(root).initAsync();
  await getBlockMaximaPipeline(root).initAsync();

  const createTexture = (size: Vec3, format: GPUTextureFormat, usage: number): GPUTexture =>
    root.device.createTexture({
      dimension: "3d",
      size: size.map(Math.ceil),
      format,
      usage: usage | GPUTextureUsage.TEXTURE_BINDING,
    });
  const densities = await allocateChecked(root, () =>
    createTexture(grid.dims, "r8unorm", GPUTextureUsage.COPY_DST),
  );
  try {
    await fillDensities(volume, grid, densities, signal);
  } catch (error) {
    densities.destroy();
    throw error;
  }

  const blockCounts = scaleVector(grid.dims, 1 / SKIP_BLOCK_SIZE);
  const blockMaxima = createTexture(blockCounts, "r32float", GPUTextureUsage.STORAGE_BINDING);
  const views = { densities: densities.createView(), blockMaxima: blockMaxima.createView() };
  const encoder = root.createCommandEncoder();
  const bindGroup = root.createBindGroup(blockMaximaLayout, views);
  dispatchGrid(encoder, getBlockMaximaPipeline(root), [bindGroup], blockCounts.map(Math.ceil));
  encoder.submit();
  return {
    grid,
    bindGroup: root.createBindGroup(fieldLayout, {
      ...views,
      linearSampler: getLinearSampler(root),
    }),
    destroy() {
      densities.destroy();
      blockMaxima.destroy();
    },
  };
}
