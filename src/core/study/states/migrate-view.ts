import { PANORAMA_PANE_ID } from "@/core/arch/panorama-content";
import { resetPanes } from "@/core/scene/pane-transform";
import type { ViewState } from "@/core/study/records/view-state";
import type { StateManifest } from "./state-files";

/** In Nerve, 1.0.0 stored the panorama's zoom and pan relative to the whole arch, not to one canal. */
export function migrateView({ appVersion, view }: StateManifest): ViewState {
  const hasWholeArchFraming = appVersion === "1.0.0" && view.arch.mode === "nerve";
  return hasWholeArchFraming ? resetPanes(view, [PANORAMA_PANE_ID]) : view;
}
