import type { Vec3 } from "@/core/geometry/vector";
import { writeSampleCrop } from "./sample-crop";

const CROP_START: Vec3 = [36, 61, 20];
const CROP_DIMS: Vec3 = [88, 88, 120];

/** Writes the part of the sample study that is centered on the lower right first molar. */
export function writeSampleMolar(outputDirectory: string): string {
  return writeSampleCrop(outputDirectory, CROP_START, CROP_DIMS);
}
