import { z } from "zod";

/** Ids become file names, so only UUIDs are accepted. */
export const idSchema = z.uuid();

export const vec3Schema = z.tuple([z.number(), z.number(), z.number()]).readonly();

export const colorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);

export const jawSchema = z.enum(["upper", "lower"]);
export type Jaw = z.infer<typeof jawSchema>;

export const slicePlaneSchema = z.object({
  originMm: vec3Schema,
  rightAxis: vec3Schema,
  downAxis: vec3Schema,
});

export const slabSchema = z.object({
  thicknessMm: z.number().min(0).max(30),
  mode: z.enum(["average", "maximum"]),
});

const dimensionSchema = z.int().positive();
const spacingSchema = z.number().positive();

export const voxelGridSchema = z.object({
  dims: z.tuple([dimensionSchema, dimensionSchema, dimensionSchema]).readonly(),
  spacingMm: z.tuple([spacingSchema, spacingSchema, spacingSchema]).readonly(),
  originMm: vec3Schema,
  orientation: z
    .tuple([z.number(), z.number(), z.number(), z.number(), z.number(), z.number()])
    .readonly(),
});
