/**
 * Connected components of a mask, found on its runs. Voxels that share a face or an edge are
 * connected, as they are in a smooth surface.
 */
import type { VoxelBox } from "@/core/rendering/view-spec";
import { createStageOptions, type JobOptions } from "@/core/tasks/job-options";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import { DisjointSets } from "./disjoint-sets";
import type { Mask } from "./mask";
import { createMaskEditor } from "./mask-editor";
import { createRunReader } from "./mask-runs";
import { cacheMaskStatistics, computeMaskBounds } from "./mask-statistics";

const ROWS_PER_STEP = 64;
const RUNS_PER_STEP = 16384;

interface Row {
  readonly y: number;
  readonly z: number;
  readonly runBounds: readonly number[];
  /** The number of runs in the rows before this one. */
  readonly firstRunIndex: number;
}

interface Component {
  readonly rootRunIndex: number;
  readonly voxelCount: number;
}

export interface ComponentFilter {
  /** Smaller components are removed. */
  readonly minVolumeMm3?: number;
  /** Only this many of the largest components are kept. */
  readonly maxComponentCount?: number;
}

async function visitRows(
  mask: Mask,
  bounds: VoxelBox,
  visitRow: (row: Row) => void,
  { signal, onProgress }: JobOptions,
): Promise<void> {
  const readRuns = createRunReader(mask);
  const yieldIfDue = createTimeSlicer(signal);
  let firstRunIndex = 0;
  for (let z = bounds.start[2]; z < bounds.end[2]; z++) {
    for (let y = bounds.start[1]; y < bounds.end[1]; y++) {
      if ((y - bounds.start[1]) % ROWS_PER_STEP === 0) await yieldIfDue();
      const runBounds = readRuns(y, z);
      visitRow({ y, z, runBounds, firstRunIndex });
      firstRunIndex += runBounds.length / 2;
    }
    onProgress?.((z + 1 - bounds.start[2]) / (bounds.end[2] - bounds.start[2]));
  }
}

/** Merges each pair of runs that overlap once one of them is extended by `margin` voxels. */
function mergeRows(sets: DisjointSets, row: Row, neighbor: Row | undefined, margin: number): void {
  if (!neighbor) return;
  const bounds = row.runBounds;
  const neighborBounds = neighbor.runBounds;
  let index = 0;
  let neighborIndex = 0;
  while (index < bounds.length && neighborIndex < neighborBounds.length) {
    const end = bounds[index + 1];
    const neighborEnd = neighborBounds[neighborIndex + 1];
    if (bounds[index] < neighborEnd + margin && neighborBounds[neighborIndex] < end + margin) {
      sets.mergeSets(row.firstRunIndex + index / 2, neighbor.firstRunIndex + neighborIndex / 2);
    }
    if (end < neighborEnd) index += 2;
    else neighborIndex += 2;
  }
}

async function labelRuns(mask: Mask, bounds: VoxelBox, options: JobOptions): Promise<DisjointSets> {
  const sets = new DisjointSets();
  // The rows of the current and the previous slice, by the parity of z, then by y.
  const slices: Row[][] = [[], []];
  function labelRow(row: Row): void {
    const { y, z, runBounds } = row;
    const currentRows = slices[z % 2];
    const previousRows = slices[(z + 1) % 2];
    currentRows[y] = row;
    if (runBounds.length === 0) return;
    for (let index = 0; index < runBounds.length; index += 2) {
      sets.addElement(runBounds[index + 1] - runBounds[index]);
    }
    mergeRows(sets, row, currentRows[y - 1], 1);
    mergeRows(sets, row, previousRows[y], 1);
    mergeRows(sets, row, previousRows[y - 1], 0);
    mergeRows(sets, row, previousRows[y + 1], 0);
  }
  await visitRows(mask, bounds, labelRow, options);
  return sets;
}

/** Returns the components of at least `minVoxelCount` voxels, largest first. */
async function listComponents(
  sets: DisjointSets,
  minVoxelCount: number,
  signal?: AbortSignal,
): Promise<Component[]> {
  const yieldIfDue = createTimeSlicer(signal);
  const components: Component[] = [];
  for (let runIndex = 0; runIndex < sets.elementCount; runIndex++) {
    if (runIndex % RUNS_PER_STEP === 0) await yieldIfDue();
    const voxelCount = sets.getRootWeight(runIndex);
    if (voxelCount >= minVoxelCount) components.push({ rootRunIndex: runIndex, voxelCount });
  }
  return components.sort((first, second) => second.voxelCount - first.voxelCount);
}

/** Returns `mask` itself when `filter` removes nothing. */
export async function filterComponents(
  mask: Mask,
  { minVolumeMm3 = 0, maxComponentCount = Infinity }: ComponentFilter,
  options: JobOptions = {},
): Promise<Mask> {
  const bounds = computeMaskBounds(mask);
  if (!bounds) return mask;
  const sets = await labelRuns(mask, bounds, createStageOptions(options, 0, 0.6));
  const [spacingX, spacingY, spacingZ] = mask.grid.spacingMm;
  const minVoxelCount = Math.max(minVolumeMm3 / (spacingX * spacingY * spacingZ), 1);
  const components = await listComponents(sets, minVoxelCount, options.signal);
  const keptRoots = new Set(
    components.slice(0, maxComponentCount).map(({ rootRunIndex }) => rootRunIndex),
  );

  const editor = createMaskEditor(mask, { operation: "erase" });
  function eraseRemovedRuns({ y, z, runBounds, firstRunIndex }: Row): void {
    for (let index = 0; index < runBounds.length; index += 2) {
      if (keptRoots.has(sets.findRoot(firstRunIndex + index / 2))) continue;
      editor.editSpan(y, z, runBounds[index], runBounds[index + 1]);
    }
  }
  await visitRows(mask, bounds, eraseRemovedRuns, createStageOptions(options, 0.6, 1));
  return cacheMaskStatistics(editor.getMask(), options.signal);
}
