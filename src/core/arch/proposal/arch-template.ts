/** A typical arch says where to look. What is proposed is always traced from the image. */
import { convertToRadians } from "@/core/geometry/scalar";
import {
  convertPatientToPlane,
  convertPlaneToPatient,
  getPlaneNormal,
  type SlicePlane,
} from "@/core/geometry/slice-plane";
import { scaleVector, type Vec2 } from "@/core/geometry/vector";
import { addVectors2, translatePoint2 } from "@/core/geometry/vector2";
import { getGridCenterMm } from "@/core/geometry/voxel-grid";
import { listFieldOffsetsMm } from "./dense-planes";
import { GUIDE_STEP_MM, type GuideCurve } from "./guide-curve";
import { blurProfile, findPeakIndex, listMultiples } from "./profiles";
import type { SearchContext } from "./search-context";

/** From the midline to the second molar. */
export const DENTAL_REACH_MM = 52;

/** Between the molars' line and the coronal plane. */
const MOLAR_HEADING_RAD = convertToRadians(74);
/** The arc length over which a narrow, a typical and a wide arch make most of their turn. */
const TURN_LENGTHS_MM = [18, 22, 27];
const YAWS_RAD = listMultiples(7, 21).map(convertToRadians);
const YAW_PENALTY = 0.5;
const CELL_SIZE_MM = 2.5;
const SLAB_THICKNESS_MM = 32;
const BACKGROUND_RADIUS_CELLS = 4;
const MIN_RIDGE_DENSITY = 0.04;
/** Capped, so that a faint whole arch outvotes one dense ramus. */
const MAX_RIDGE_DENSITY = 0.3;
/** Lets the midline lie outside a small field, and keeps every vote inside the accumulator. */
const MARGIN_CELLS = Math.ceil(DENTAL_REACH_MM / CELL_SIZE_MM);

interface TemplateShape {
  readonly turnLengthMm: number;
  readonly yawRad: number;
}

export interface TemplateFit extends TemplateShape {
  readonly plane: SlicePlane;
  readonly midlineMm: Vec2;
  readonly score: number;
}

/** The cells of a slab's projection that are denser than their surroundings. */
interface RidgeMap {
  /** Its origin is at the map's center. */
  readonly plane: SlicePlane;
  readonly columnCount: number;
  readonly rowCount: number;
  readonly cellIndices: readonly number[];
  readonly weights: readonly number[];
}

function createTemplatePoints({ turnLengthMm, yawRad }: TemplateShape, reachMm: number): Vec2[] {
  const [rightMm, leftMm] = [-1, 1].map((side) => {
    const pointsMm: Vec2[] = [[0, 0]];
    for (let arcMm = GUIDE_STEP_MM / 2; arcMm < reachMm; arcMm += GUIDE_STEP_MM) {
      const headingRad = yawRad + side * MOLAR_HEADING_RAD * Math.tanh(arcMm / turnLengthMm);
      pointsMm.push(
        translatePoint2(
          pointsMm[pointsMm.length - 1],
          [Math.cos(headingRad), Math.sin(headingRad)],
          side * GUIDE_STEP_MM,
        ),
      );
    }
    return pointsMm;
  });
  return [...rightMm.reverse(), ...leftMm.slice(1)];
}

export function createTemplateGuide(fit: TemplateFit, reachMm: number): GuideCurve {
  return {
    plane: fit.plane,
    pointsMm: createTemplatePoints(fit, reachMm).map((pointMm) =>
      addVectors2(pointMm, fit.midlineMm),
    ),
  };
}

export function transferFit(fit: TemplateFit, plane: SlicePlane): TemplateFit {
  return {
    ...fit,
    plane,
    midlineMm: convertPatientToPlane(plane, convertPlaneToPatient(fit.plane, fit.midlineMm)),
  };
}

