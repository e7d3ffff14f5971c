import { z } from "zod";
import { idSchema, jawSchema, slicePlaneSchema, vec3Schema } from "./primitives";

export const ARCH_POINT_COUNTS = { min: 2, max: 40 } as const;
export const PANORAMA_THICKNESS_RANGE_MM = { minimum: 0.5, maximum: 30, step: 0.5 } as const;
export const DEFAULT_PANORAMA_THICKNESS_MM = 15;
export const TROUGH_STATION_COUNT = 25;

/** Buccal offsets in mm: at four heights for each station along the arch. See `focal-trough.ts`. */
const focalTroughSchema = z
  .array(z.tuple([z.number(), z.number(), z.number(), z.number()]).readonly())
  .length(TROUGH_STATION_COUNT)
  .readonly();

export const archSchema = z.object({
  id: idSchema,
  jaw: jawSchema,
  source: z.enum(["auto", "manual"]),
  /** Control points, from the patient's right to the patient's left. */
  pointsMm: z.array(vec3Schema).min(ARCH_POINT_COUNTS.min).max(ARCH_POINT_COUNTS.max).readonly(),
  /** The axes of the plane of `pointsMm`. Without them it is the patient's axial plane. */
  axes: slicePlaneSchema.omit({ originMm: true }).optional(),
  /** A point between the central incisors. Without it the curve's shape gives the midline. */
  midlineMm: vec3Schema.optional(),
  /** Of the panorama. */
  thicknessMm: z
    .number()
    .min(PANORAMA_THICKNESS_RANGE_MM.minimum)
    .max(PANORAMA_THICKNESS_RANGE_MM.maximum),
  /** Without it the panorama's slab is vertical. */
  trough: focalTroughSchema.optional(),
  /** True until the user accepts an automatic arch. */
  isProposed: z.boolean().optional(),
});

export const sectionLocationSchema = z.object({
  jaw: jawSchema,
  /** The arc length from `arcOrigin`, negative toward the patient's right. */
  arcPosMm: z.number(),
  /**
   * The midline by default. An arch of one side is measured from its mesial end, and one whose side
   * cannot be told from its first point.
   */
  arcOrigin: z.enum(["midline", "mesialEnd", "firstPoint"]).optional(),
});

export type Arch = Readonly<z.infer<typeof archSchema>>;
export type FocalTrough = z.infer<typeof focalTroughSchema>;
export type SectionLocation = Readonly<z.infer<typeof sectionLocationSchema>>;
export type ArcOrigin = NonNullable<SectionLocation["arcOrigin"]>;
