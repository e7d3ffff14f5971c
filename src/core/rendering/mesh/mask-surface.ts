import type { TgpuRoot } from "typegpu";
import type { Mask } from "@/core/mask/mask";
import { buildSurface, type MeshBatch } from "@/core/mesh/build-surface";
import { listDependentChunks } from "@/core/mesh/chunks";
import { planChunks, planSurface, type SurfacePlan } from "@/core/mesh/plan-surface";
import type { Drawable } from "./drawable";

/** The displayed mesh of a mask. After an edit, newer batches replace single chunks of older ones. */
export interface MaskSurface {
  readonly mask: Mask;
  readonly stride: number;
  readonly batchByChunkKey: ReadonlyMap<number, MeshBatch>;
  readonly drawables: readonly Drawable[];
}

export interface MeshingOptions {
  /** A larger surface is meshed with a stride. */
  readonly maxTriangleCount: number;
  readonly signal?: AbortSignal;
}

/** When more of a mask's blocks change, it is meshed afresh, and its stride is chosen again. */
const MAX_CHANGED_BLOCK_FRACTION = 0.5;

function listChangedBlockKeys(previous: Mask, mask: Mask): number[] {
  const blockKeys = new Set([...previous.blocks.keys(), ...mask.blocks.keys()]);
  return [...blockKeys].filter((key) => previous.blocks.get(key) !== mask.blocks.get(key));
}

/** Returns the ranges of `batch` that no newer batch has replaced. */
function listLiveRanges(
  batch: MeshBatch,
  batchByChunkKey: ReadonlyMap<number, MeshBatch>,
): Drawable[] {
  const { vertices, indices, chunks } = batch;
  const ranges: { firstTriangle: number; triangleCount: number }[] = [];
  for (const { key, firstTriangle, triangleCount } of chunks) {
    if (batchByChunkKey.get(key) !== batch) continue;
    const range = ranges.at(-1);
    if (range && range.firstTriangle + range.triangleCount === firstTriangle) {
      range.triangleCount += triangleCount;
    } else {
      ranges.push({ firstTriangle, triangleCount });
    }
  }
  return ranges.map((range) => ({ vertices, indices, ...range }));
}

async function buildPlan(
  root: TgpuRoot,
  plan: SurfacePlan,
  keptBatches: ReadonlyMap<number, MeshBatch>,
  options: MeshingOptions,
): Promise<MaskSurface> {
  const batches: MeshBatch[] = [];
  try {
    await buildSurface(root, plan, (batch) => void batches.push(batch), options);
  } catch (error) {
    for (const batch of batches) batch.destroy();
    throw error;
  }
  const batchByChunkKey = new Map(keptBatches);
  for (const batch of batches) batch.chunks.forEach(({ key }) => batchByChunkKey.set(key, batch));
  const liveBatches = [...new Set(batchByChunkKey.values())];
  const drawables = liveBatches.flatMap((batch) => listLiveRanges(batch, batchByChunkKey));
  return { mask: plan.request.mask, stride: plan.request.stride, batchByChunkKey, drawables };
}

export async function createMaskSurface(
  root: TgpuRoot,
  mask: Mask,
  options: MeshingOptions,
): Promise<MaskSurface> {
  const fullPlan = await planSurface(root, { mask, style: "smooth", stride: 1 }, options);
  const stride = Math.ceil(Math.sqrt(fullPlan.triangleCount / options.maxTriangleCount));
  const plan =
    stride > 1 ? await planSurface(root, { ...fullPlan.request, stride }, options) : fullPlan;
  return buildPlan(root, plan, new Map(), options);
}

/** Meshes only the chunks that changed. The result shares the other batches with `previous`. */
export async function updateMaskSurface(
  root: TgpuRoot,
  previous: MaskSurface,
  mask: Mask,
  options: MeshingOptions,
): Promise<MaskSurface> {
  const changedBlockKeys = listChangedBlockKeys(previous.mask, mask);
  if (changedBlockKeys.length > mask.blocks.size * MAX_CHANGED_BLOCK_FRACTION) {
    return createMaskSurface(root, mask, options);
  }
  const { stride } = previous;
  const chunkKeys = await listDependentChunks(mask.grid, changedBlockKeys, stride);
  const keptBatches = new Map(previous.batchByChunkKey);
  for (const chunkKey of chunkKeys) keptBatches.delete(chunkKey);
  const plan = await planChunks(root, { mask, style: "smooth", stride }, chunkKeys, options);
  return buildPlan(root, plan, keptBatches, options);
}

/** Frees the batches of `surface` that `successor` does not share. */
export function releaseMaskSurface(surface: MaskSurface, successor?: MaskSurface): void {
  const sharedBatches = new Set(successor?.batchByChunkKey.values());
  for (const batch of new Set(surface.batchByChunkKey.values())) {
    if (!sharedBatches.has(batch)) batch.destroy();
  }
}
