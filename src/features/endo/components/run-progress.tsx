import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressState } from "@/components/progress-state";
import type { Job } from "@/components/use-job";
import { SIZES } from "@/theme/tokens";
import { describeStage } from "../domain/run-text";

interface RunProgressProps {
  readonly job: Job;
  readonly children: ReactNode;
}

/** Replaces a row of actions with the progress of the model while it runs. */
export function RunProgress({ job: { state, cancel }, children }: RunProgressProps): ReactElement {
  return (
    <View style={styles.row}>
      {state.status === "running" ? (
        <ProgressState
          stage={describeStage(state.fraction)}
          fraction={state.fraction}
          onCancel={cancel}
        />
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.largeButton, justifyContent: "center" },
});
