import {
  convertPatientToVoxel,
  convertVectorToVoxel,
  type VoxelGrid,
} from "@/core/geometry/voxel-grid";
import { subtractVectors } from "@/core/geometry/vector";
import type { VoxelBox } from "@/core/rendering/view-spec";
import { getCropBox } from "@/core/scene/surface-content";
import {
  computeInsideDistance,
  moveCropFace,
  type CropFace,
} from "@/features/surface/domain/crop-faces";
import type { PanePointer, PointerDrag } from "@/workspace/gestures/pointer-tool";
import type { StudySession } from "@/workspace/session/study-session";
import { adjustSurface, finishAdjustment, updateSurface } from "./surface-store";

const GRAB_DISTANCE_PT = 26;

/** Returns, for each axis, the nearer face if its line on the slice is under the finger. */
function findGrabbedFaces(
  grid: VoxelGrid,
  box: VoxelBox,
  { pointMm, viewport }: PanePointer,
): CropFace[] {
  const voxelIndex = convertPatientToVoxel(grid, pointMm);
  const rightStep = convertVectorToVoxel(grid, viewport.plane.rightAxis);
  const downStep = convertVectorToVoxel(grid, viewport.plane.downAxis);
  const nearerFaces = voxelIndex.map((index, axis): CropFace => {
    const centerIndex = (box.start[axis] + box.end[axis] - 1) / 2;
    return { axis, bound: index < centerIndex ? "start" : "end" };
  });
  return nearerFaces.filter((face) => {
    const voxelsPerPt = Math.hypot(rightStep[face.axis], downStep[face.axis]) * viewport.mmPerPt;
    return Math.abs(computeInsideDistance(box, face, voxelIndex)) < GRAB_DISTANCE_PT * voxelsPerPt;
  });
}

/** Drags an edge or a corner of the crop box on a slice. Returns null when neither is near. */
export function startCropDrag(session: StudySession, start: PanePointer): PointerDrag | null {
  const { study, store } = session;
  const startRanges = store.getState().view.surface.cropRanges;
  const startBox = getCropBox(study, startRanges);
  const faces = findGrabbedFaces(study, startBox, start);
  if (faces.length === 0) return null;
  return {
    onMove: ({ pointMm }) => {
      const offset = convertVectorToVoxel(study, subtractVectors(pointMm, start.pointMm));
      const cropRanges = faces.reduce(
        (ranges, face) =>
          moveCropFace(study, ranges, face, startBox[face.bound][face.axis] + offset[face.axis]),
        startRanges,
      );
      adjustSurface(session, { cropRanges });
    },
    onEnd: () => finishAdjustment(session),
    onCancel: () => {
      updateSurface(session, { cropRanges: startRanges });
      finishAdjustment(session);
    },
  };
}
