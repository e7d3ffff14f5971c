import path from "node:path";
import type { Vec3 } from "@/core/geometry/vector";
import type { Side } from "@/core/study/records/nerve-trace";

/** An edentulous site of the mandible. Its points are read from the scan's label map. */
export interface ImplantSite {
  readonly side: Side;
  /** Along the canal's center line, from mesial to distal. */
  readonly canalMm: readonly Vec3[];
  /** The crest, and the roof of the canal under it. */
  readonly heightMm: readonly [Vec3, Vec3];
  /** The two faces of the ridge, 3 mm below the crest. */
  readonly widthMm: readonly [Vec3, Vec3];
}

/** The labels of the sample come from its generator, and those of denct-implants from a model. */
const IMPLANT_SITES: Partial<Record<string, ImplantSite>> = {
  sample: {
    side: "left",
    canalMm: [
      [20.7, 20, -26],
      [25.2, 28, -26.2],
      [29.8, 36, -24.5],
      [33.4, 44, -20.7],
      [36.9, 51, -13.7],
      [38.5, 56, -5.2],
    ],
    heightMm: [
      [23.8, 28.1, -8.7],
      [24.9, 27.7, -25.1],
    ],
    widthMm: [
      [28.5, 26.4, -12],
      [19.5, 29.6, -12],
    ],
  },
  "denct-implants": {
    side: "right",
    canalMm: [
      [-14.4, -3.8, -23.9],
      [-16.2, 1.1, -24.5],
      [-20.6, 7.1, -22.5],
      [-25.2, 13.2, -18.5],
      [-29.7, 19.2, -13.3],
    ],
    heightMm: [
      [-15.4, 0.5, -8.6],
      [-15.6, 0.4, -23.3],
    ],
    widthMm: [
      [-16.7, -0.1, -11.8],
      [-13.5, 1.3, -11.8],
    ],
  },
};

/** Returns the site of the scan named in SCAN, or else that of the sample study. */
export function findImplantSite(): ImplantSite | undefined {
  return IMPLANT_SITES[path.parse(process.env.SCAN ?? "sample").name];
}
