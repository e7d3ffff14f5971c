import { findArch } from "@/core/arch/arch-view";
import type { Vec2 } from "@/core/geometry/vector";
import type { RootStackParamList, StudyScreenName } from "@/core/routes";
import { isOverlayVisible, type Scene } from "@/core/scene/scene";
import { listAnatomySegments } from "@/core/scene/segments-content";
import type { Settings } from "@/core/settings/settings-store";
import type { ExportJob } from "@/core/study/records/export-job";
import type { OverlayName } from "@/core/study/records/view-state";

export const VIEW_LABELS = {
  axial: "Axial",
  coronal: "Coronal",
  sagittal: "Sagittal",
  volume: "3D",
  panorama: "Panorama",
  sections: "Sections",
  segments: "Segments",
  tooth: "Tooth",
  surface: "Surface",
} as const;

export const OVERLAY_LABELS: Readonly<Record<OverlayName, string>> = {
  measurements: "Measurements",
  crosshair: "Crosshair",
  segments: "Segments",
  traces: "Traces",
  guides: "Guides",
  scaleAndOrientation: "Scale and orientation",
};

export type ExportType = Exclude<ExportJob["type"], "state">;
export type ViewName = keyof typeof VIEW_LABELS;
export type VideoViewName = Exclude<ViewName, "panorama">;
export type OrbitViewName = "volume" | "segments" | "tooth" | "surface";
export type StlViewName = Exclude<OrbitViewName, "volume">;
export type PaperSize = Settings["paperSize"];

export const VIEW_NAMES = Object.keys(VIEW_LABELS) as readonly ViewName[];
export const OVERLAY_NAMES = Object.keys(OVERLAY_LABELS) as readonly OverlayName[];
export const VIDEO_VIEW_NAMES = VIEW_NAMES.filter((name) => name !== "panorama");
export const STL_VIEW_NAMES: readonly StlViewName[] = ["segments", "tooth", "surface"];

/** Every choice on the Export screen. A type ignores the choices of the others. */
export interface ExportOptions {
  readonly type: ExportType;
  readonly views: readonly ViewName[];
  readonly overlays: readonly OverlayName[];
  readonly videoView: VideoViewName;
  /** The first and the last step of a sweep, in either order. Null is the whole sweep. */
  readonly sweepRange: Vec2 | null;
  readonly durationSeconds: number;
  readonly paperSize: PaperSize;
  /** A report's series of sections, which is centered on the current section. */
  readonly sectionCount: number;
  readonly sectionIntervalMm: number;
  readonly comments: string;
  readonly includesPatientDetails: boolean;
  readonly stlView: StlViewName;
}

const SCREEN_VIEWS: Readonly<Record<StudyScreenName, readonly ViewName[]>> = {
  Slices: ["axial", "coronal", "sagittal", "volume"],
  Arch: ["panorama", "sections"],
  Segments: ["segments"],
  Endo: ["tooth"],
  Surface: ["surface"],
};

export function isViewAvailable(scene: Scene, viewName: ViewName): boolean {
  switch (viewName) {
    case "panorama":
    case "sections":
      return findArch(scene) !== undefined;
    case "segments":
      return listAnatomySegments(scene.document).length > 0;
    case "tooth":
      return scene.document.teeth.length > 0;
    default:
      return true;
  }
}

function listScreenViews(scene: Scene, screenName: StudyScreenName): readonly ViewName[] {
  const views = SCREEN_VIEWS[screenName].filter((name) => isViewAvailable(scene, name));
  const maximizedView = views.find((name) => name === scene.view.maximizedPaneId);
  if (maximizedView) return [maximizedView];
  return views.length > 0 ? views : SCREEN_VIEWS.Slices;
}

function hasFindings({ document }: Scene): boolean {
  const { annotations, nerveTraces, canalTraces, reportComments } = document;
  return [annotations, nerveTraces, canalTraces, reportComments].some(({ length }) => length > 0);
}

/** Starts with what `sourceScreen` shows, as a report once there are findings to list. */
export function createDefaultOptions(
  scene: Scene,
  { sourceScreen, isEnhancedDicom }: RootStackParamList["Export"],
): ExportOptions {
  const views = listScreenViews(scene, sourceScreen);
  const defaultType = hasFindings(scene) ? "pdf" : "png";
  return {
    type: isEnhancedDicom ? "dicomEnhanced" : defaultType,
    views,
    overlays: OVERLAY_NAMES.filter((name) => isOverlayVisible(scene.view, name)),
    videoView:
      [scene.view.activePane, ...VIDEO_VIEW_NAMES].find((name) => views.includes(name)) ??
      "sections",
    sweepRange: null,
    durationSeconds: 10,
    paperSize: "A4",
    sectionCount: 10,
    sectionIntervalMm: scene.view.arch.intervalMm,
    comments: scene.document.reportComments,
    includesPatientDetails: false,
    stlView: STL_VIEW_NAMES.find((name) => views.includes(name)) ?? "surface",
  };
}
