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

/** Holds a jaw that the guide misses by several millimeters. */
const DEFAULT_WALL_THICKNESS_MM = 20;

/** An estimate of an arch, along which the study is unrolled. It runs from right to left. */
export interface GuideCurve {
  readonly plane: SlicePlane;
  /** At most about `GUIDE_STEP_MM` apart. */
  readonly pointsMm: readonly Vec2[];
}

export interface Band {
  /** Of its middle above the guide's plane, at each point of the guide. */
  readonly heightsMm: readonly number[];
  readonly thicknessMm: number;
  readonly gain?: number;
}

/** Heights are above the guide's plane, and differ by a whole number of millimeters. */
interface Wall {
  readonly startHeightMm: number;
  readonly endHeightMm: number;
  readonly thicknessMm?: number;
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

/** Returns a vertical profile, in steps of 1 mm, at each point of the guide: a coarse panorama. */
export function sampleWall(
  { sampleDensity }: SearchContext,
  guide: GuideCurve,
  { startHeightMm, endHeightMm, thicknessMm = DEFAULT_WALL_THICKNESS_MM }: Wall,
): Promise<DensityImage> {
  const superior = getPlaneNormal(guide.plane);
  const columnStepMm = scaleVector(superior, Math.sign(endHeightMm - startHeightMm));
  const rows = listFrames(guide).map(({ pointMm, widthMm, buccal }) => ({
    centerMm: translatePoint(pointMm, superior, (startHeightMm + endHeightMm) / 2),
    columnStepMm,
    widthMm,
    depthMm: scaleVector(buccal, thicknessMm),
  }));
  const columnCount = Math.round(Math.abs(endHeightMm - startHeightMm)) + 1;
  return sampleDensity({ rows, columnCount, layerCount: thicknessMm });
}

/** Returns a profile from lingual to buccal, in steps of 1 mm, at each point of the guide. */
export async function sampleBand(
  { sampleDensity }: SearchContext,
  guide: GuideCurve,
  { heightsMm, thicknessMm, gain }: Band,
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
    gain,
  });
  return means;
}
