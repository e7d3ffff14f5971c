import type { LayoutContext } from "./export-scene";
import type { Figure, Page } from "./page";
import { layOutReport } from "./report/report-layout";
import { layOutSheet, layOutSquareSheet } from "./sheet-layout";
import { planVideo } from "./video-plan";
import { createOrbitFigure, createSliceFigure, getExportedTooth, showTooth } from "./view-figures";

const PREVIEW_FRAME_COUNT = 9;

function layOutVideoFrames(context: LayoutContext): Page[] {
  const plan = planVideo(context.scene, context.options);
  return Array.from({ length: PREVIEW_FRAME_COUNT }, (_, index) => {
    const frameIndex = Math.round((index * (plan.frameCount - 1)) / (PREVIEW_FRAME_COUNT - 1));
    return layOutSquareSheet(context, plan.listRows(plan.getStepIndex(frameIndex)));
  });
}

function createEnhancedSliceFigure({ scene }: LayoutContext): Figure {
  const view = {
    ...scene.view,
    obliqueAxes: null,
    slab: { ...scene.view.slab, thicknessMm: 0 },
    areOverlaysHidden: true,
  };
  return createSliceFigure({ ...scene, view, isShowingOriginal: false }, "axial");
}

function createStlFigure({ scene: baseScene, options: { stlView } }: LayoutContext): Figure {
  const scene = stlView === "tooth" ? showTooth(baseScene, getExportedTooth(baseScene)) : baseScene;
  return createOrbitFigure({ ...scene, view: { ...scene.view, areOverlaysHidden: true } }, stlView);
}

/** A sweep starts and ends outside the anatomy, so a video's preview opens on its middle frame. */
export function getInitialPageIndex({ type }: LayoutContext["options"]): number {
  return type === "mp4" ? Math.floor(PREVIEW_FRAME_COUNT / 2) : 0;
}

/** Returns an export's own pages or frames. A series and a mesh have none, and get one view of their content. */
export async function layOutPreviewPages(
  context: LayoutContext,
  signal?: AbortSignal,
): Promise<Page[]> {
  const layOutFigure = (figure: Figure): Page[] => [
    layOutSquareSheet(context, [{ figures: [figure], aspectRatio: 1 }]),
  ];
  switch (context.options.type) {
    case "png":
    case "dicomSC":
      return [layOutSheet(context)];
    case "pdf":
      return layOutReport(context, signal);
    case "mp4":
      return layOutVideoFrames(context);
    case "dicomEnhanced":
      return layOutFigure(createEnhancedSliceFigure(context));
    case "stl":
      return layOutFigure(createStlFigure(context));
  }
}
