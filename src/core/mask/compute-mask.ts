/** Builds a `Mask` from a shader function that decides each voxel. */
import { d, std, tgpu, type TgpuComputePipeline, type TgpuRoot } from "typegpu";
import type { Vec3 } from "@/core/geometry/vector";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import { compilePipelines } from "@/core/gpu/compile-pipelines";
import { readBuffer } from "@/core/gpu/read-back";
import { processInBatches } from "@/core/gpu/submissions";
import type { VoxelBox } from "@/core/rendering/view-spec";
import type { JobOptions } from "@/core/tasks/job-options";
import { listBlockIndices } from "./block-range";
import {
  createEmptyMask,
  getBlockCounts,
  getBlockKey,
  MASK_BLOCK_SIZE,
  MASK_BLOCK_WORD_COUNT,
  type Mask,
  type MaskBlock,
} from "./mask";
import { cacheMaskStatistics } from "./mask-statistics";

const BLOCKS_PER_BATCH = 128;
const WORKGROUP_SIZE = 64;

const BlockBatch = d.struct({
  boxStart: d.vec3i,
  boxEnd: d.vec3i,
  blockIndices: d.arrayOf(d.vec3i, BLOCKS_PER_BATCH),
});

const PackedBlocks = d.struct({
  occupiedFlags: d.arrayOf(d.atomic(d.u32), BLOCKS_PER_BATCH),
  words: d.arrayOf(d.u32, BLOCKS_PER_BATCH * MASK_BLOCK_WORD_COUNT),
});

const layout = tgpu.bindGroupLayout({
  batch: { uniform: BlockBatch },
  packedBlocks: { storage: PackedBlocks, access: "mutable" },
});

type VoxelPredicate = (voxelIndex: d.v3i) => boolean;

const predicateSlot = tgpu.slot<VoxelPredicate>();

const packRows = tgpu.computeFn({
  workgroupSize: [WORKGROUP_SIZE],
  in: { id: d.builtin.globalInvocationId },
})(({ id }) => {
  "use gpu";
  const batch = layout.$.batch;
  const rowOffset = d.vec3u(0, id.x % MASK_BLOCK_SIZE, std.intdiv(id.x, MASK_BLOCK_SIZE));
  const rowStart = batch.blockIndices[id.y].mul(MASK_BLOCK_SIZE).add(d.vec3i(rowOffset));
  let word = d.u32(0);
  if (
    std.all(std.ge(rowStart.yz, batch.boxStart.yz)) &&
    std.all(std.lt(rowStart.yz, batch.boxEnd.yz))
  ) {
    const endBit = std.min(batch.boxEnd.x - rowStart.x, MASK_BLOCK_SIZE);
    for (let bit = std.max(batch.boxStart.x - rowStart.x, 0); bit < endBit; bit++) {
      word |= d.u32(predicateSlot.$(rowStart.add(d.vec3i(bit, 0, 0)))) << d.u32(bit);
    }
  }
  layout.$.packedBlocks.words[id.y * MASK_BLOCK_WORD_COUNT + id.x] = word;
  if (word !== 0) {
    std.atomicStore(layout.$.packedBlocks.occupiedFlags[id.y], 1);
  }
});

/** `isInside` is a shader function. It may read three bind group layouts of its own. */
export function createMaskPipeline(root: TgpuRoot, isInside: VoxelPredicate): TgpuComputePipeline {
  return root.with(predicateSlot, isInside).createComputePipeline({ compute: packRows });
}

interface MaskRequest {
  /** From `createMaskPipeline`, with the bind groups that its predicate reads. */
  readonly pipeline: TgpuComputePipeline;
  readonly grid: VoxelGrid;
  /** Only voxels in this box are tested. It is clamped to `grid`. */
  readonly box: VoxelBox;
  /** Returns false for a block that is known to be empty, which is then not tested. */
  readonly isCandidateBlock?: (blockIndex: Vec3) => boolean;
}

function clampBox({ start, end }: VoxelBox, { dims }: VoxelGrid): VoxelBox {
  return {
    start: [Math.max(start[0], 0), Math.max(start[1], 0), Math.max(start[2], 0)],
    end: [Math.min(end[0], dims[0]), Math.min(end[1], dims[1]), Math.min(end[2], dims[2])],
  };
}

export async function computeMask(
  root: TgpuRoot,
  { pipeline, grid, box, isCandidateBlock = () => true }: MaskRequest,
  options: JobOptions = {},
): Promise<Mask> {
  const { start, end } = clampBox(box, grid);
  const blockIndices = listBlockIndices({ start, end }).filter(isCandidateBlock);
  const blockCounts = getBlockCounts(grid);
  const blocks = new Map<number, MaskBlock>();
  await compilePipelines([pipeline]);
  const batch = root.createBuffer(BlockBatch).$usage("uniform");
  const packedBlocks = root.createBuffer(PackedBlocks).$usage("storage");
  const boundPipeline = pipeline.with(root.createBindGroup(layout, { batch, packedBlocks }));

  async function packBatch(startIndex: number, count: number): Promise<void> {
    const batchIndices = blockIndices.slice(startIndex, startIndex + count);
    batch.patch({
      boxStart: [...start],
      boxEnd: [...end],
      blockIndices: Int32Array.from(batchIndices.flatMap((blockIndex) => [...blockIndex, 0])),
    });
    packedBlocks.clear();
    boundPipeline.dispatchWorkgroups(MASK_BLOCK_WORD_COUNT / WORKGROUP_SIZE, count);
    const bytes = await readBuffer(root, root.unwrap(packedBlocks), d.sizeOf(PackedBlocks));
    const occupiedFlags = new Uint32Array(bytes, 0, BLOCKS_PER_BATCH);
    const words = new Uint32Array(bytes, occupiedFlags.byteLength);
    batchIndices.forEach((blockIndex, index) => {
      if (occupiedFlags[index] === 0) return;
      const block = words.slice(index * MASK_BLOCK_WORD_COUNT, (index + 1) * MASK_BLOCK_WORD_COUNT);
      blocks.set(getBlockKey(blockCounts, blockIndex), block);
    });
  }

  try {
    const batching = { itemCount: blockIndices.length, batchSize: BLOCKS_PER_BATCH };
    await processInBatches(root, batching, packBatch, options);
  } finally {
    batch.destroy();
    packedBlocks.destroy();
  }
  return cacheMaskStatistics({ ...createEmptyMask(grid), blocks }, options.signal);
}
