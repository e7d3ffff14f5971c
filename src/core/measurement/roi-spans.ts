/**
 * Selects the source voxels of an ROI. Consider the lines of voxel centers along the grid axis that
 * is most perpendicular to the ROI: each line that passes through the ROI contributes its one voxel
 * nearest to the plane. On an acquired slice, these are the voxels whose centers are inside.
 */
import { getPolygonEdges } from "@/core/geometry/polygon";
import {
  computeCross,
  computeDot,
  interpolatePoints,
  scaleVector,
  type Vec2,
  type Vec3,
} from "@/core/geometry/vector";
import { computeCross2, subtractVectors2 } from "@/core/geometry/vector2";
import {
  convertPatientToVoxel,
  convertVectorToVoxel,
  type VoxelGrid,
} from "@/core/geometry/voxel-grid";
import type { Annotation } from "@/core/study/records/annotation";
import { getPlanePointsMm } from "./annotation-value";

export interface RoiSpans {
  /** Voxel `i` of a span is the one nearest to `start + i * step`, which may be outside the grid. */
  readonly spans: readonly { readonly start: Vec3; readonly voxelCount: number }[];
  readonly step: Vec3;
}

/** Drops the depth component of a voxel index, leaving [column, row]. */
type Projection = (voxelIndex: Vec3) => Vec2;
/** Returns the ascending columns at which `row` enters and leaves a shape. */
type Scanline = (row: number) => number[];

function createPolygonScanline(grid: VoxelGrid, roi: Annotation, project: Projection): Scanline {
  const vertices = roi.pointsMm.map((pointMm) => project(convertPatientToVoxel(grid, pointMm)));
  const edges = getPolygonEdges(vertices);
  return (row) =>
    edges
      .filter((edge) => edge[0][1] <= row !== edge[1][1] <= row)
      .map(([start, end]) => {
        const fraction = (row - start[1]) / (end[1] - start[1]);
        return start[0] + fraction * (end[0] - start[0]);
      })
      .sort((a, b) => a - b);
}

/** The projected ellipse is `center + a cos t + b sin t`; `a` and `b` need not be perpendicular. */
function createEllipseScanline(grid: VoxelGrid, roi: Annotation, project: Projection): Scanline {
  const { slicePlane, pointsMm } = roi;
  const [firstCornerMm, secondCornerMm] = getPlanePointsMm(roi);
  const [widthMm, heightMm] = subtractVectors2(secondCornerMm, firstCornerMm);
  const centerMm = interpolatePoints(pointsMm[0], pointsMm[1], 0.5);
  const center = project(convertPatientToVoxel(grid, centerMm));
  const a = project(convertVectorToVoxel(grid, scaleVector(slicePlane.rightAxis, widthMm / 2)));
  const b = project(convertVectorToVoxel(grid, scaleVector(slicePlane.downAxis, heightMm / 2)));
  const squaredHalfHeight = a[1] ** 2 + b[1] ** 2;
  const shear = (a[0] * a[1] + b[0] * b[1]) / squaredHalfHeight;
  const aspectRatio = Math.abs(computeCross2(a, b)) / squaredHalfHeight;
  return (row) => {
    const rowOffset = row - center[1];
    if (rowOffset ** 2 >= squaredHalfHeight) return [];
    const halfWidth = aspectRatio * Math.sqrt(squaredHalfHeight - rowOffset ** 2);
    const middleColumn = center[0] + shear * rowOffset;
    return [middleColumn - halfWidth, middleColumn + halfWidth];
  };
}

/** `roi` is an ellipse or a polygon that has an area. */
export function computeRoiSpans(grid: VoxelGrid, roi: Annotation): RoiSpans {
  const normal = computeCross(
    convertVectorToVoxel(grid, roi.slicePlane.rightAxis),
    convertVectorToVoxel(grid, roi.slicePlane.downAxis),
  );
  const magnitudes = normal.map(Math.abs);
  const depthAxis = magnitudes.indexOf(Math.max(...magnitudes));
  const [columnAxis, rowAxis] = [0, 1, 2].filter((axis) => axis !== depthAxis);
  const project: Projection = (voxelIndex) => [voxelIndex[columnAxis], voxelIndex[rowAxis]];
  /** Solves `dot(normal, voxelIndex) = offset` for the depth component. */
  const unproject = (column: number, row: number, offset: number): Vec3 => {
    const voxelIndex: [number, number, number] = [0, 0, 0];
    voxelIndex[columnAxis] = column;
    voxelIndex[rowAxis] = row;
    voxelIndex[depthAxis] = (offset - computeDot(normal, voxelIndex)) / normal[depthAxis];
    return voxelIndex;
  };

  const planeOffset = computeDot(normal, convertPatientToVoxel(grid, roi.slicePlane.originMm));
  const createScanline = roi.kind === "ellipse" ? createEllipseScanline : createPolygonScanline;
  const getCrossings = createScanline(grid, roi, project);
  const spans = [];
  for (let row = 0; row < grid.dims[rowAxis]; row++) {
    const crossings = getCrossings(row);
    for (let index = 0; index < crossings.length; index += 2) {
      const startColumn = Math.max(Math.ceil(crossings[index]), 0);
      const endColumn = Math.min(Math.ceil(crossings[index + 1]), grid.dims[columnAxis]);
      if (endColumn <= startColumn) continue;
      const start = unproject(startColumn, row, planeOffset);
      spans.push({ start, voxelCount: endColumn - startColumn });
    }
  }
  return { spans, step: unproject(1, 0, 0) };
}
