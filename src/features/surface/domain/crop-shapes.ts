import { convertPlaneToPatient } from "@/core/geometry/slice-plane";
import { interpolatePoints, type Vec2, type Vec3 } from "@/core/geometry/vector";
import { convertPatientToScreen, type Viewport } from "@/core/geometry/viewport";
import {
  convertPatientToVoxel,
  convertVoxelToPatient,
  type VoxelGrid,
} from "@/core/geometry/voxel-grid";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import type { OverlayShape } from "@/core/overlay/overlay-shape";
import type { VoxelBox } from "@/core/rendering/view-spec";
import { computeInsideDistance, CROP_FACES, type CropFace } from "./crop-faces";

const HANDLE_RADIUS_PT = 6;
const FAINT_LINE_STYLE = { strokeColor: `${OVERLAY_COLORS.text}80`, strokeWidthPt: 1 };
/** A square on a slice's plane that is larger than any scan. */
const PLANE_CORNERS_MM: readonly Vec2[] = [
  [-1000, -1000],
  [1000, -1000],
  [1000, 1000],
  [-1000, 1000],
];

function projectVoxel(grid: VoxelGrid, viewport: Viewport, voxelIndex: Vec3): Vec2 {
  return convertPatientToScreen(viewport, convertVoxelToPatient(grid, voxelIndex));
}

/** One step of Sutherland–Hodgman clipping, in voxel indices. */
function clipPolygon(polygon: readonly Vec3[], box: VoxelBox, face: CropFace): Vec3[] {
  return polygon.flatMap((point, index) => {
    const nextPoint = polygon[(index + 1) % polygon.length];
    const distance = computeInsideDistance(box, face, point);
    const nextDistance = computeInsideDistance(box, face, nextPoint);
    const keptPoints = distance >= 0 ? [point] : [];
    if (distance * nextDistance >= 0) return keptPoints;
    return [
      ...keptPoints,
      interpolatePoints(point, nextPoint, distance / (distance - nextDistance)),
    ];
  });
}

/** Returns the outline of the box where a slice cuts it: with handles if editable, else dashed. */
export function buildCropOutline(
  grid: VoxelGrid,
  box: VoxelBox,
  viewport: Viewport,
  isEditable: boolean,
): OverlayShape[] {
  const square = PLANE_CORNERS_MM.map((cornerMm) =>
    convertPatientToVoxel(grid, convertPlaneToPatient(viewport.plane, cornerMm)),
  );
  const polygon = CROP_FACES.reduce((points, face) => clipPolygon(points, box, face), square);
  if (polygon.length === 0) return [];
  const pointsPt = polygon.map((voxelIndex) => projectVoxel(grid, viewport, voxelIndex));
  if (!isEditable) {
    return [{ kind: "path", pointsPt, isClosed: true, isDashed: true, ...FAINT_LINE_STYLE }];
  }
  const handleStyle = {
    fillColor: OVERLAY_COLORS.text,
    strokeColor: OVERLAY_COLORS.outline,
    strokeWidthPt: 1.5,
  };
  return [
    {
      kind: "path",
      pointsPt,
      isClosed: true,
      strokeColor: OVERLAY_COLORS.outline,
      strokeWidthPt: 3,
    },
    {
      kind: "path",
      pointsPt,
      isClosed: true,
      strokeColor: OVERLAY_COLORS.text,
      strokeWidthPt: 1.25,
    },
    ...pointsPt.map((centerPt): OverlayShape => ({
      kind: "circle",
      centerPt,
      radiusPt: HANDLE_RADIUS_PT,
      ...handleStyle,
    })),
  ];
}

/** Returns the twelve edges of the box in a 3D view. */
export function buildCropWireframe(
  grid: VoxelGrid,
  { start, end }: VoxelBox,
  viewport: Viewport,
): OverlayShape[] {
  const axisBits = [1, 2, 4];
  const cornersPt = Array.from({ length: 8 }, (_, corner) => {
    const [x, y, z] = axisBits.map((bit, axis) => (corner & bit ? end : start)[axis] - 0.5);
    return projectVoxel(grid, viewport, [x, y, z]);
  });
  return cornersPt.flatMap((cornerPt, corner) =>
    axisBits
      .filter((bit) => (corner & bit) === 0)
      .map((bit) => ({
        kind: "path",
        pointsPt: [cornerPt, cornersPt[corner | bit]],
        ...FAINT_LINE_STYLE,
      })),
  );
}
