import { STAGE_START_FRACTIONS } from "@/core/inference/tooth/tooth-runner";
import { describeModelFailure } from "@/workspace/segments/model-run-notice";
import { NoToothError } from "../store/propose-tooth";

export function describeStage(fraction: number): string {
  if (fraction < STAGE_START_FRACTIONS.outline) return "Finding the tooth";
  return fraction < STAGE_START_FRACTIONS.align ? "Outlining tooth and pulp" : "Aligning the views";
}

export function describeFailure(error: unknown): string {
  return error instanceof NoToothError
    ? "No tooth was found here. Move the ring inside a natural tooth."
    : describeModelFailure(error);
}
