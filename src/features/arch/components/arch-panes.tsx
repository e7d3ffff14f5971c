import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { changeArchView, findArch } from "@/core/arch/arch-view";
import { ARCH_AXIAL_PANE_ID } from "@/core/arch/axial-content";
import {
  buildPanoramaContent,
  PANORAMA_PANE_ID,
  type PanoramaContent,
} from "@/core/arch/panorama-content";
import { fitPanorama } from "@/core/arch/panorama-framing";
import { getCurrentSection } from "@/core/arch/section";
import { getSectionSlice, SECTION_PANE_ID } from "@/core/arch/section-content";
import type { ViewSize } from "@/core/geometry/viewport";
import type { Scene } from "@/core/scene/scene";
import {
  buildSliceContent,
  type SliceContent,
  type SliceDefinition,
} from "@/core/scene/slice-content";
import type { Arch } from "@/core/study/records/arch";
import { useColors } from "@/theme/color-scheme";
import { TYPOGRAPHY } from "@/theme/tokens";
import { useMeasureTool } from "@/workspace/measure/use-measure-tool";
import { Pane } from "@/workspace/panes/pane";
import { getMaxHeaderFontScale } from "@/workspace/panes/pane-header";
import { SlicePane } from "@/workspace/panes/slice-pane";
import { useSession } from "@/workspace/session/session-context";
import { fitSectionTitle } from "../domain/arch-text";
import { getEditableAxialSlice } from "../domain/axial-slice";
import { buildNerveHandles } from "../domain/handle-shapes";
import { listSectionPoints } from "../domain/nerve-edits";
import { useArchView, useIsSeriesShown } from "../hooks/use-arch";
import { usePanoramaTool, useSectionTool } from "../hooks/use-arch-tools";
import { getArchStore } from "../store/arch-store";
import { startAxialDrag } from "../store/axial-tool";
import { OptionsButton } from "./options-button";

/** The padding around a pane's title, and its maximize button. */
const TITLE_MARGINS_PT = 54;

export function PanoramaPane({ arch }: { readonly arch: Arch }): ReactElement {
  const isSeriesShown = useIsSeriesShown();
  const tool = usePanoramaTool(arch);
  const buildContent = (scene: Scene, size: ViewSize): PanoramaContent => {
    // During a drag the scene's arch is newer than `arch`.
    const currentArch = findArch(scene) ?? arch;
    const view = changeArchView(scene.view, { isSeriesShown });
    const framing = fitPanorama(scene, currentArch, size);
    return buildPanoramaContent({ ...scene, view }, currentArch, size, framing);
  };
  return (
    <Pane paneId={PANORAMA_PANE_ID} buildContent={buildContent} tool={tool}>
      <OptionsButton panel="panorama" />
    </Pane>
  );
}

export function AxialPane(): ReactElement {
  const session = useSession();
  const isMeasuring = useArchView("mode") === "measure";
  const measureTool = useMeasureTool();
  return (
    <SlicePane
      paneId={ARCH_AXIAL_PANE_ID}
      getSlice={(scene) => getEditableAxialSlice(scene, getArchStore(session).getState())}
      tool={isMeasuring ? measureTool : (pointer) => startAxialDrag(session, pointer)}
    >
      <OptionsButton panel="axial" />
    </SlicePane>
  );
}

export function SectionPane({ seriesOffset }: { readonly seriesOffset: number }): ReactElement {
  const colors = useColors();
  const isSeriesShown = useIsSeriesShown();
  const tool = useSectionTool();
  const { fontScale } = useWindowDimensions();
  const isCurrent = seriesOffset === 0;

  const buildContent = (scene: Scene, size: ViewSize): SliceContent => {
    const { document, view } = scene;
    const arch = findArch(scene);
    const section = arch
      ? getCurrentSection(view.arch, arch, seriesOffset)
      : view.arch.pinnedSection;
    if (!section) throw new Error("SectionPane needs an arch or view.arch.pinnedSection");
    const slice = getSectionSlice(scene, section, size);
    const points = view.arch.mode === "nerve" ? listSectionPoints(document, section.plane) : [];
    const isNeighbor = !isCurrent && view.maximizedPaneId === null;
    const titleSizePt =
      TYPOGRAPHY.smallLabel.fontSize * Math.min(fontScale, getMaxHeaderFontScale(size.widthPt));
    const paneSlice: SliceDefinition = {
      ...slice,
      title: fitSectionTitle(section.location, (size.widthPt - TITLE_MARGINS_PT) / titleSizePt),
      color: isNeighbor ? colors.textSecondary : slice.color,
      isScaleBarHidden: isNeighbor,
      buildShapes: (viewport) => buildNerveHandles(points, viewport),
    };
    return buildSliceContent(scene, paneSlice, size);
  };

  return (
    <Pane
      paneId={SECTION_PANE_ID}
      buildContent={buildContent}
      tool={tool}
      isActive={isCurrent && isSeriesShown}
    >
      {isCurrent && <OptionsButton panel="section" />}
    </Pane>
  );
}
