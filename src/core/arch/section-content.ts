import { clipLineToGrid } from "@/core/geometry/clip-line";
import { clampValue } from "@/core/geometry/scalar";
import type { SlicePlane } from "@/core/geometry/slice-plane";
import { translatePoint, type Vec2 } from "@/core/geometry/vector";
import type { ViewSize } from "@/core/geometry/viewport";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import type { Scene } from "@/core/scene/scene";
import { buildSliceContent, type SliceContent } from "@/core/scene/slice-content";
import type { Section } from "@/core/study/records/arch-view";
import { formatSectionLocation, formatSectionTitle, getSectionEdgeLabels } from "./section-text";

/** The sections of a series share it, so they zoom and pan together. */
export const SECTION_PANE_ID = "section";

/** The least height in view, over the section's width. */
const MIN_ASPECT_RATIO = 1.15;
const MIN_FULL_TITLE_WIDTH_PT = 280;

/** Slides the plane's origin up or down, so that a view `heightMm` tall is filled by the study. */
function fitToStudy(study: VoxelGrid, plane: SlicePlane, heightMm: number): SlicePlane {
  const [topMm, bottomMm] = clipLineToGrid(study, plane.originMm, plane.downAxis);
  const marginMm = Math.min(heightMm, bottomMm - topMm) / 2;
  const shiftMm = clampValue(0, topMm + marginMm, bottomMm - marginMm);
  return { ...plane, originMm: translatePoint(plane.originMm, plane.downAxis, shiftMm) };
}

export function buildSectionContent(scene: Scene, section: Section, size: ViewSize): SliceContent {
  const { plane, slab, location } = section;
  const widthMm = scene.view.arch.sectionWidthMm;
  const fieldMm: Vec2 = [
    widthMm,
    widthMm * Math.max(MIN_ASPECT_RATIO, size.heightPt / size.widthPt),
  ];
  const slice = {
    paneId: SECTION_PANE_ID,
    plane: fitToStudy(scene.study, plane, fieldMm[1]),
    fieldMm,
    slab,
    title:
      size.widthPt < MIN_FULL_TITLE_WIDTH_PT
        ? formatSectionTitle(location)
        : formatSectionLocation(location),
    color: OVERLAY_COLORS.arch,
    source: { plane: "cross", section: location },
    edgeLabels: getSectionEdgeLabels(section),
  } as const;
  return buildSliceContent(scene, slice, size);
}
