import type { Vec3 } from "@/core/geometry/vector";
import { convertVoxelToPatient } from "@/core/geometry/voxel-grid";
import type { Mask } from "@/core/mask/mask";
import { createRunReader } from "@/core/mask/mask-runs";
import { computeMaskBounds } from "@/core/mask/mask-statistics";
import { createTimeSlicer } from "@/core/tasks/time-slicer";

/** Returns the midpoint of each run of `mask`, on rows that are about `rowSpacingMm` apart. */
export async function listRunMidpointsMm(
  mask: Mask,
  rowSpacingMm: number,
  signal?: AbortSignal,
): Promise<Vec3[]> {
  const box = computeMaskBounds(mask);
  if (!box) return [];
  const { grid } = mask;
  const [, strideY, strideZ] = grid.spacingMm.map((spacing) => Math.ceil(rowSpacingMm / spacing));
  const readRuns = createRunReader(mask);
  const yieldIfDue = createTimeSlicer(signal);
  const pointsMm: Vec3[] = [];
  for (let z = box.start[2]; z < box.end[2]; z += strideZ) {
    await yieldIfDue();
    for (let y = box.start[1]; y < box.end[1]; y += strideY) {
      const runBounds = readRuns(y, z);
      for (let index = 0; index < runBounds.length; index += 2) {
        const x = (runBounds[index] + runBounds[index + 1] - 1) / 2;
        pointsMm.push(convertVoxelToPatient(grid, [x, y, z]));
      }
    }
  }
  return pointsMm;
}
