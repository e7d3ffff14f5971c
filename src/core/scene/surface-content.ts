/** The 3D view of General Surface. */
import type { Vec3 } from "@/core/geometry/vector";
import type { Viewport, ViewSize } from "@/core/geometry/viewport";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import type { ThresholdRegion, VolumeViewSpec, VoxelBox } from "@/core/rendering/view-spec";
import type { SurfaceView } from "@/core/study/records/surface-view";
import {
  getPresetThreshold,
  type ThresholdPreset,
  type TissueLevels,
} from "@/core/volume/tissue-levels";
import { createCameraViewport } from "./camera";
import type { Scene, ViewContent } from "./scene";
import { createOrbitContent, getStudyFraming } from "./volume-content";

export const SURFACE_PANE_ID = "surface";

export function getSuggestedThreshold(levels: TissueLevels, preset: ThresholdPreset): number {
  return Math.ceil(getPresetThreshold(levels, preset));
}

export function getCropBox({ dims }: VoxelGrid, cropRanges: SurfaceView["cropRanges"]): VoxelBox {
  const getCorner = (bound: keyof VoxelBox): Vec3 => {
    const [x, y, z] = dims.map((size, axis) => Math.round(size * cropRanges[axis][bound]));
    return [x, y, z];
  };
  return { start: getCorner("start"), end: getCorner("end") };
}

export function getSurfaceRegion({ study, view }: Scene, levels: TissueLevels): ThresholdRegion {
  return {
    intensity: view.surface.intensity ?? getSuggestedThreshold(levels, "bone"),
    cropBox: getCropBox(study, view.surface.cropRanges),
  };
}

export function createSurfaceViewport({ study, view }: Scene, size: ViewSize): Viewport {
  return createCameraViewport(view, getStudyFraming(study, SURFACE_PANE_ID), size);
}

/** Ray-marches the threshold, which follows the slider with no meshing. */
export function buildSurfaceContent(
  scene: Scene,
  levels: TissueLevels,
  size: ViewSize,
): ViewContent<VolumeViewSpec> {
  return createOrbitContent(scene, {
    kind: "volume",
    viewport: createSurfaceViewport(scene, size),
    preset: "bone",
    region: getSurfaceRegion(scene, levels),
  });
}
