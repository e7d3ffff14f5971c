import { z } from "zod";
import { archSchema, PANORAMA_THICKNESS_RANGE_MM, sectionLocationSchema } from "./arch";
import { jawSchema, slabSchema, slicePlaneSchema } from "./primitives";

export const ARCH_SETTING_RANGES = {
  nerveThicknessMm: PANORAMA_THICKNESS_RANGE_MM,
  buccalOffsetMm: { minimum: -10, maximum: 10, step: 0.5 },
  intervalMm: { minimum: 0.5, maximum: 5, step: 0.5 },
  sectionWidthMm: { minimum: 20, maximum: 80, step: 1 },
  sectionThicknessMm: { minimum: 0, maximum: 10, step: 0.5 },
  sectionTiltDeg: { minimum: -30, maximum: 30, step: 1 },
} as const;

export type ArchSettingName = keyof typeof ARCH_SETTING_RANGES;

function createSettingSchema(name: ArchSettingName): z.ZodNumber {
  const { minimum, maximum } = ARCH_SETTING_RANGES[name];
  return z.number().min(minimum).max(maximum);
}

/** A cross-section. Its plane has buccal on the left, and its origin near the middle of the jaw. */
const sectionSchema = z.object({
  plane: slicePlaneSchema,
  slab: slabSchema,
  location: sectionLocationSchema,
});

export const archViewSchema = z.object({
  jaw: jawSchema.default("lower"),
  mode: z.enum(["navigate", "draw", "measure", "nerve"]).default("navigate"),
  /** Shown for a jaw that has no arch in the document. Null until the search has run. */
  proposals: z.array(archSchema).readonly().nullable().default(null),
  arcPosMm: z.number().default(0),
  /** A drawing's own section. It replaces the one at `arcPosMm` until the user moves on. */
  pinnedSection: sectionSchema.nullable().default(null),
  /** The height of the axial slice above the arch. */
  axialOffsetMm: z.number().default(0),
  panoramaMode: slabSchema.shape.mode.default("average"),
  /** Replaces the arch's thickness in Nerve mode, since only a thin panorama shows the canal. */
  nerveThicknessMm: createSettingSchema("nerveThicknessMm").default(6),
  buccalOffsetMm: createSettingSchema("buccalOffsetMm").default(0),
  intervalMm: createSettingSchema("intervalMm").default(1),
  sectionWidthMm: createSettingSchema("sectionWidthMm").default(40),
  sectionThicknessMm: createSettingSchema("sectionThicknessMm").default(0),
  /** Clockwise on the panorama. */
  sectionTiltDeg: createSettingSchema("sectionTiltDeg").default(0),
  /** Null shows the series on a tablet only. */
  isSeriesShown: z.boolean().nullable().default(null),
});

export type ArchView = Readonly<z.infer<typeof archViewSchema>>;
export type Section = Readonly<z.infer<typeof sectionSchema>>;
