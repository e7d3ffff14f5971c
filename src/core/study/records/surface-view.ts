import { z } from "zod";

const fractionSchema = z.number().min(0).max(1);

export const UNCROPPED_RANGES = Array.from({ length: 3 }, () => ({ start: 0, end: 1 }));

/** The settings of General Surface. */
export const surfaceViewSchema = z.object({
  /** Null is the suggested bone threshold. */
  intensity: z.number().nullable().default(null),
  /** The crop box on each grid axis, in fractions, which fit a study and its preview alike. */
  cropRanges: z
    .array(z.object({ start: fractionSchema, end: fractionSchema }))
    .length(3)
    .default(UNCROPPED_RANGES),
  removesSmallParts: z.boolean().default(false),
  plane: z.enum(["axial", "coronal", "sagittal"]).default("axial"),
});

export type SurfaceView = Readonly<z.infer<typeof surfaceViewSchema>>;
