import { z } from "zod";
import { sectionLocationSchema } from "./arch";
import { idSchema, slabSchema, slicePlaneSchema, vec3Schema } from "./primitives";

export const ANNOTATION_KINDS = ["distance", "angle", "ellipse", "polygon", "note"] as const;

export const POINT_COUNTS = {
  distance: { min: 2, max: 2 },
  /** The vertex is the second point. */
  angle: { min: 3, max: 3 },
  /** Opposite corners of the bounding box, whose sides follow the axes of the slice plane. */
  ellipse: { min: 2, max: 2 },
  polygon: { min: 3, max: 64 },
  note: { min: 1, max: 1 },
} as const;

/** A measurement or note. Its value derives from `pointsMm` and is not stored. */
export const annotationSchema = z
  .object({
    id: idSchema,
    kind: z.enum(ANNOTATION_KINDS),
    plane: z.enum(["axial", "coronal", "sagittal", "cross", "tooth"]),
    slicePlane: slicePlaneSchema,
    slab: slabSchema,
    /** Set when `plane` is "cross". */
    section: sectionLocationSchema.optional(),
    /** Set when `plane` is "tooth". */
    toothId: idSchema.optional(),
    pointsMm: z.array(vec3Schema).readonly(),
    /** Where the user moved the label; null for automatic placement. */
    labelPositionMm: vec3Schema.nullable(),
    /** A measurement's name or a note's content. */
    text: z.string(),
  })
  .refine(
    ({ kind, pointsMm }) =>
      pointsMm.length >= POINT_COUNTS[kind].min && pointsMm.length <= POINT_COUNTS[kind].max,
    "pointsMm.length does not match kind",
  );

export type Annotation = Readonly<z.infer<typeof annotationSchema>>;
export type AnnotationKind = Annotation["kind"];
/** The view in which an annotation was made. */
export type AnnotationSource = Pick<Annotation, "plane" | "section" | "toothId">;
