import { formatLengthMm } from "@/core/format/quantities";
import { computeDistance } from "@/core/geometry/vector";
import type { CanalTrace, EndoTooth } from "@/core/study/records/endo";

/** Both accompany every trace length that is shown or exported. */
export const TRACE_LENGTH_LABEL = "manual trace length";
export const TRACE_LENGTH_CAVEAT = "Not a clinical working length";

const JAW_NAMES = { upper: "Upper", lower: "Lower" };
const SIDE_NAMES = { right: "Right side", left: "Left side" };

function describeLocation({ jaw, side }: EndoTooth): string | undefined {
  if (jaw) return `${JAW_NAMES[jaw]} ${side ?? "jaw"}`;
  return side && SIDE_NAMES[side];
}

/** Returns "Tooth 46 · Lower right", less the parts that are not known. */
export function describeTooth(tooth: EndoTooth): string {
  const name = `Tooth ${tooth.toothNumber}`.trim();
  const location = describeLocation(tooth);
  return location ? `${name} · ${location}` : name;
}

/** The sum of the straight steps between the trace's points. */
export function formatTraceLength({ pointsMm }: CanalTrace, decimalCount: number): string {
  if (pointsMm.length < 2) return "Not traced";
  const lengthMm = pointsMm
    .slice(1)
    .reduce((sumMm, pointMm, index) => sumMm + computeDistance(pointsMm[index], pointMm), 0);
  return formatLengthMm(lengthMm, decimalCount);
}
