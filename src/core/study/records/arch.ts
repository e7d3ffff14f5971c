import { z } from "zod";
import { idSchema, jawSchema, vec3Schema } from "./primitives";

/** An arch that the user accepted or drew. */
export const archSchema = z.object({
  id: idSchema,
  jaw: jawSchema,
  source: z.enum(["auto", "manual"]),
  /** Control points, from the patient's right to the patient's left. */
  pointsMm: z.array(vec3Schema).min(2).readonly(),
  thicknessMm: z.number().min(0.5).max(30),
});

export type Arch = Readonly<z.infer<typeof archSchema>>;
