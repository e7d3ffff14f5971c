import { useFocusEffect } from "@react-navigation/native";
import FlaskConical from "lucide-react-native/icons/flask-conical";
import { useCallback, type ReactElement } from "react";
import { Banner } from "@/components/banner";
import { findOpenTooth } from "@/core/endo/tooth-records";
import type { Scene } from "@/core/scene/scene";
import type { ViewState } from "@/core/study/records/view-state";
import { StudyFrame } from "@/workspace/frame/study-frame";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { EndoSheets } from "../components/endo-sheets";
import { TargetControls } from "../components/target-controls";
import { TargetPanes } from "../components/target-panes";
import { ToothBar } from "../components/tooth-bar";
import { ToothControls } from "../components/tooth-controls";
import { ToothModeControl } from "../components/tooth-mode-control";
import { ToothPanes } from "../components/tooth-panes";
import { useToothModel } from "../hooks/use-tooth-model";

/** The target, masks and traces are this screen's content, and it has no switch for overlays. */
function showEndoOverlays({ view }: Scene): Partial<ViewState> {
  return {
    areOverlaysHidden: false,
    overlays: { ...view.overlays, crosshair: true, segments: true, traces: true },
  };
}

export function EndoScreen(): ReactElement {
  const { updateView } = useSession();
  const { hasSidePanel } = useStudyLayout();
  const tooth = useStudyStore(findOpenTooth);
  const model = useToothModel();
  useFocusEffect(useCallback(() => updateView(showEndoOverlays), [updateView]));

  const toothBar = <ToothBar tooth={tooth} />;
  return (
    <StudyFrame
      banner={
        <>
          <Banner
            isFullBleed
            tone="warning"
            icon={FlaskConical}
            message="Experimental. Not validated for diagnosis."
          />
          {!hasSidePanel && toothBar}
        </>
      }
      panelHeader={toothBar}
      modeControl={tooth && <ToothModeControl />}
      controls={
        tooth ? <ToothControls tooth={tooth} model={model} /> : <TargetControls model={model} />
      }
    >
      {tooth ? <ToothPanes tooth={tooth} /> : <TargetPanes />}
      <EndoSheets />
    </StudyFrame>
  );
}
