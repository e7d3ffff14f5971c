import { clipLineToGrid } from "@/core/geometry/clip-line";
import { clampValue } from "@/core/geometry/scalar";
import type { SlicePlane } from "@/core/geometry/slice-plane";
import { translatePoint, type Vec2 } from "@/core/geometry/vector";
import type { ViewSize } from "@/core/geometry/viewport";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import type { Scene } from "@/core/scene/scene";
import {
  buildSliceContent,
  type SliceContent,
  type SliceDefinition,
} from "@/core/scene/slice-content";
import type { Section } from "@/core/study/records/arch-view";
import { formatSectionLocation, formatSectionTitle, getSectionEdgeLabels } from "./section-text";

/** The sections of a series share it, so they zoom and pan together. */
export const SECTION_PANE_ID = "section";

/** The least height in view, over the section's width. */
const MIN_ASPECT_RATIO = 1.15;
const MIN_FULL_TITLE_WIDTH_PT = 280;
/** A view this tall shows a jaw from its crowns to its base. A shorter one gives up the crowns. */
const WHOLE_JAW_HEIGHT_MM = 62;
const MAX_APICAL_SHIFT_MM = 6;

/** Slides the plane's origin up or down, so that a view `heightMm` tall is filled by the study. */
function fitToStudy(study: VoxelGrid, { plane, location }: Section, heightMm: number): SlicePlane {
  const [topMm, bottomMm] = clipLineToGrid(study, plane.originMm, plane.downAxis);
  const marginMm = Math.min(heightMm, bottomMm - topMm) / 2;
  const apicalMm = clampValue((WHOLE_JAW_HEIGHT_MM - heightMm) / 2, 0, MAX_APICAL_SHIFT_MM);
  const downMm = location.jaw === "lower" ? apicalMm : -apicalMm;
  const shiftMm = clampValue(downMm, topMm + marginMm, bottomMm - marginMm);
  return { ...plane, originMm: translatePoint(plane.originMm, plane.downAxis, shiftMm) };
}

export function getSectionSlice(scene: Scene, section: Section, size: ViewSize): SliceDefinition {
  const { slab, location } = section;
  const widthMm = scene.view.arch.sectionWidthMm;
  const fieldMm: Vec2 = [
    widthMm,
    widthMm * Math.max(MIN_ASPECT_RATIO, size.heightPt / size.widthPt),
  ];
  return {
    paneId: SECTION_PANE_ID,
    plane: fitToStudy(scene.study, section, fieldMm[1]),
    fieldMm,
    slab,
    title:
      size.widthPt < MIN_FULL_TITLE_WIDTH_PT
        ? formatSectionTitle(location)
        : formatSectionLocation(location),
    color: OVERLAY_COLORS.arch,
    source: { plane: "cross", section: location },
    edgeLabels: getSectionEdgeLabels(section),
  };
}

export function buildSectionContent(scene: Scene, section: Section, size: ViewSize): SliceContent {
  return buildSliceContent(scene, getSectionSlice(scene, section, size), size);
}
