import {
  convertPlaneToPatient,
  getPlaneNormal,
  type SlicePlane,
} from "@/core/geometry/slice-plane";
import { computeTangents } from "@/core/geometry/spline";
import {
  computeCross,
  scaleVector,
  translatePoint,
  type Vec2,
  type Vec3,
} from "@/core/geometry/vector";
import type { DensityImage } from "./density-sampler";
import type { SearchContext } from "./search-context";

export const GUIDE_STEP_MM = 2;
/** Index `MAX_HEIGHT_MM + h` of a vertical profile is `h` mm above the guide's plane. */
export const MAX_HEIGHT_MM = 56;

const WALL_THICKNESS_MM = 20;

/** An estimate of an arch, along which the study is unrolled. It runs from right to left. */
export interface GuideCurve {
  readonly plane: SlicePlane;
  /** About `GUIDE_STEP_MM` apart. */
  readonly pointsMm: readonly Vec2[];
}

export interface Band {
  /** Of its middle above the guide's plane, at each point of the guide. */
  readonly heightsMm: ArrayLike<number>;
  readonly thicknessMm: number;
}

function listFrames({
  plane,
  pointsMm,
}: GuideCurve): { pointMm: Vec3; widthMm: Vec3; buccal: Vec3 }[] {
  const superior = getPlaneNormal(plane);
  return computeTangents(pointsMm).map((planeTangent, index) => {
    const tangent = translatePoint(
      scaleVector(plane.rightAxis, planeTangent[0]),
      plane.downAxis,
      planeTangent[1],
    );
    return {
      pointMm: convertPlaneToPatient(plane, pointsMm[index]),
      widthMm: scaleVector(tangent, GUIDE_STEP_MM),
      buccal: computeCross(tangent, superior),
    };
  });
}

/** Returns a vertical profile at each point of the guide: a coarse panorama. */
export function sampleWall(
  { sampleDensity }: SearchContext,
  guide: GuideCurve,
): Promise<DensityImage> {
  const columnStepMm = getPlaneNormal(guide.plane);
  const rows = listFrames(guide).map(({ pointMm, widthMm, buccal }) => ({
    centerMm: pointMm,
    columnStepMm,
    widthMm,
    depthMm: scaleVector(buccal, WALL_THICKNESS_MM),
  }));
  return sampleDensity({ rows, columnCount: 2 * MAX_HEIGHT_MM + 1, layerCount: WALL_THICKNESS_MM });
}

/** Returns a profile from lingual to buccal, in steps of 1 mm, at each point of the guide. */
export async function sampleBand(
  { sampleDensity }: SearchContext,
  guide: GuideCurve,
  { heightsMm, thicknessMm }: Band,
  halfWidthMm: number,
): Promise<readonly Float32Array[]> {
  const superior = getPlaneNormal(guide.plane);
  const rows = listFrames(guide).map(({ pointMm, widthMm, buccal }, index) => ({
    centerMm: translatePoint(pointMm, superior, heightsMm[index]),
    columnStepMm: buccal,
    widthMm,
    depthMm: scaleVector(superior, thicknessMm),
  }));
  const { means } = await sampleDensity({
    rows,
    columnCount: 2 * halfWidthMm + 1,
    layerCount: thicknessMm,
  });
  return means;
}
