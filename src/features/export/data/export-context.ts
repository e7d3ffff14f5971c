import { updateRoiStatistics } from "@/core/measurement/roi-statistics";
import type { Renderer } from "@/core/rendering/renderer";
import type { Scene } from "@/core/scene/scene";
import type { Services } from "@/core/services";
import type { ExportOptions } from "../domain/export-options";
import { createExportScene, type LayoutContext } from "../domain/export-scene";
import { measureTextWidthPt } from "./drawing/draw-text";
import { loadFontLibrary } from "./drawing/fonts";
import type { DrawingContext } from "./drawing/rasterize-page";

export interface ExportRequest {
  readonly renderer: Renderer;
  readonly scene: Scene;
  readonly options: ExportOptions;
}

export interface ExportContext extends LayoutContext, DrawingContext {
  readonly services: Services;
}

/** Loads the fonts, and completes the statistics of any region that was drawn a moment ago. */
export async function createExportContext(
  services: Services,
  { renderer, scene, options }: ExportRequest,
  signal?: AbortSignal,
): Promise<ExportContext> {
  const { volume } = renderer;
  const fonts = await loadFontLibrary(services);
  const roiStatistics = await updateRoiStatistics(
    volume,
    scene.document.annotations,
    scene.roiStatistics,
    { signal },
  );
  return {
    services,
    renderer,
    fonts,
    options,
    scene: createExportScene({ ...scene, roiStatistics }, volume.levels, options),
    measureText: (text, style) => measureTextWidthPt(fonts, text, style),
  };
}
