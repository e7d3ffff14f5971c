import { getPlaneNormal } from "@/core/geometry/slice-plane";
import { computeDot, interpolatePoints, subtractVectors } from "@/core/geometry/vector";
import { computeGridExtentMm, convertVoxelToPatient } from "@/core/geometry/voxel-grid";
import { computeMaskBounds } from "@/core/mask/mask-statistics";
import { moveCrosshair } from "@/core/scene/crosshair";
import { getCrosshairPlane } from "@/core/scene/plane-axes";
import type { Scene } from "@/core/scene/scene";
import type { Segment } from "@/core/study/records/segment";
import type { ViewState } from "@/core/study/records/view-state";

/** Moves to the middle of a segment, unless the current slice already passes through its bounds. */
export function revealSegment(scene: Scene, { mask }: Segment): ViewState {
  const { view } = scene;
  const box = computeMaskBounds(mask);
  if (!box) return view;
  const normal = getPlaneNormal(getCrosshairPlane(view, view.segmentsPlane));
  const centerMm = convertVoxelToPatient(mask.grid, interpolatePoints(box.start, box.end, 0.5));
  const dims = subtractVectors(box.end, box.start);
  const distanceMm = Math.abs(computeDot(subtractVectors(view.crosshairMm, centerMm), normal));
  const isOnSlice = distanceMm < computeGridExtentMm({ ...mask.grid, dims }, normal) / 2;
  return isOnSlice ? view : moveCrosshair(scene, centerMm);
}
