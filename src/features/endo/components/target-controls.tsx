import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { openTooth } from "@/core/endo/tooth-view";
import type { EndoTooth } from "@/core/study/records/endo";
import { SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";
import { SliceSlider } from "@/workspace/panes/slice-slider";
import { ModelRunNotice } from "@/workspace/segments/model-run-notice";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { describeFailure } from "../domain/run-text";
import { createTooth, saveTooth } from "../domain/tooth-edits";
import type { ToothModel } from "../hooks/use-tooth-model";
import { updateEndoView } from "../store/endo-store";
import { RunProgress } from "./run-progress";

function Instructions(): ReactElement {
  return (
    <>
      <AppText role="heading" variant="heading">
        Tap a tooth
      </AppText>
      <AppText variant="caption" color="textSecondary">
        Tap it on a slice or in 3D, then drag the ring until it is inside the tooth in every view.
      </AppText>
    </>
  );
}

export function TargetControls({ model }: { readonly model: ToothModel }): ReactElement {
  const { job, runModel } = model;
  const { hasLargeText } = useWindowLayout();
  const session = useSession();
  const activePlane = useStudyStore(({ view }) => view.endo.activePlane);
  const hasNotice = job.state.status === "failed" || job.state.status === "canceled";
  const createTargetTooth = (): EndoTooth => createTooth(session.store.getState().view.crosshairMm);

  const skipModel = (): void => {
    const tooth = createTargetTooth();
    job.reset();
    session.editDocument((document) => saveTooth(document, tooth));
    session.updateView(({ view }) => openTooth(view, tooth.id));
    updateEndoView(session, { mode: "trace" });
  };

  const message = (
    <View style={styles.message}>
      {hasNotice ? (
        <ModelRunNotice job={job} describeFailure={describeFailure} />
      ) : (
        <Instructions />
      )}
    </View>
  );
  // Large text would push the buttons out of view, so only a notice stays above them.
  const isMessageLast = hasLargeText && !hasNotice;
  return (
    <>
      {!isMessageLast && message}
      <SliceSlider kind={activePlane} />
      <RunProgress job={job}>
        <View style={styles.actions}>
          <Button
            label="Find tooth"
            icon={Sparkles}
            size="medium"
            isCompact
            onPress={() => runModel(createTargetTooth())}
            style={styles.action}
          />
          <Button
            label="Skip model"
            variant="secondary"
            size="medium"
            isCompact
            onPress={skipModel}
            style={styles.action}
          />
        </View>
      </RunProgress>
      {isMessageLast && message}
    </>
  );
}

const styles = StyleSheet.create({
  // As high as a notice, so that one does not resize the panes.
  message: { minHeight: 64, marginTop: SPACING.xs, justifyContent: "center", gap: 2 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  action: { flexGrow: 1 },
});
