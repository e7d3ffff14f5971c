import { createOrthogonalPlane, getPlaneNormal } from "@/core/geometry/slice-plane";
import { computeGridExtentMm, getGridCenterMm } from "@/core/geometry/voxel-grid";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { getPresetWindow } from "@/core/volume/window-presets";
import type { ViewSpec } from "./view-spec";

const SIZE_PT = 64;
/** About the height of both jaws, so that a large field still shows the teeth clearly. */
const MAX_FIELD_MM = 100;

/** A square frontal maximum-intensity projection, which shows the dentition at a glance. */
export function createThumbnailSpec({ study, levels }: GpuVolume): ViewSpec {
  const plane = createOrthogonalPlane("coronal", getGridCenterMm(study));
  const fieldMm = Math.min(
    computeGridExtentMm(study, plane.rightAxis),
    computeGridExtentMm(study, plane.downAxis),
    MAX_FIELD_MM,
  );
  const window = getPresetWindow(levels, "teeth");
  return {
    kind: "slice",
    viewport: { plane, size: { widthPt: SIZE_PT, heightPt: SIZE_PT }, mmPerPt: fieldMm / SIZE_PT },
    window: { ...window, center: window.center + 0.1 * window.width },
    slab: { thicknessMm: computeGridExtentMm(study, getPlaneNormal(plane)), mode: "maximum" },
  };
}
