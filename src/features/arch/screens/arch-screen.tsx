import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/color-scheme";
import { PaneCellContext, PaneGrid } from "@/workspace/frame/pane-grid";
import { StudyFrame } from "@/workspace/frame/study-frame";
import { ArchControls } from "../components/arch-controls";
import { ArchNotice } from "../components/arch-notice";
import { AxialPane, PanoramaPane, SectionPane } from "../components/arch-panes";
import { ArchStatus } from "../components/arch-status";
import { useArch, useArchView, useDrawnArch, useIsStatusNeeded } from "../hooks/use-arch";
import { SECTION_CELL_OFFSETS, useArchLayout, type ArchCellId } from "../hooks/use-arch-layout";
import { useArchProposal } from "../hooks/use-arch-proposal";

export function ArchScreen(): ReactElement {
  const colors = useColors();
  const search = useArchProposal();
  const { rows, rowFlexes, panelCellId, isStatusUnderAxial } = useArchLayout();
  const isStatusNeeded = useIsStatusNeeded();
  const openArch = useArch();
  const drawnArch = useDrawnArch();
  const arch = useArchView("mode") === "draw" ? drawnArch : openArch;

  const renderPane = (cellId: ArchCellId): ReactElement => {
    switch (cellId) {
      case "panorama":
        return arch ? <PanoramaPane arch={arch} /> : <ArchNotice search={search} />;
      case "archAxial":
        return (
          <>
            <AxialPane />
            {arch && isStatusNeeded && isStatusUnderAxial && <ArchStatus arch={arch} isStacked />}
          </>
        );
      default:
        return <SectionPane seriesOffset={SECTION_CELL_OFFSETS[cellId]} />;
    }
  };

  const panelHeader = panelCellId && (
    <View style={[styles.panelHeader, { borderColor: colors.border }]}>
      <PaneCellContext value={panelCellId === "archAxial" ? panelCellId : null}>
        {renderPane(panelCellId)}
      </PaneCellContext>
    </View>
  );

  return (
    <StudyFrame
      panelHeader={panelHeader}
      controls={<ArchControls hasStatus={isStatusNeeded && !isStatusUnderAxial} />}
    >
      <PaneGrid rows={rows} rowFlexes={rowFlexes} renderPane={renderPane} />
    </StudyFrame>
  );
}

const styles = StyleSheet.create({
  panelHeader: { height: "32%", minHeight: 140, borderBottomWidth: 1 },
});
