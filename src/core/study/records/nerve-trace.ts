import { z } from "zod";
import { idSchema, vec3Schema } from "./primitives";

export const DEFAULT_NERVE_DIAMETER_MM = 3;

/** A manual trace of one mandibular canal. */
export const nerveTraceSchema = z.object({
  id: idSchema,
  side: z.enum(["right", "left"]),
  diameterMm: z.number().positive(),
  /** A point placed on the panorama is unconfirmed until its depth is checked on a section. */
  points: z.array(z.object({ positionMm: vec3Schema, isConfirmed: z.boolean() })).readonly(),
});

export type NerveTrace = Readonly<z.infer<typeof nerveTraceSchema>>;
export type NervePoint = NerveTrace["points"][number];
export type Side = NerveTrace["side"];
