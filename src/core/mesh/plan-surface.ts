import type { TgpuRoot } from "typegpu";
import { processInBatches } from "@/core/gpu/submissions";
import type { JobOptions } from "@/core/tasks/job-options";
import { createChunkClassifier } from "./chunk-classifier";
import { listDependentChunks } from "./chunks";
import type { SurfaceRequest } from "./surface-source";
import { MAX_BATCH_CHUNK_COUNT } from "./topology-kernels";
import { TRIANGLES_PER_FACE } from "./vertex-kernels";

export interface PlannedChunk {
  readonly key: number;
  readonly edgeCount: number;
  readonly triangleCount: number;
}

/** A surface whose triangles are counted but not built. It holds no GPU resource. */
export interface SurfacePlan {
  readonly request: SurfaceRequest;
  /** Only the chunks that have triangles. */
  readonly chunks: readonly PlannedChunk[];
  readonly triangleCount: number;
  /** Set by `calibrateVolume`, in voxels. */
  readonly outwardOffset: number;
}

export async function planChunks(
  root: TgpuRoot,
  request: SurfaceRequest,
  chunkKeys: readonly number[],
  options?: JobOptions,
): Promise<SurfacePlan> {
  const classifier = await createChunkClassifier(root, request);
  const chunks: PlannedChunk[] = [];

  async function countBatch(startIndex: number, count: number): Promise<void> {
    const keys = chunkKeys.slice(startIndex, startIndex + count);
    const encoder = root.createCommandEncoder();
    classifier.classifyChunks(
      encoder,
      keys.map((key) => ({ key, firstEdge: 0, firstTriangle: 0 })),
    );
    encoder.submit();
    const totals = await classifier.readTotals();
    keys.forEach((key, index) => {
      const edgeCount = totals[2 * index];
      const triangleCount =
        request.style === "exact" ? edgeCount * TRIANGLES_PER_FACE : totals[2 * index + 1];
      if (triangleCount > 0) chunks.push({ key, edgeCount, triangleCount });
    });
  }

  try {
    const batching = { itemCount: chunkKeys.length, batchSize: MAX_BATCH_CHUNK_COUNT };
    await processInBatches(root, batching, countBatch, options);
  } finally {
    classifier.destroy();
  }
  const triangleCount = chunks.reduce((sum, chunk) => sum + chunk.triangleCount, 0);
  return { request, chunks, triangleCount, outwardOffset: 0 };
}

export async function planSurface(
  root: TgpuRoot,
  request: SurfaceRequest,
  options?: JobOptions,
): Promise<SurfacePlan> {
  const { mask, stride } = request;
  const chunkKeys = await listDependentChunks(mask.grid, mask.blocks.keys(), stride);
  return planChunks(root, request, chunkKeys, options);
}
