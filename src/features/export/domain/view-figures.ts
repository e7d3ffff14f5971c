/** The figures of the slices, the segments, the teeth and the 3D views. */
import { describeTooth } from "@/core/endo/endo-text";
import { buildToothSurface, getToothSlice } from "@/core/endo/tooth-content";
import { findOpenTooth, listToothSegments } from "@/core/endo/tooth-records";
import { openTooth } from "@/core/endo/tooth-view";
import type { OrthogonalPlaneKind } from "@/core/geometry/slice-plane";
import { getOrthogonalSlice, getSliceIndex, getSliceStack } from "@/core/scene/orthogonal-slice";
import type { Scene } from "@/core/scene/scene";
import {
  buildSegmentSurfaces,
  getSegmentsSlice,
  listAnatomySegments,
} from "@/core/scene/segments-content";
import { buildSliceContent } from "@/core/scene/slice-content";
import { buildSurfaceContent } from "@/core/scene/surface-content";
import { buildVolumeContent } from "@/core/scene/volume-content";
import type { EndoTooth } from "@/core/study/records/endo";
import type { Segment } from "@/core/study/records/segment";
import type { OrbitViewName } from "./export-options";
import type { ExportScene } from "./export-scene";
import { labelFigure } from "./figure-labels";
import type { Figure } from "./page";

const TOOTH_PLANE_KINDS = ["sagittal", "coronal", "axial"] as const;

function getReviewBadges(segments: readonly Segment[]): string[] {
  const isReviewed = segments.every(({ isVisible, status }) => !isVisible || status === "accepted");
  return isReviewed ? [] : ["Not yet accepted"];
}

export function createSliceFigure(scene: Scene, kind: OrthogonalPlaneKind): Figure {
  const slice = getOrthogonalSlice(scene, kind);
  const title = `${slice.title} ${getSliceIndex(scene, kind) + 1} / ${getSliceStack(scene, kind).sliceCount}`;
  return labelFigure(scene, (size) => buildSliceContent(scene, slice, size), { title });
}

export function createSegmentsSliceFigure(scene: Scene): Figure {
  const badges = getReviewBadges(listAnatomySegments(scene.document));
  return labelFigure(scene, (size) => buildSliceContent(scene, getSegmentsSlice(scene), size), {
    badges,
  });
}

/** Returns the open tooth, or else the first. The document must have one. */
export function getExportedTooth(scene: Scene): EndoTooth {
  return findOpenTooth(scene) ?? scene.document.teeth[0];
}

/** Keeps the views of the open tooth as they are, and gives any other tooth its default views. */
export function showTooth(scene: ExportScene, tooth: EndoTooth): ExportScene {
  return tooth === findOpenTooth(scene)
    ? scene
    : { ...scene, view: openTooth(scene.view, tooth.id) };
}

function labelToothFigure(scene: Scene, tooth: EndoTooth, buildContent: Figure): Figure {
  const badges = getReviewBadges(listToothSegments(scene.document, tooth));
  return labelFigure(scene, buildContent, { subtitle: describeTooth(tooth), badges });
}

/** Returns the three planes of `tooth`, and its 3D view when it has segments, without labels. */
export function listToothViews(baseScene: ExportScene, tooth: EndoTooth): Figure[] {
  const scene = showTooth(baseScene, tooth);
  const planes = TOOTH_PLANE_KINDS.map(
    (kind): Figure =>
      (size) =>
        buildSliceContent(scene, getToothSlice(scene, tooth, kind), size),
  );
  const hasSegments = listToothSegments(scene.document, tooth).length > 0;
  return hasSegments ? [...planes, (size) => buildToothSurface(scene, tooth, size)] : planes;
}

export function listToothFigures(scene: ExportScene): Figure[] {
  const tooth = getExportedTooth(scene);
  return listToothViews(scene, tooth).map((view) => labelToothFigure(scene, tooth, view));
}

export function createOrbitFigure(scene: ExportScene, viewName: OrbitViewName): Figure {
  switch (viewName) {
    case "volume":
      return labelFigure(scene, (size) => buildVolumeContent(scene, size));
    case "surface":
      return labelFigure(scene, (size) => buildSurfaceContent(scene, scene.levels, size), {
        title: "Surface",
      });
    case "segments": {
      const badges = getReviewBadges(listAnatomySegments(scene.document));
      return labelFigure(scene, (size) => buildSegmentSurfaces(scene, size), {
        title: "Segments",
        badges,
      });
    }
    case "tooth": {
      const tooth = getExportedTooth(scene);
      return labelToothFigure(scene, tooth, (size) => buildToothSurface(scene, tooth, size));
    }
  }
}
