import { clampValue } from "@/core/geometry/scalar";
import { getGridCenterMm, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { MAX_ZOOM, MIN_ZOOM } from "@/core/scene/pane-transform";
import type { ArchView } from "@/core/study/records/arch-view";
import type { PlaneAxes, ViewState } from "@/core/study/records/view-state";
import { areOffsetsInRange, areOrthonormal, isArchValid, isNearGrid } from "./state-limits";

/** Four times the range of 16-bit values. */
const MAX_INTENSITY = 2 ** 18;
const MIN_WINDOW_WIDTH = 0.01;
const MAX_AZIMUTH_DEG = 360;

function areAxesValid({ rightAxis, downAxis }: PlaneAxes): boolean {
  return areOrthonormal(rightAxis, downAxis);
}

function filterValues<Value>(
  valueByPaneId: Readonly<Record<string, Value | undefined>>,
  isValid: (value: Value) => boolean,
): Record<string, Value | undefined> {
  return Object.fromEntries(
    Object.entries(valueByPaneId).filter(([, value]) => value && isValid(value)),
  );
}

function repairArchView(grid: VoxelGrid, view: ArchView): ArchView {
  const { proposals, arcPosMm, pinnedSection, axialOffsetMm } = view;
  const isSectionValid =
    pinnedSection !== null &&
    isNearGrid(grid, pinnedSection.plane.originMm) &&
    areAxesValid(pinnedSection.plane) &&
    areOffsetsInRange([pinnedSection.location.arcPosMm]);
  return {
    ...view,
    proposals: proposals?.every((arch) => isArchValid(grid, arch)) ? proposals : null,
    arcPosMm: areOffsetsInRange([arcPosMm]) ? arcPosMm : 0,
    pinnedSection: isSectionValid ? pinnedSection : null,
    axialOffsetMm: areOffsetsInRange([axialOffsetMm]) ? axialOffsetMm : 0,
  };
}

/**
 * Resets each value of a restored view that could blank or hang a pane. A manifest has no hash, and
 * a damaged view is no reason to refuse the work that was saved with it.
 */
export function repairView(grid: VoxelGrid, view: ViewState): ViewState {
  const { crosshairMm, obliqueAxes, window, surface, endo } = view;
  const clampIntensity = (intensity: number): number =>
    clampValue(intensity, -MAX_INTENSITY, MAX_INTENSITY);
  return {
    ...view,
    crosshairMm: isNearGrid(grid, crosshairMm) ? crosshairMm : getGridCenterMm(grid),
    obliqueAxes: obliqueAxes && Object.values(obliqueAxes).every(areAxesValid) ? obliqueAxes : null,
    paneTransforms: filterValues(
      view.paneTransforms,
      ({ zoom, panMm }) => zoom >= MIN_ZOOM && zoom <= MAX_ZOOM && areOffsetsInRange(panMm),
    ),
    cameras: filterValues(
      view.cameras,
      ({ azimuthDeg }) => Math.abs(azimuthDeg) <= MAX_AZIMUTH_DEG,
    ),
    window: {
      ...window,
      center: clampIntensity(window.center),
      width: clampValue(window.width, MIN_WINDOW_WIDTH, MAX_INTENSITY),
    },
    surface: {
      ...surface,
      intensity: surface.intensity === null ? null : clampIntensity(surface.intensity),
    },
    arch: repairArchView(grid, view.arch),
    endo: {
      ...endo,
      focusOffsetMm: areOffsetsInRange(endo.focusOffsetMm) ? endo.focusOffsetMm : [0, 0, 0],
    },
  };
}
