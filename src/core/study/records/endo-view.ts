import { z } from "zod";
import { idSchema, vec3Schema } from "./primitives";

export const MAX_TOOTH_ROTATION_DEG = 90;

export const endoViewSchema = z.object({
  /** The open tooth. Without one, the screen asks for a target. */
  toothId: idSchema.nullable().default(null),
  mode: z.enum(["navigate", "brush", "trace", "measure", "notes"]).default("navigate"),
  activePlane: z.enum(["axial", "coronal", "sagittal"]).default("sagittal"),
  /** False shows the acquired slices instead of the planes of the tooth's long axis. */
  isAligned: z.boolean().default(true),
  areMasksVisible: z.boolean().default(true),
  rotationDeg: z.int().min(-MAX_TOOTH_ROTATION_DEG).max(MAX_TOOTH_ROTATION_DEG).default(0),
  /** From the tooth's center to the point where its three planes meet. */
  focusOffsetMm: vec3Schema.default([0, 0, 0]),
});

export type EndoView = Readonly<z.infer<typeof endoViewSchema>>;
