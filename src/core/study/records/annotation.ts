import { z } from "zod";
import { idSchema, jawSchema, slabSchema, slicePlaneSchema, vec3Schema } from "./primitives";

/** A measurement or note. Its value derives from `pointsMm` and is not stored. */
export const annotationSchema = z.object({
  id: idSchema,
  kind: z.enum(["distance", "angle", "ellipse", "polygon", "note"]),
  plane: z.enum(["axial", "coronal", "sagittal", "cross", "tooth"]),
  slicePlane: slicePlaneSchema,
  slab: slabSchema,
  /** Set when `plane` is "cross". `arcPosMm` is from the midline, negative on the patient's right. */
  section: z.object({ jaw: jawSchema, arcPosMm: z.number() }).optional(),
  pointsMm: z.array(vec3Schema).readonly(),
  /** Where the user moved the label; null for automatic placement. */
  labelPositionMm: vec3Schema.nullable(),
  /** A measurement's name or a note's content. */
  text: z.string(),
});

export type Annotation = Readonly<z.infer<typeof annotationSchema>>;
