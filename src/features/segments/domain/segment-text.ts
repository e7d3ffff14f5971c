import {
  ANATOMY_LABELS,
  type AnatomyLabel,
  type AnatomyProposal,
} from "@/core/inference/anatomy/anatomy-proposal";
import { STAGE_START_FRACTIONS } from "@/core/inference/anatomy/anatomy-runner";
import { isMaskEmpty } from "@/core/mask/mask";
import type { CanalSide } from "@/core/study/records/segment";

const MM3_PER_CM3 = 1000;

export const ANATOMY_NAMES: Readonly<Record<AnatomyLabel, string>> = {
  canal: "Mandibular canal",
  lowerJaw: "Lower jaw",
  lowerTeeth: "Lower teeth",
  upperJaw: "Upper jaw",
  upperTeeth: "Upper teeth",
};

export const CANAL_NAMES: Readonly<Record<CanalSide, string>> = {
  right: "Right canal",
  left: "Left canal",
};

export function describeVolume(volumeMm3: number): string {
  if (volumeMm3 === 0) return "Empty";
  if (volumeMm3 >= MM3_PER_CM3) return `${(volumeMm3 / MM3_PER_CM3).toFixed(1)} cm³`;
  return `${volumeMm3.toFixed(volumeMm3 < 10 ? 1 : 0)} mm³`;
}

export function listMissingNames({ masks, canalSides }: AnatomyProposal): string[] {
  const missingLabels = ANATOMY_LABELS.filter((label) => isMaskEmpty(masks[label]));
  const names = missingLabels.map((label) => ANATOMY_NAMES[label]);
  if (canalSides.length !== 1) return names;
  return [CANAL_NAMES[canalSides[0] === "right" ? "left" : "right"], ...names];
}

export const STAGE_NAMES = ["Locating the jaws", "Outlining jaws and teeth", "Tracing the canals"];

export function getStageIndex(fraction: number): number {
  return Object.values(STAGE_START_FRACTIONS).filter((start) => fraction >= start).length;
}
