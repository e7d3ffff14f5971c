import { d, tgpu, type TgpuBindGroup } from "typegpu";
import type { SlicePlane } from "@/core/geometry/slice-plane";
import { countVoxels, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { allocateChecked, createTexture3d } from "@/core/gpu/allocation";
import { compilePipelines } from "@/core/gpu/compile-pipelines";
import { dispatchGrid } from "@/core/gpu/passes";
import { alignRowByteLength } from "@/core/gpu/read-back";
import { getLinearSampler } from "@/core/gpu/samplers";
import { submitInBatches } from "@/core/gpu/submissions";
import { throwIfAborted } from "@/core/tasks/cancellation";
import { planBoxFilter } from "@/core/volume/box-filter";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { getMaxIntensity } from "@/core/volume/histogram";
import { getVoxelVolumeMm3, reduceGrid } from "@/core/volume/reduce-grid";
import { convertContrastToIntensity } from "@/core/volume/tissue-levels";
import { computeBlockMaxima } from "./block-maxima";
import {
  DENSITIES_PER_WORD,
  getReductionPipeline,
  Reduction,
  reductionLayout,
} from "./density-kernels";
import { estimateOcclusalPlane } from "./occlusal-plane";

/** The reduced, 8-bit, filterable copy of a volume that 3D views march through. */
export interface DensityField {
  readonly grid: VoxelGrid;
  /** Null where the scan shows no crowns. */
  readonly occlusalPlane: SlicePlane | null;
  /** Fills `fieldLayout`. */
  readonly bindGroup: TgpuBindGroup;
  destroy(): void;
}

/** A study up to this size is copied voxel for voxel, which is cheaper than reducing it a little. */
const MAX_COPIED_VOXEL_COUNT = 2 ** 24;
const REDUCED_VOXEL_COUNT = 10_000_000;
/** Only enamel and restorations reach this contrast. */
const MIN_CROWN_CONTRAST = 1.6;

export const fieldLayout = tgpu.bindGroupLayout({
  densities: { texture: d.texture3d(d.f32) },
  blockMaxima: { texture: d.texture3d(d.f32) },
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

function planFieldGrid(study: VoxelGrid): VoxelGrid {
  if (countVoxels(study) <= MAX_COPIED_VOXEL_COUNT) return study;
  const volumeMm3 = countVoxels(study) * getVoxelVolumeMm3(study);
  return reduceGrid(study, Math.cbrt(volumeMm3 / REDUCED_VOXEL_COUNT));
}

export async function createDensityField(
  volume: GpuVolume,
  signal: AbortSignal,
): Promise<DensityField> {
  const { root, study, levels } = volume;
  const grid = planFieldGrid(study);
  await compilePipelines([getReductionPipeline(root)]);
  const densities = await allocateChecked(root, () => createTexture3d(root, grid.dims, "r8unorm"));
  try {
    await fillDensities(volume, grid, densities, signal);
    const blocks = await computeBlockMaxima(root, grid, densities.createView());
    throwIfAborted(signal);

    const blockMaxima = createTexture3d(root, blocks.grid.dims, "r8unorm");
    const [bytesPerRow, rowsPerImage] = blocks.grid.dims;
    const dataLayout = { bytesPerRow, rowsPerImage };
    root.device.queue.writeTexture({ texture: blockMaxima }, blocks.values, dataLayout, [
      ...blocks.grid.dims,
    ]);
    const crownIntensity = convertContrastToIntensity(levels, MIN_CROWN_CONTRAST);
    return {
      grid,
      occlusalPlane: estimateOcclusalPlane(blocks, convertToDensity(volume, crownIntensity)),
      bindGroup: root.createBindGroup(fieldLayout, {
        densities: densities.createView(),
        blockMaxima: blockMaxima.createView(),
        linearSampler: getLinearSampler(root),
      }),
      destroy() {
        densities.destroy();
        blockMaxima.destroy();
      },
    };
  } catch (error) {
    densities.destroy();
    throw error;
  }
}
