/**
 * Connected components of a mask, found on its runs. Voxels that share a face or an edge are
 * connected, as they are in a smooth surface.
 */
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import type { VoxelBox } from "@/core/rendering/view-spec";
import { createStageOptions, type JobOptions } from "@/core/tasks/job-options";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import { DisjointSets } from "./disjoint-sets";
import { createEmptyMask, type Mask } from "./mask";
import { createMaskEditor, type MaskEditor } from "./mask-editor";
import { createRunReader } from "./mask-runs";
import { cacheMaskStatistics, computeMaskBounds } from "./mask-statistics";

const ROWS_PER_STEP = 64;
const RUNS_PER_STEP = 16384;
/** The share of a job's progress that labeling takes. */
const LABELING_FRACTION = 0.6;

interface Row {
  readonly runBounds: readonly number[];
  /** The number of runs in the rows before this one. */
  readonly firstRunIndex: number;
}

interface LabeledRuns {
  readonly mask: Mask;
  readonly bounds: VoxelBox;
  /** One element for each run. */
  readonly sets: DisjointSets;
  /** For each row of `bounds`. */
  readonly runCounts: Uint16Array;
}

interface ComponentFilter {
  /** Smaller components are removed. */
  readonly minVolumeMm3?: number;
  /** Only this many of the largest components are kept. */
  readonly maxComponentCount?: number;
}

async function visitRows(
  { start, end }: VoxelBox,
  visitRow: (y: number, z: number, rowIndex: number) => void,
  { signal, onProgress }: JobOptions,
): Promise<void> {
  const yieldIfDue = createTimeSlicer(signal);
  let rowIndex = 0;
  for (let z = start[2]; z < end[2]; z++) {
    for (let y = start[1]; y < end[1]; y++, rowIndex++) {
      if (rowIndex % ROWS_PER_STEP === 0) await yieldIfDue();
      visitRow(y, z, rowIndex);
    }
    onProgress?.((z + 1 - start[2]) / (end[2] - start[2]));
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

async function labelRuns(mask: Mask, bounds: VoxelBox, options: JobOptions): Promise<LabeledRuns> {
  const { start, end } = bounds;
  const readRuns = createRunReader(mask);
  const sets = new DisjointSets();
  const runCounts = new Uint16Array((end[1] - start[1]) * (end[2] - start[2]));
  // The rows of the current and the previous slice, by the parity of z, then by y.
  const slices: Row[][] = [[], []];
  function labelRow(y: number, z: number, rowIndex: number): void {
    const runBounds = readRuns(y, z);
    const row = { runBounds, firstRunIndex: sets.elementCount };
    const currentRows = slices[z % 2];
    const previousRows = slices[(z + 1) % 2];
    currentRows[y] = row;
    if (runBounds.length === 0) return;
    runCounts[rowIndex] = runBounds.length / 2;
    for (let index = 0; index < runBounds.length; index += 2) {
      sets.addElement(runBounds[index + 1] - runBounds[index]);
    }
    mergeRows(sets, row, currentRows[y - 1], 1);
    mergeRows(sets, row, previousRows[y], 1);
    mergeRows(sets, row, previousRows[y - 1], 0);
    mergeRows(sets, row, previousRows[y + 1], 0);
  }
  await visitRows(bounds, labelRow, createStageOptions(options, 0, LABELING_FRACTION));
  return { mask, bounds, sets, runCounts };
}

/** Returns the root run of each component that `filter` keeps, largest first. */
async function selectComponents(
  sets: DisjointSets,
  { spacingMm }: VoxelGrid,
  { minVolumeMm3 = 0, maxComponentCount = Infinity }: ComponentFilter,
): Promise<number[]> {
  const minVoxelCount = Math.max(minVolumeMm3 / (spacingMm[0] * spacingMm[1] * spacingMm[2]), 1);
  const yieldIfDue = createTimeSlicer();
  const roots: number[] = [];
  for (let runIndex = 0; runIndex < sets.elementCount; runIndex++) {
    if (runIndex % RUNS_PER_STEP === 0) await yieldIfDue();
    if (sets.getRootWeight(runIndex) >= minVoxelCount) roots.push(runIndex);
  }
  return roots
    .sort((first, second) => sets.getRootWeight(second) - sets.getRootWeight(first))
    .slice(0, maxComponentCount);
}

/** Passes each run to the editor of its component, if that component has one. */
function editRuns(
  { mask, bounds, sets, runCounts }: LabeledRuns,
  getEditor: (rootRunIndex: number) => MaskEditor | undefined,
  options: JobOptions,
): Promise<void> {
  const readRuns = createRunReader(mask);
  let runIndex = 0;
  function editRow(y: number, z: number, rowIndex: number): void {
    let runBounds: number[] | undefined;
    for (let index = 0; index < runCounts[rowIndex]; index++, runIndex++) {
      const editor = getEditor(sets.findRoot(runIndex));
      if (!editor) continue;
      runBounds ??= readRuns(y, z);
      editor.editSpan(y, z, runBounds[2 * index], runBounds[2 * index + 1]);
    }
  }
  return visitRows(bounds, editRow, createStageOptions(options, LABELING_FRACTION, 1));
}

/** Returns `mask` itself when `filter` removes nothing. */
export async function filterComponents(
  mask: Mask,
  filter: ComponentFilter,
  options: JobOptions = {},
): Promise<Mask> {
  const bounds = computeMaskBounds(mask);
  if (!bounds) return mask;
  const runs = await labelRuns(mask, bounds, options);
  const keptRoots = new Set(await selectComponents(runs.sets, mask.grid, filter));
  const editor = createMaskEditor(mask, { operation: "erase" });
  await editRuns(runs, (root) => (keptRoots.has(root) ? undefined : editor), options);
  return cacheMaskStatistics(editor.getMask(), options.signal);
}

/** Returns a mask for each component that `filter` keeps, largest first. */
export async function splitComponents(
  mask: Mask,
  filter: ComponentFilter,
  options: JobOptions = {},
): Promise<Mask[]> {
  const bounds = computeMaskBounds(mask);
  if (!bounds) return [];
  const runs = await labelRuns(mask, bounds, options);
  const keptRoots = await selectComponents(runs.sets, mask.grid, filter);
  const emptyMask = createEmptyMask(mask.grid);
  const editors = new Map(
    keptRoots.map((root) => [root, createMaskEditor(emptyMask, { operation: "paint" })]),
  );
  await editRuns(runs, (root) => editors.get(root), options);
  return [...editors.values()].map((editor) => editor.getMask());
}
