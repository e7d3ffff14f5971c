import { z } from "zod";
import { segmentRecordSchema } from "@/core/study/records/segment";
import { entityFileNameSchema } from "./state-files";

/** A `Segment` with a file name in place of each mask. */
export const storedSegmentSchema = segmentRecordSchema.extend({
  status: z.enum(["proposed", "edited", "accepted"]),
  mask: entityFileNameSchema,
  acceptedMask: entityFileNameSchema.nullable(),
  proposedMask: entityFileNameSchema.nullable(),
  bridgedMask: entityFileNameSchema.nullable(),
});

interface SegmentMasks<Value> {
  readonly mask: Value;
  readonly acceptedMask: Value | null;
  readonly proposedMask: Value | null;
  readonly bridgedMask: Value | null;
}

/** Converts a segment's mask fields, from masks to file names or back. */
export async function convertSegmentMasks<Input, Output>(
  { mask, acceptedMask, proposedMask, bridgedMask }: SegmentMasks<Input>,
  convertMask: (input: Input) => Promise<Output>,
): Promise<SegmentMasks<Output>> {
  return {
    mask: await convertMask(mask),
    acceptedMask: acceptedMask === null ? null : await convertMask(acceptedMask),
    proposedMask: proposedMask === null ? null : await convertMask(proposedMask),
    bridgedMask: bridgedMask === null ? null : await convertMask(bridgedMask),
  };
}
