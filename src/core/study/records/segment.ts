import { z } from "zod";
import type { Mask } from "@/core/mask/mask";
import { colorSchema, idSchema } from "./primitives";

/** The stored part of a segment. A state stores it with the accepted mask. */
export const segmentRecordSchema = z.object({
  id: idSchema,
  label: z.enum([
    "lowerJaw",
    "upperJaw",
    "upperTeeth",
    "lowerTeeth",
    "canal",
    "tooth",
    "pulp",
    "custom",
  ]),
  name: z.string(),
  color: colorSchema,
  opacity: z.number().min(0).max(1),
  isVisible: z.boolean(),
  /** The Endo tooth that a "tooth" or "pulp" segment belongs to. */
  toothId: idSchema.optional(),
});

export interface Segment extends Readonly<z.infer<typeof segmentRecordSchema>> {
  readonly status: "proposed" | "edited" | "accepted";
  /** What is shown and edited. */
  readonly mask: Mask;
  /** The mask as last accepted; null until then. */
  readonly acceptedMask: Mask | null;
  /** The model's output, to which Discard returns before the first acceptance; null after it. */
  readonly proposedMask: Mask | null;
  /** Voxels that post-processing added to join a broken canal; null once accepted. */
  readonly bridgedMask: Mask | null;
}
