import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import type { AnatomyProposal } from "@/core/inference/anatomy/anatomy-proposal";
import { createEmptyMask } from "@/core/mask/mask";
import { createBoxMask } from "./mask";

/** A lower jaw with teeth and a right canal that has a 4 mm bridge and stops early. Voxels are 1 mm. */
export function createAnatomyProposal(grid: VoxelGrid): AnatomyProposal {
  return {
    masks: {
      canal: createBoxMask([4, 4, 4], [6, 24, 6], grid),
      lowerJaw: createBoxMask([8, 4, 2], [18, 24, 12], grid),
      lowerTeeth: createBoxMask([8, 4, 12], [13, 24, 17], grid),
      upperJaw: createEmptyMask(grid),
      upperTeeth: createEmptyMask(grid),
    },
    canalSides: ["right"],
    bridges: [{ side: "right", startMm: [-11, -6, -11], endMm: [-11, -2, -11] }],
    openEnds: [{ side: "right", end: "anterior", pointMm: [-11, -12, -11] }],
    bridgedMask: createBoxMask([4, 10, 4], [6, 14, 6], grid),
  };
}
