import { z } from "zod";
import { idSchema, vec3Schema } from "./primitives";

export const endoToothSchema = z.object({
  id: idSchema,
  targetMm: vec3Schema,
  toothNumber: z.string(),
  note: z.string(),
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
