import type { TgpuBindGroup } from "typegpu";
import type { Vec3 } from "@/core/geometry/vector";
import { convertPatientToVoxel, convertVoxelToPatient } from "@/core/geometry/voxel-grid";
import { allocateChecked } from "@/core/gpu/allocation";
import { submitInBatches } from "@/core/gpu/submissions";
import type { JobOptions } from "@/core/tasks/job-options";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { findMetalSlices } from "./find-metal-slices";
import { createMetalCorrection } from "./metal-correction";
import { createSliceCorrector } from "./slice-corrector";
import { planWorkingGrid } from "./working-grid";

interface ReductionOptions extends JobOptions {
  /** The slice nearest to this point is always the next to be corrected. */
  readonly getFocusMm?: () => Vec3;
}

/** Computes a volume's metal correction once, and keeps it for every 2D view. */
export interface MetalReducer {
  /** Binds the correction as far as it is computed, for `applyMetalCorrection`. */
  getBindGroup(): TgpuBindGroup;
  /** Corrects the slices that earlier calls left. Returns the number of slices with metal. */
  correctSlices(options?: ReductionOptions): Promise<number>;
  destroy(): void;
}

/** Slice indices in the correction's grid. */
interface MetalSlices {
  readonly count: number;
  readonly pendingIndices: number[];
}

export function createMetalReducer(volume: GpuVolume): MetalReducer {
  const { root, study } = volume;
  let correction = createMetalCorrection(volume, { ...study, dims: [1, 1, 1] });
  let metalSlices: MetalSlices | undefined;

  /** Replaces the empty correction by one that spans the metal, and a zero slice at each end. */
  async function locateMetal(signal: AbortSignal | undefined): Promise<MetalSlices> {
    const grid = planWorkingGrid(study);
    const indices = await findMetalSlices(volume, grid, { signal });
    if (indices.length === 0) {
      metalSlices = { count: 0, pendingIndices: [] };
      return metalSlices;
    }

    const startIndex = indices[0] - 1;
    const sliceCount = indices[indices.length - 1] + 2 - startIndex;
    const spanningCorrection = await allocateChecked(root, () =>
      createMetalCorrection(volume, {
        ...grid,
        dims: [grid.dims[0], grid.dims[1], sliceCount],
        originMm: convertVoxelToPatient(grid, [0, 0, startIndex]),
      }),
    );
    // An overlapping call, such as an export's, may have got here first.
    if (metalSlices) {
      spanningCorrection.destroy();
      return metalSlices;
    }
    correction.destroy();
    correction = spanningCorrection;
    metalSlices = {
      count: indices.length,
      pendingIndices: indices.map((index) => index - startIndex),
    };
    return metalSlices;
  }

  async function correctSlices({
    signal,
    onProgress,
    getFocusMm,
  }: ReductionOptions = {}): Promise<number> {
    const { count, pendingIndices } = metalSlices ?? (await locateMetal(signal));
    if (pendingIndices.length === 0) return count;

    const { grid, texture } = correction;
    const corrector = await createSliceCorrector(volume, grid);
    const correctNextSlice = (): void => {
      const [, , focus] = convertPatientToVoxel(grid, getFocusMm?.() ?? grid.originMm);
      const sliceIndex = pendingIndices
        .sort((a, b) => Math.abs(b - focus) - Math.abs(a - focus))
        .pop();
      if (sliceIndex !== undefined)
        corrector.correctSlice(sliceIndex, { texture, origin: [0, 0, sliceIndex] });
    };
    try {
      await submitInBatches(
        root,
        { itemCount: pendingIndices.length, batchSize: 1 },
        correctNextSlice,
        {
          signal,
          onProgress: () => onProgress?.(1 - pendingIndices.length / count),
        },
      );
      return count;
    } finally {
      corrector.destroy();
    }
  }

  return {
    getBindGroup: () => correction.bindGroup,
    correctSlices,
    destroy: () => correction.destroy(),
  };
}
