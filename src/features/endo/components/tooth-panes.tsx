import ArrowUpDown from "lucide-react-native/icons/arrow-up-down";
import type { ReactElement } from "react";
import { buildToothSurface, TOOTH_PANE_IDS } from "@/core/endo/tooth-content";
import { listToothTraces } from "@/core/endo/tooth-records";
import { PLANE_KINDS } from "@/core/scene/plane-axes";
import type { EndoTooth } from "@/core/study/records/endo";
import { PaneGrid } from "@/workspace/frame/pane-grid";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { EmptyMeshNotice } from "@/workspace/mesh/empty-mesh-notice";
import { MeshPane } from "@/workspace/mesh/mesh-pane";
import { PaneButton } from "@/workspace/panes/pane-button";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { areToothMasksEmpty } from "../domain/mask-review";
import { moveFocus, updateEndoView } from "../store/endo-store";
import { ToothSlicePane } from "./tooth-slice-pane";

const PANE_ROWS = [
  [TOOTH_PANE_IDS.sagittal, TOOTH_PANE_IDS.coronal],
  [TOOTH_PANE_IDS.axial, TOOTH_PANE_IDS.surface],
];

function ToothSurfacePane({ tooth }: { readonly tooth: EndoTooth }): ReactElement {
  const session = useSession();
  const isEmpty = useStudyStore(
    ({ document }) =>
      areToothMasksEmpty(document, tooth) &&
      listToothTraces(document, tooth).every(({ pointsMm }) => pointsMm.length < 2),
  );
  return (
    <MeshPane
      paneId={TOOTH_PANE_IDS.surface}
      buildContent={(scene, size) => buildToothSurface(scene, tooth, size)}
      onPick={(pointMm) => moveFocus(session, tooth, pointMm)}
    >
      {isEmpty && <EmptyMeshNotice message="Masks and traces appear here." />}
    </MeshPane>
  );
}

export function ToothPanes({ tooth }: { readonly tooth: EndoTooth }): ReactElement {
  const session = useSession();
  // A tooth is tall, so two rows would halve its size in a short window.
  const isSingleRow = useStudyLayout().isShort;
  const isSecondRowActive = useStudyStore(({ view }) => view.endo.activePlane === "axial");
  const rowButton = isSingleRow && (
    <PaneButton
      corner="bottomLeft"
      icon={ArrowUpDown}
      label="Show the other two views"
      onPress={() =>
        updateEndoView(session, { activePlane: isSecondRowActive ? "sagittal" : "axial" })
      }
    />
  );
  const renderPane = (paneId: string): ReactElement => {
    const kind = PLANE_KINDS.find((each) => TOOTH_PANE_IDS[each] === paneId);
    return kind ? (
      <ToothSlicePane tooth={tooth} kind={kind}>
        {kind !== "coronal" && rowButton}
      </ToothSlicePane>
    ) : (
      <ToothSurfacePane tooth={tooth} />
    );
  };
  const rows = isSingleRow ? [PANE_ROWS[isSecondRowActive ? 1 : 0]] : PANE_ROWS;
  return <PaneGrid rows={rows} renderPane={renderPane} />;
}
