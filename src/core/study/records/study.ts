import { z } from "zod";
import { idSchema, voxelGridSchema } from "./primitives";

/** An imported series. It is a `VoxelGrid`, and it holds no patient identity. */
export const studySchema = voxelGridSchema.extend({
  id: idSchema,
  studyInstanceUid: z.string(),
  seriesInstanceUid: z.string(),
  frameOfReferenceUid: z.string().nullable(),
  checksum: z.string(),
  label: z.string(),
  importedAt: z.iso.datetime(),
  acquisitionDate: z.iso.date().nullable(),
  sources: z.array(z.object({ uri: z.string(), isDirectory: z.boolean() })).readonly(),
  /** Little-endian voxels with no header, relative to the data directory. */
  volumePath: z.string(),
  /** Of the volume file. Lamina 1.0.0 wrote none. */
  volumeCrc32: z.uint32().optional(),
  bitsAllocated: z.literal([8, 16]),
  /** The bits above `bitsStored` in the volume file are arbitrary. */
  bitsStored: z.int().min(1).max(16),
  signed: z.boolean(),
  /** True when denser tissue has lower stored values, as in MONOCHROME1. */
  hasInvertedPolarity: z.boolean(),
  rescaleSlope: z.number(),
  rescaleIntercept: z.number(),
  /** PixelPaddingValue as declared. The padding in effect is detected when the study opens. */
  paddingValue: z.int().nullable(),
  /** Above 1 for a reduced-resolution preview. */
  downsampleFactor: z.int().positive(),
  isDerived: z.boolean(),
  isSynthetic: z.boolean(),
});

export type Study = Readonly<z.infer<typeof studySchema>>;
