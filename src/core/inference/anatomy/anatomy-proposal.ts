import type { Mask } from "@/core/mask/mask";
import type { CanalBridge, CanalSide, OpenCanalEnd } from "@/core/study/records/segment";

/** In drawing order. */
export const ANATOMY_LABELS = [
  "upperJaw",
  "upperTeeth",
  "lowerJaw",
  "lowerTeeth",
  "canal",
] as const;

export type AnatomyLabel = (typeof ANATOMY_LABELS)[number];

export interface AnatomyProposal {
  /** On the study's grid. The mask of a structure that was not found is empty. */
  readonly masks: Readonly<Record<AnatomyLabel, Mask>>;
  /** The sides on which a canal was found. */
  readonly canalSides: readonly CanalSide[];
  readonly openEnds: readonly OpenCanalEnd[];
  readonly bridges: readonly CanalBridge[];
  /** The voxels of the canal mask that `bridges` added. */
  readonly bridgedMask: Mask;
}
