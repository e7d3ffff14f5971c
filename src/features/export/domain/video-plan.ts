import { changeArchView } from "@/core/arch/arch-view";
import { createSection, getSectionRangeMm } from "@/core/arch/section";
import { formatSectionPosition } from "@/core/arch/section-text";
import { TOOTH_PANE_IDS } from "@/core/endo/tooth-content";
import type { OrthogonalPlaneKind } from "@/core/geometry/slice-plane";
import type { Vec2 } from "@/core/geometry/vector";
import { computeCameraAngles, setCameraAngles } from "@/core/scene/camera";
import { moveToSlice } from "@/core/scene/crosshair";
import { getSliceStack } from "@/core/scene/orthogonal-slice";
import { SEGMENT_SURFACES_PANE_ID } from "@/core/scene/segments-content";
import { SURFACE_PANE_ID } from "@/core/scene/surface-content";
import type { Section } from "@/core/study/records/arch-view";
import { createPanoramaFigure, createSectionFigure, getExportedArch } from "./arch-figures";
import type { ExportOptions, OrbitViewName, VideoViewName } from "./export-options";
import type { ExportScene } from "./export-scene";
import type { FigureRow } from "./figure-rows";
import { createOrbitFigure, createSliceFigure, getExportedTooth, showTooth } from "./view-figures";

export const FRAMES_PER_SECOND = 30;

const ORBIT_PANE_IDS: Readonly<Record<OrbitViewName, string>> = {
  volume: "volume",
  segments: SEGMENT_SURFACES_PANE_ID,
  tooth: TOOTH_PANE_IDS.surface,
  surface: SURFACE_PANE_ID,
};

/** The distinct images of a video: its slices, its sections or its camera angles. */
interface Animation {
  readonly stepCount: number;
  describeStep(stepIndex: number): string;
  listRows(stepIndex: number): FigureRow[];
}

export interface VideoPlan extends Animation {
  readonly frameCount: number;
  /** The steps of the first and the last frame. */
  readonly stepRange: Vec2;
  getStepIndex(frameIndex: number): number;
}

export function isOrbitView(viewName: VideoViewName): viewName is OrbitViewName {
  return viewName in ORBIT_PANE_IDS;
}

function createSliceSweep(scene: ExportScene, kind: OrthogonalPlaneKind): Animation {
  return {
    stepCount: getSliceStack(scene, kind).sliceCount,
    describeStep: (stepIndex) => `Slice ${stepIndex + 1}`,
    listRows(stepIndex) {
      const view = moveToSlice(scene, kind, stepIndex);
      return [{ figures: [createSliceFigure({ ...scene, view }, kind)], aspectRatio: 1 }];
    },
  };
}

/** Each section is under the panorama, whose crosshair line follows it. */
function createSectionSweep(scene: ExportScene): Animation {
  const arch = getExportedArch(scene);
  const { intervalMm } = scene.view.arch;
  const [firstMm, lastMm] = getSectionRangeMm(arch, intervalMm);
  const getSection = (stepIndex: number): Section =>
    createSection(scene.view.arch, arch, firstMm + stepIndex * intervalMm);
  return {
    stepCount: Math.round((lastMm - firstMm) / intervalMm) + 1,
    describeStep: (stepIndex) => formatSectionPosition(getSection(stepIndex).location),
    listRows(stepIndex) {
      const section = getSection(stepIndex);
      const view = changeArchView(scene.view, {
        arcPosMm: section.location.arcPosMm,
        pinnedSection: null,
      });
      return [
        { figures: [createPanoramaFigure({ ...scene, view })], aspectRatio: 2.7 },
        { figures: [createSectionFigure(scene, section)], aspectRatio: 1.7 },
      ];
    },
  };
}

/** One turn from the view's current angle, whose last step leads back into the first. */
function createSpin(baseScene: ExportScene, viewName: OrbitViewName, stepCount: number): Animation {
  const scene =
    viewName === "tooth" ? showTooth(baseScene, getExportedTooth(baseScene)) : baseScene;
  const { viewport } = createOrbitFigure(scene, viewName)({ widthPt: 1, heightPt: 1 }).spec;
  const startAngles = computeCameraAngles(viewport.plane);
  const getTurnDeg = (stepIndex: number): number => (360 * stepIndex) / stepCount;
  return {
    stepCount,
    describeStep: (stepIndex) => `${Math.round(getTurnDeg(stepIndex))}°`,
    listRows(stepIndex) {
      const azimuthDeg = startAngles.azimuthDeg + getTurnDeg(stepIndex);
      const view = setCameraAngles(scene.view, ORBIT_PANE_IDS[viewName], {
        ...startAngles,
        azimuthDeg,
      });
      return [{ figures: [createOrbitFigure({ ...scene, view }, viewName)], aspectRatio: 1 }];
    },
  };
}

function createAnimation(
  scene: ExportScene,
  viewName: VideoViewName,
  frameCount: number,
): Animation {
  if (isOrbitView(viewName)) return createSpin(scene, viewName, frameCount);
  return viewName === "sections" ? createSectionSweep(scene) : createSliceSweep(scene, viewName);
}

export function planVideo(
  scene: ExportScene,
  { videoView, sweepRange, durationSeconds }: ExportOptions,
): VideoPlan {
  const frameCount = Math.round(durationSeconds * FRAMES_PER_SECOND);
  const animation = createAnimation(scene, videoView, frameCount);
  const [firstStep, lastStep] = sweepRange ?? [0, animation.stepCount - 1];
  const rangeStepCount = Math.abs(lastStep - firstStep) + 1;
  return {
    ...animation,
    frameCount,
    stepRange: [firstStep, lastStep],
    getStepIndex(frameIndex) {
      const offset = Math.min(
        Math.floor((rangeStepCount * frameIndex) / (frameCount - 1)),
        rangeStepCount - 1,
      );
      return firstStep + Math.sign(lastStep - firstStep) * offset;
    },
  };
}
