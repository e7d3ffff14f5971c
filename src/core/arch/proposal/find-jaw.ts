import type { Jaw } from "@/core/study/records/primitives";
import { createTemplateGuide, DENTAL_REACH_MM, type TemplateFit } from "./arch-template";
import type { GuideCurve } from "./guide-curve";
import { sampleNeckBand, type NeckBand } from "./neck-band";
import type { SearchContext } from "./search-context";
import { traceJaw, type JawTrace } from "./trace-jaw";
import { hasDistinctCrest, isToothlessJaw, rateToothedJaw, type JawConfidence } from "./verify-jaw";

/** How far each jaw is traced from the midline. The lower one runs through the rami. */
const REACHES_MM = { upper: DENTAL_REACH_MM, lower: 120 } as const;

export interface FoundJaw {
  readonly trace: JawTrace;
  readonly band: NeckBand;
  readonly confidence: JawConfidence;
}

async function findToothedJaw(
  context: SearchContext,
  guide: GuideCurve,
  jaw: Jaw,
): Promise<FoundJaw | null> {
  const trace = await traceJaw(context, guide, { jaw, ridge: "teeth" });
  if (!trace) return null;
  const band = await sampleNeckBand(context, trace);
  const confidence = rateToothedJaw(trace, band);
  return confidence && { trace, band, confidence };
}

/** Looks for a row of teeth, then for a toothless ridge. `fit` lies in the bite plane. */
export async function findJaw(
  context: SearchContext,
  fit: TemplateFit,
  jaw: Jaw,
): Promise<FoundJaw | null> {
  const guide = createTemplateGuide(fit, REACHES_MM[jaw]);
  const toothedJaw = await findToothedJaw(context, guide, jaw);
  if (toothedJaw?.confidence === "certain") return toothedJaw;

  const trace = await traceJaw(context, guide, { jaw, ridge: "bone" });
  if (!trace || !isToothlessJaw(trace)) return toothedJaw;
  if (!hasDistinctCrest(trace)) return null;
  return { trace, band: await sampleNeckBand(context, trace), confidence: "certain" };
}
