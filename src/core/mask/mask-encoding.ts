/**
 * The mask file format, little-endian: a uint32 signature and block count; the grid as 15 float64
 * values (dims, spacingMm, originMm, orientation); then each block's uint32 key and 1,024 words.
 */
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import { voxelGridSchema } from "@/core/study/records/primitives";
import { RecordError } from "@/core/study/records/record-file";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import { getBlockSummary } from "./block-summary";
import {
  getBlockCounts,
  getBlockIndex,
  MASK_BLOCK_SIZE,
  MASK_BLOCK_WORD_COUNT,
  type Mask,
  type MaskBlock,
} from "./mask";

/** "LMK1" */
const SIGNATURE = 0x314b4d4c;
const GRID_BYTE_OFFSET = 8;
const GRID_VALUE_COUNT = 15;
const HEADER_WORD_COUNT = 32;
const ENTRY_WORD_COUNT = 1 + MASK_BLOCK_WORD_COUNT;
/** The longest side of a study, in voxels. */
const MAX_GRID_DIMENSION = 2048;

function computeByteLength(blockCount: number): number {
  return (HEADER_WORD_COUNT + blockCount * ENTRY_WORD_COUNT) * Uint32Array.BYTES_PER_ELEMENT;
}

export function encodeMask({ grid, blocks }: Mask): Uint8Array<ArrayBuffer> {
  const buffer = new ArrayBuffer(computeByteLength(blocks.size));
  const words = new Uint32Array(buffer);
  words.set([SIGNATURE, blocks.size]);
  const gridValues = [...grid.dims, ...grid.spacingMm, ...grid.originMm, ...grid.orientation];
  new Float64Array(buffer, GRID_BYTE_OFFSET, GRID_VALUE_COUNT).set(gridValues);
  let wordOffset = HEADER_WORD_COUNT;
  blocks.forEach((block, blockKey) => {
    words[wordOffset] = blockKey;
    words.set(block, wordOffset + 1);
    wordOffset += ENTRY_WORD_COUNT;
  });
  return new Uint8Array(buffer);
}

function readWords(bytes: Uint8Array): Uint32Array<ArrayBuffer> {
  // The copy is aligned, whatever `bytes.byteOffset` is.
  const words = new Uint32Array(new Uint8Array(bytes).buffer, 0, Math.floor(bytes.byteLength / 4));
  if (words[0] !== SIGNATURE) throw new RecordError("damaged", "The mask signature is missing");
  const expectedByteLength = computeByteLength(words[1]);
  if (bytes.byteLength !== expectedByteLength) {
    throw new RecordError(
      "damaged",
      `The mask's byteLength is ${bytes.byteLength}; expected ${expectedByteLength}`,
    );
  }
  return words;
}

function readGrid(buffer: ArrayBuffer): VoxelGrid {
  const values = Array.from(new Float64Array(buffer, GRID_BYTE_OFFSET, GRID_VALUE_COUNT));
  const { data: grid } = voxelGridSchema.safeParse({
    dims: values.slice(0, 3),
    spacingMm: values.slice(3, 6),
    originMm: values.slice(6, 9),
    orientation: values.slice(9),
  });
  if (!grid || Math.max(...grid.dims) > MAX_GRID_DIMENSION) {
    throw new RecordError("damaged", `The mask's grid is invalid: ${values.join()}`);
  }
  return grid;
}

function isBlockValid(grid: VoxelGrid, blockKey: number, block: MaskBlock): boolean {
  const { voxelCount, end } = getBlockSummary(block);
  const isInsideGrid = getBlockIndex(getBlockCounts(grid), blockKey).every(
    (index, axis) => index * MASK_BLOCK_SIZE + end[axis] <= grid.dims[axis],
  );
  return voxelCount > 0 && isInsideGrid;
}

/** `bytes` is untrusted: rejects with `RecordError` unless it is a valid mask file. */
export async function decodeMask(bytes: Uint8Array, signal?: AbortSignal): Promise<Mask> {
  const words = readWords(bytes);
  const grid = readGrid(words.buffer);
  const blocks = new Map<number, MaskBlock>();
  const yieldIfDue = createTimeSlicer(signal);
  for (let offset = HEADER_WORD_COUNT; offset < words.length; offset += ENTRY_WORD_COUNT) {
    const blockKey = words[offset];
    const block = words.slice(offset + 1, offset + ENTRY_WORD_COUNT);
    if (blocks.has(blockKey) || !isBlockValid(grid, blockKey, block)) {
      throw new RecordError("damaged", `Mask block ${blockKey} is repeated, empty or off the grid`);
    }
    blocks.set(blockKey, block);
    await yieldIfDue();
  }
  return { grid, blocks };
}
