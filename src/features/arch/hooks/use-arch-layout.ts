import { useWindowLayout } from "@/theme/window-layout";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { useStudyStore } from "@/workspace/session/session-context";
import { useArch, useArchView, useIsSeriesShown } from "./use-arch";

export const SECTION_CELL_OFFSETS = {
  "section-2": -2,
  "section-1": -1,
  section: 0,
  "section+1": 1,
  "section+2": 2,
} as const;

export type ArchCellId = "panorama" | "archAxial" | keyof typeof SECTION_CELL_OFFSETS;

export interface ArchLayout {
  readonly rows: readonly (readonly ArchCellId[])[];
  readonly rowFlexes?: readonly number[];
  /** The pane at the top of the side panel. */
  readonly panelCellId?: ArchCellId;
  /** Otherwise the arch's status is among the controls. */
  readonly isStatusUnderAxial?: boolean;
}

const SERIES_ROWS = [
  ["section-2", "section-1", "section"],
  ["section+1", "section+2", "archAxial"],
] as const;

const LAYOUTS = {
  drawing: { rows: [["panorama"], ["archAxial"]], rowFlexes: [1, 1.8] },
  largeNotice: { rows: [["panorama"], ["archAxial"]], rowFlexes: [2.2, 1] },
  wideDrawing: { rows: [["archAxial"]], panelCellId: "panorama" },
  single: { rows: [["panorama"], ["archAxial", "section"]], rowFlexes: [1, 2] },
  largePanorama: { rows: [["panorama"], ["archAxial", "section"]], rowFlexes: [1, 1.25] },
  phoneSeries: { rows: [["panorama"], ...SERIES_ROWS], rowFlexes: [0.85, 1, 1] },
  tabletSeries: { rows: [["panorama"], ...SERIES_ROWS], rowFlexes: [1.2, 1, 1] },
  widePhoneSeries: { rows: SERIES_ROWS, panelCellId: "panorama" },
  wideTabletSeries: {
    rows: [["panorama"], ["section-2", "section-1", "section", "section+1", "section+2"]],
    panelCellId: "archAxial",
  },
} as const satisfies Record<string, ArchLayout>;

export function useArchLayout(): ArchLayout {
  const { hasSidePanel, isTablet, isShortPortrait } = useStudyLayout();
  const { hasLargeText } = useWindowLayout();
  const isSeriesShown = useIsSeriesShown();
  const mode = useArchView("mode");
  const arch = useArch();
  const hasPinnedSection = useStudyStore(({ view }) => view.arch.pinnedSection !== null);
  const maximizedPaneId = useStudyStore(({ view }) => view.maximizedPaneId);
  if (mode === "draw" || !(arch || hasPinnedSection)) {
    if (hasSidePanel) return LAYOUTS.wideDrawing;
    return hasLargeText && mode === "navigate" ? LAYOUTS.largeNotice : LAYOUTS.drawing;
  }
  if (hasSidePanel && maximizedPaneId === "archAxial")
    return { ...LAYOUTS.single, panelCellId: "panorama" };
  if (!isTablet && maximizedPaneId === "panorama") return LAYOUTS.single;
  if (isSeriesShown && hasSidePanel)
    return isTablet ? LAYOUTS.wideTabletSeries : LAYOUTS.widePhoneSeries;
  if (isSeriesShown) return isTablet ? LAYOUTS.tabletSeries : LAYOUTS.phoneSeries;
  if (hasSidePanel) return LAYOUTS.largePanorama;
  const layout = mode === "nerve" ? LAYOUTS.largePanorama : LAYOUTS.single;
  // Accept arch would take half of a small phone's axial pane.
  const hasRoomForStatus = !(isShortPortrait && arch?.isProposed);
  return { ...layout, isStatusUnderAxial: hasRoomForStatus && maximizedPaneId === null };
}
