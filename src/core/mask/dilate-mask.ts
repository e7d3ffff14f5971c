import { createTimeSlicer } from "@/core/tasks/time-slicer";
import type { Mask } from "./mask";
import { createMaskEditor } from "./mask-editor";
import { createRunReader } from "./mask-runs";
import { computeMaskBounds } from "./mask-statistics";

/** Adds every voxel that shares a face, an edge or a corner with one of `mask`. */
export async function dilateMask(mask: Mask): Promise<Mask> {
  const bounds = computeMaskBounds(mask);
  if (!bounds) return mask;
  const [columnCount, rowCount, sliceCount] = mask.grid.dims;
  const readRuns = createRunReader(mask);
  const editor = createMaskEditor(mask, { operation: "paint" });

  function dilateRun(runY: number, runZ: number, startX: number, endX: number): void {
    for (let z = Math.max(runZ - 1, 0); z < Math.min(runZ + 2, sliceCount); z++) {
      for (let y = Math.max(runY - 1, 0); y < Math.min(runY + 2, rowCount); y++) {
        editor.editSpan(y, z, Math.max(startX - 1, 0), Math.min(endX + 1, columnCount));
      }
    }
  }

  const yieldIfDue = createTimeSlicer();
  for (let z = bounds.start[2]; z < bounds.end[2]; z++) {
    for (let y = bounds.start[1]; y < bounds.end[1]; y++) {
      const runBounds = readRuns(y, z);
      for (let index = 0; index < runBounds.length; index += 2) {
        dilateRun(y, z, runBounds[index], runBounds[index + 1]);
      }
    }
    await yieldIfDue();
  }
  return editor.getMask();
}
