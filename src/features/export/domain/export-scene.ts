import type { Scene } from "@/core/scene/scene";
import type { TissueLevels } from "@/core/volume/tissue-levels";
import { OVERLAY_NAMES, type ExportOptions } from "./export-options";
import type { TextMeasurer } from "./text-layout";

export interface ExportScene extends Scene {
  readonly levels: TissueLevels;
}

/** Everything from which the pages of an export derive. */
export interface LayoutContext {
  readonly scene: ExportScene;
  readonly options: ExportOptions;
  readonly measureText: TextMeasurer;
}

/** Returns `scene` with the chosen overlays, and without selection handles or a half-made annotation. */
export function createExportScene(
  scene: Scene,
  levels: TissueLevels,
  options: ExportOptions,
): ExportScene {
  const overlays = { ...scene.view.overlays };
  for (const name of OVERLAY_NAMES) overlays[name] = options.overlays.includes(name);
  return {
    ...scene,
    levels,
    view: { ...scene.view, overlays, areOverlaysHidden: false },
    selectedAnnotationId: null,
    draftAnnotation: null,
  };
}
