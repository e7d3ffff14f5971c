/** A "density" is 0 for air and soft tissue and 1 for typical bone, on any scanner's gray scale. */
import { d } from "typegpu";
import type { Vec3 } from "@/core/geometry/vector";
import { compilePipelines } from "@/core/gpu/compile-pipelines";
import { dispatchGrid } from "@/core/gpu/passes";
import { readBuffer } from "@/core/gpu/read-back";
import { cachePerRoot } from "@/core/gpu/root-cache";
import { submitInBatches } from "@/core/gpu/submissions";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { convertContrastToIntensity } from "@/core/volume/tissue-levels";
import { createVoxelTransform, PATIENT_GRID } from "@/core/volume/voxel-transform";
import { densityLayout, DensitySampling, RowFrame, sampleCells } from "./density-kernel";

/** A line of boxes in patient space. The three vectors are the edges of each box. */
export interface CellRow {
  readonly centerMm: Vec3;
  readonly columnStepMm: Vec3;
  readonly widthMm: Vec3;
  readonly depthMm: Vec3;
}

interface CellImage {
  readonly rows: readonly CellRow[];
  readonly columnCount: number;
  /** The number of samples along `depthMm`. */
  readonly layerCount: number;
  /** Multiplies each density before it is clamped. The default is 1. */
  readonly gain?: number;
}

/** One profile for each row. Both are taken along `depthMm`. */
export interface DensityImage {
  readonly means: readonly Float32Array[];
  readonly maxima: readonly Float32Array[];
}

export type DensitySampler = (cells: CellImage) => Promise<DensityImage>;

const getPipeline = cachePerRoot((root) => root.createComputePipeline({ compute: sampleCells }));

function encodeRows(rows: readonly CellRow[]): ArrayBuffer {
  const values = new Float32Array(16 * rows.length);
  rows.forEach(({ centerMm, columnStepMm, widthMm, depthMm }, rowIndex) =>
    [centerMm, columnStepMm, widthMm, depthMm].forEach((vector, index) =>
      values.set(vector, 16 * rowIndex + 4 * index),
    ),
  );
  return values.buffer;
}

/** The sampler rejects with `CanceledError` once `signal` has aborted. */
export async function createDensitySampler(
  volume: GpuVolume,
  signal?: AbortSignal,
): Promise<DensitySampler> {
  const { root, study, levels } = volume;
  const patientToVoxel = createVoxelTransform(PATIENT_GRID, study);
  await compilePipelines([getPipeline(root)]);

  return async ({ rows, columnCount, layerCount, gain = 1 }) => {
    const size: [number, number] = [columnCount, rows.length];
    const values = new Float32Array(2 * columnCount * rows.length);
    const sampling = {
      patientToVoxel,
      size,
      layerCount,
      softTissueIntensity: levels.softTissue,
      boneIntensity: convertContrastToIntensity(levels, 1 / gain),
    };
    const buffers = {
      sampling: root.createBuffer(DensitySampling, sampling).$usage("uniform"),
      rows: root.createBuffer(d.arrayOf(RowFrame, rows.length)).$usage("storage"),
      densities: root.createBuffer(d.arrayOf(d.f32, values.length)).$usage("storage"),
    };
    const sampleImage = async (): Promise<void> => {
      buffers.rows.write(encodeRows(rows));
      const encoder = root.createCommandEncoder();
      dispatchGrid(
        encoder,
        getPipeline(root),
        [volume.bindGroup, root.createBindGroup(densityLayout, buffers)],
        size,
      );
      encoder.submit();
      values.set(
        new Float32Array(await readBuffer(root, root.unwrap(buffers.densities), values.byteLength)),
      );
    };
    try {
      await submitInBatches(root, { itemCount: 1, batchSize: 1 }, sampleImage, { signal });
    } finally {
      for (const buffer of Object.values(buffers)) buffer.destroy();
    }
    const getProfiles = (firstRow: number): Float32Array[] =>
      rows.map((_, row) =>
        values.subarray((firstRow + row) * columnCount, (firstRow + row + 1) * columnCount),
      );
    return { means: getProfiles(0), maxima: getProfiles(rows.length) };
  };
}
