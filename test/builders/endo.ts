import { randomUUID } from "node:crypto";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import type { ToothProposal } from "@/core/inference/tooth/tooth-runner";
import type { EndoTooth, ToothFrame } from "@/core/study/records/endo";
import { createBoxMask } from "./mask";

/** An upright lower right molar at the patient origin: mesial is -y and buccal is -x. */
export const LOWER_RIGHT_FRAME: ToothFrame = {
  centerMm: [0, 0, 0],
  apicalAxis: [0, 0, -1],
  archAxis: [0, -1, 0],
  lengthMm: 20,
};

export function createEndoTooth(overrides: Partial<EndoTooth> = {}): EndoTooth {
  return {
    id: randomUUID(),
    targetMm: [0, 0, 0],
    toothNumber: "",
    note: "",
    frame: LOWER_RIGHT_FRAME,
    jaw: "lower",
    side: "right",
    ...overrides,
  };
}

/** The masks are boxes around voxel (16, 16, 16). */
export function createToothProposal(grid: VoxelGrid): ToothProposal {
  return {
    masks: {
      tooth: createBoxMask([11, 11, 6], [21, 21, 26], grid),
      pulp: createBoxMask([15, 15, 10], [17, 17, 22], grid),
    },
    position: { frame: LOWER_RIGHT_FRAME, jaw: "lower", side: "right" },
  };
}
