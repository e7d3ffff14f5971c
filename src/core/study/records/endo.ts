import { z } from "zod";
import { idSchema, jawSchema, vec3Schema } from "./primitives";

/** The position of a tooth. Its two axes are perpendicular unit vectors. */
const toothFrameSchema = z.object({
  /** Halfway between the tip of the crown and the apex. */
  centerMm: vec3Schema,
  apicalAxis: vec3Schema,
  /** Along the dental arch, toward the end on the patient's left. */
  archAxis: vec3Schema,
  lengthMm: z.number().positive().max(100),
});

export type ToothFrame = Readonly<z.infer<typeof toothFrameSchema>>;

export const endoToothSchema = z.object({
  id: idSchema,
  targetMm: vec3Schema,
  /** In the user's own notation; empty when not given. */
  toothNumber: z.string(),
  note: z.string(),
  /** Absent until the model has found the tooth. */
  frame: toothFrameSchema.optional(),
  /** Each is absent unless the scan shows it clearly or the user has set it. */
  jaw: jawSchema.optional(),
  side: z.enum(["right", "left"]).optional(),
});

export type EndoTooth = Readonly<z.infer<typeof endoToothSchema>>;

/** A manual root canal trace. Its length derives from `pointsMm` and is not stored. */
export const canalTraceSchema = z.object({
  id: idSchema,
  toothId: idSchema,
  name: z.string(),
  pointsMm: z.array(vec3Schema).readonly(),
  note: z.string(),
});

export type CanalTrace = Readonly<z.infer<typeof canalTraceSchema>>;
