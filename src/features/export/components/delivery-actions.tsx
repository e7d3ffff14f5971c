import Download from "lucide-react-native/icons/download";
import FolderOpen from "lucide-react-native/icons/folder-open";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/button";
import { ProgressState } from "@/components/progress-state";
import { useOpenSource } from "@/components/use-open-source";
import { DicomError } from "@/core/dicom/dicom-error";
import { SIZES, SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";
import type { ExportRequest } from "../data/export-context";
import { SourceUnavailableError } from "../data/study-source";
import type { ExportType } from "../domain/export-options";
import { findPrerequisite } from "../domain/prerequisite";
import type { Delivery } from "../hooks/use-delivery";
import type { StlSheet } from "../hooks/use-stl-sheet";
import { DeliveryNotice } from "./delivery-notice";
import { StlAction } from "./stl-action";

const STAGES: Readonly<Record<Exclude<ExportType, "stl">, string>> = {
  png: "Making the image",
  mp4: "Making the video",
  pdf: "Making the report",
  dicomSC: "Making the capture",
  dicomEnhanced: "Enhancing slices",
};

interface DeliveryActionsProps {
  readonly request: ExportRequest;
  readonly delivery: Delivery;
  readonly stlSheet: StlSheet;
}

export function DeliveryActions({
  request,
  delivery,
  stlSheet,
}: DeliveryActionsProps): ReactElement {
  const { job, readyFile } = delivery;
  const { state } = job;
  const { scene, options } = request;
  const { isNarrow } = useWindowLayout();
  const { openSourceSheet, sourceSheet } = useOpenSource(delivery.changeSource);

  if (options.type === "stl") return <StlAction sheet={stlSheet} job={job} />;
  if (state.status === "running" && !readyFile) {
    const stage = delivery.isCheckingSource ? "Checking the source" : STAGES[options.type];
    return (
      <View style={styles.progress}>
        <ProgressState stage={stage} fraction={state.fraction} onCancel={job.cancel} />
      </View>
    );
  }

  const needsSource =
    state.status === "failed" &&
    (state.error instanceof SourceUnavailableError || state.error instanceof DicomError);
  const isDisabled = state.status === "running" || findPrerequisite(scene, options) !== null;
  return (
    <>
      <DeliveryNotice job={job} readyFile={readyFile} />
      {needsSource ? (
        <Button label="Reselect source" icon={FolderOpen} onPress={openSourceSheet} />
      ) : (
        <View style={styles.buttons}>
          <Button
            label="Save"
            icon={isNarrow ? undefined : Download}
            variant="secondary"
            isDisabled={isDisabled}
            onPress={delivery.saveExport}
            style={styles.button}
          />
          <Button
            label="Share"
            icon={isNarrow ? undefined : Share}
            isDisabled={isDisabled}
            onPress={delivery.shareExport}
            style={styles.button}
          />
        </View>
      )}
      {sourceSheet}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: SIZES.largeButton, justifyContent: "center" },
  buttons: { flexDirection: "row", gap: SPACING.md },
  button: { flex: 1 },
});
