import { d } from "typegpu";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import { compilePipelines } from "@/core/gpu/compile-pipelines";
import { dispatchGrids, type GridDispatch } from "@/core/gpu/passes";
import { alignRowByteLength } from "@/core/gpu/read-back";
import { cachePerKey, cachePerRoot } from "@/core/gpu/root-cache";
import { planBoxFilter } from "@/core/volume/box-filter";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { packCorrections, subtractStreaks } from "./correction-kernels";
import {
  loadSlice,
  scoreHardeningWeights,
  subtractHardening,
  subtractPrior,
} from "./image-kernels";
import { getMetalCriteria } from "./metal-criteria";
import {
  backProjectErrors,
  filterTraceErrors,
  listTraceErrors,
  projectMetal,
  projectTrace,
} from "./sinogram-kernels";
import {
  ANGLE_COUNT,
  HARDENING_CANDIDATE_COUNT,
  Pixel,
  Ray,
  sliceLayout,
  SliceParameters,
  TraceEntry,
} from "./slice-layout";

interface SliceCorrector {
  /** Submits the work that writes a slice's correction, as half floats, to `destination`. */
  correctSlice(sliceIndex: number, destination: GPUTexelCopyTextureInfo): void;
  destroy(): void;
}

type Step = readonly [kernel: typeof loadSlice, threadCounts: readonly number[]];

/** Keeps the trace and the rays beside it clear of the detector's ends. */
const SPARE_BIN_COUNT = 10;
const HALF_FLOAT_BYTE_LENGTH = 2;

const getPipeline = cachePerKey((compute: Step[0]) =>
  cachePerRoot((root) => root.createComputePipeline({ compute })),
);

function listSteps([width, height]: readonly number[], binCount: number): Step[] {
  const image = [width, height];
  const sinogram = [binCount, ANGLE_COUNT];
  const estimateArtifacts: Step[] = [
    [projectTrace, sinogram],
    [listTraceErrors, [ANGLE_COUNT, 1]],
    [filterTraceErrors, sinogram],
    [backProjectErrors, image],
  ];
  return [
    [loadSlice, image],
    [projectMetal, image],
    ...estimateArtifacts,
    [scoreHardeningWeights, [HARDENING_CANDIDATE_COUNT, height]],
    [subtractHardening, image],
    [subtractPrior, image],
    ...estimateArtifacts,
    [subtractStreaks, image],
    [packCorrections, [width / 2, height]],
  ];
}

export async function createSliceCorrector(
  volume: GpuVolume,
  grid: VoxelGrid,
): Promise<SliceCorrector> {
  const { root, study } = volume;
  const [width, height] = grid.dims;
  const binCount = Math.ceil(Math.hypot(width, height)) + SPARE_BIN_COUNT;
  const dispatches = listSteps(grid.dims, binCount).map(([kernel, threadCounts]): GridDispatch => [
    getPipeline(kernel)(root),
    threadCounts,
  ]);
  await compilePipelines(dispatches.map(([pipeline]) => pipeline));

  const rayCount = binCount * ANGLE_COUNT;
  const bytesPerRow = alignRowByteLength(width * HALF_FLOAT_BYTE_LENGTH);
  const wordsPerRow = bytesPerRow / Uint32Array.BYTES_PER_ELEMENT;
  const resources = {
    parameters: root.createUniform(SliceParameters, {
      boxFilter: planBoxFilter(study, grid).boxFilter,
      criteria: getMetalCriteria(volume),
      size: [width, height],
      binCount,
      sliceIndex: 0,
      pixelMm: Math.sqrt(grid.spacingMm[0] * grid.spacingMm[1]),
      wordsPerRow,
    }),
    pixels: root.createMutable(d.arrayOf(Pixel, width * height)),
    rays: root.createMutable(d.arrayOf(Ray, rayCount)),
    metalPaths: root.createMutable(d.arrayOf(d.atomic(d.u32), rayCount)),
    maxMetalPath: root.createMutable(d.atomic(d.u32)),
    trace: root.createMutable(d.arrayOf(TraceEntry, rayCount)),
    hardeningCosts: root.createMutable(d.arrayOf(d.atomic(d.u32), HARDENING_CANDIDATE_COUNT)),
    words: root.createMutable(d.arrayOf(d.u32, wordsPerRow * height)),
  };
  const bindGroups = [volume.bindGroup, root.createBindGroup(sliceLayout, resources)];

  return {
    correctSlice(sliceIndex, destination) {
      resources.parameters.patch({ sliceIndex });
      const encoder = root.createCommandEncoder();
      resources.metalPaths.buffer.clear(encoder);
      resources.maxMetalPath.buffer.clear(encoder);
      resources.hardeningCosts.buffer.clear(encoder);
      dispatchGrids(encoder, bindGroups, dispatches);
      const source = { buffer: root.unwrap(resources.words.buffer), bytesPerRow };
      root.unwrap(encoder).copyBufferToTexture(source, destination, [width, height, 1]);
      encoder.submit();
    },
    destroy: () => Object.values(resources).forEach(({ buffer }) => buffer.destroy()),
  };
}
