import type { Mask } from "@/core/mask/mask";
import type { CanalBridge, CanalSide } from "@/core/study/records/segment";

export const ANATOMY_LABELS = [
  "canal",
  "lowerJaw",
  "lowerTeeth",
  "upperJaw",
  "upperTeeth",
] as const;

export type AnatomyLabel = (typeof ANATOMY_LABELS)[number];

export interface AnatomyProposal {
  /** On the study's grid. The mask of a structure that was not found is empty. */
  readonly masks: Readonly<Record<AnatomyLabel, Mask>>;
  /** The sides on which a canal was found. */
  readonly canalSides: readonly CanalSide[];
  readonly bridges: readonly CanalBridge[];
  /** The voxels of the canal mask that `bridges` added. */
  readonly bridgedMask: Mask;
}
