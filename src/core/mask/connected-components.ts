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
  readonly y: number;
  readonly z: number;
  readonly runBounds: readonly number[];
  /** The number of runs in the rows before this one. */
  readonly firstRunIndex: number;
}

interface ComponentFilter {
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

/** Passes each run of `row` to the editor of its component, if that component has one. */
function editRuns(
  sets: DisjointSets,
  { y, z, runBounds, firstRunIndex }: Row,
  getEditor: (rootRunIndex: number) => MaskEditor | undefined,
): void {
  for (let index = 0; index < runBounds.length; index += 2) {
    const editor = getEditor(sets.findRoot(firstRunIndex + index / 2));
    editor?.editSpan(y, z, runBounds[index], runBounds[index + 1]);
  }
}

/** Returns `mask` itself when `filter` removes nothing. */
export async function filterComponents(
  mask: Mask,
  filter: ComponentFilter,
  options: JobOptions = {},
): Promise<Mask> {
  const bounds = computeMaskBounds(mask);
  if (!bounds) return mask;
  const sets = await labelRuns(mask, bounds, createStageOptions(options, 0, LABELING_FRACTION));
  const keptRoots = new Set(await selectComponents(sets, mask.grid, filter));
  const editor = createMaskEditor(mask, { operation: "erase" });
  const eraseRow = (row: Row): void =>
    editRuns(sets, row, (root) => (keptRoots.has(root) ? undefined : editor));
  await visitRows(mask, bounds, eraseRow, createStageOptions(options, LABELING_FRACTION, 1));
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
  const sets = await labelRuns(mask, bounds, createStageOptions(options, 0, LABELING_FRACTION));
  const keptRoots = await selectComponents(sets, mask.grid, filter);
  const emptyMask = createEmptyMask(mask.grid);
  const editors = new Map(
    keptRoots.map((root) => [root, createMaskEditor(emptyMask, { operation: "paint" })]),
  );
  const copyRow = (row: Row): void => editRuns(sets, row, (root) => editors.get(root));
  await visitRows(mask, bounds, copyRow, createStageOptions(options, LABELING_FRACTION, 1));
  return [...editors.values()].map((editor) => editor.getMask());
}