async function createRidgeMap(
  { study, sampleDensity }: SearchContext,
  slabPlane: SlicePlane,
): Promise<RidgeMap> {
  const originMm = convertPlaneToPatient(
    slabPlane,
    convertPatientToPlane(slabPlane, getGridCenterMm(study)),
  );
  const plane = { ...slabPlane, originMm };
  const xsMm = listFieldOffsetsMm(study, plane.rightAxis, CELL_SIZE_MM);
  const rows = listFieldOffsetsMm(study, plane.downAxis, CELL_SIZE_MM).map((yMm) => ({
    centerMm: convertPlaneToPatient(plane, [0, yMm]),
    columnStepMm: scaleVector(plane.rightAxis, CELL_SIZE_MM),
    widthMm: scaleVector(plane.downAxis, CELL_SIZE_MM),
    depthMm: scaleVector(getPlaneNormal(plane), SLAB_THICKNESS_MM),
  }));
  const { means } = await sampleDensity({
    rows,
    columnCount: xsMm.length,
    layerCount: SLAB_THICKNESS_MM / 2,
  });

  const columnCount = xsMm.length + 2 * MARGIN_CELLS;
  const blurredRows = means.map((densities) => blurProfile(densities, BACKGROUND_RADIUS_CELLS));
  const cellIndices: number[] = [];
  const weights: number[] = [];
  xsMm.forEach((_, column) => {
    const backgrounds = blurProfile(
      blurredRows.map((densities) => densities[column]),
      BACKGROUND_RADIUS_CELLS,
    );
    backgrounds.forEach((background, row) => {
      if (means[row][column] - background < MIN_RIDGE_DENSITY) return;
      cellIndices.push(column + MARGIN_CELLS + (row + MARGIN_CELLS) * columnCount);
      weights.push(Math.min(means[row][column] - background, MAX_RIDGE_DENSITY));
    });
  });
  return { plane, columnCount, rowCount: rows.length + 2 * MARGIN_CELLS, cellIndices, weights };
}

/** A generalized Hough transform: each ridge cell votes for every midline that would explain it. */
function voteForMidline(
  { plane, columnCount, rowCount, cellIndices, weights }: RidgeMap,
  shape: TemplateShape,
): TemplateFit {
  const votes = new Float32Array(columnCount * rowCount);
  const pointsMm = createTemplatePoints(shape, DENTAL_REACH_MM).filter(
    (_, index) => index % 2 === 0,
  );
  for (const [xMm, yMm] of pointsMm) {
    const indexOffset =
      Math.round(xMm / CELL_SIZE_MM) + Math.round(yMm / CELL_SIZE_MM) * columnCount;
    for (let index = 0; index < weights.length; index++)
      votes[cellIndices[index] - indexOffset] += weights[index];
  }
  const peakIndex = findPeakIndex(votes);
  const midlineMm: Vec2 = [
    ((peakIndex % columnCount) - (columnCount - 1) / 2) * CELL_SIZE_MM,
    (Math.floor(peakIndex / columnCount) - (rowCount - 1) / 2) * CELL_SIZE_MM,
  ];
  const score = (votes[peakIndex] / pointsMm.length) * (1 - YAW_PENALTY * shape.yawRad ** 2);
  return { ...shape, plane, midlineMm, score };
}

/** Returns the best placement of the template in a thick slab around any of `planes`. */
export async function fitTemplate(
  context: SearchContext,
  planes: readonly SlicePlane[],
): Promise<TemplateFit> {
  const shapes = TURN_LENGTHS_MM.flatMap((turnLengthMm) =>
    YAWS_RAD.map((yawRad) => ({ turnLengthMm, yawRad })),
  );
  const fits: TemplateFit[] = [];
  for (const plane of planes) {
    const ridgeMap = await createRidgeMap(context, plane);
    for (const shape of shapes) {
      await context.yieldIfDue();
      fits.push(voteForMidline(ridgeMap, shape));
    }
  }
  return fits[findPeakIndex(fits.map(({ score }) => score))];
}
