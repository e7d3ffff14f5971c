import Shapes from "lucide-react-native/icons/shapes";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ListRow } from "@/components/list-row";
import { ProgressState } from "@/components/progress-state";
import { useShowToast } from "@/components/toast";
import { useJob } from "@/components/use-job";
import type { Segment } from "@/core/study/records/segment";
import type { JobOptions } from "@/core/tasks/job-options";
import { SPACING } from "@/theme/tokens";
import { useSession } from "@/workspace/session/session-context";
import { describeVolume } from "../domain/segment-text";
import { keepLargestPart } from "../store/segments-store";

interface KeepLargestRowProps {
  readonly segment: Segment;
  readonly onDone: () => void;
}

export function KeepLargestRow({ segment, onDone }: KeepLargestRowProps): ReactElement {
  const session = useSession();
  const showToast = useShowToast();
  const { state, start, cancel } = useJob();

  async function removeSmallerParts(options: JobOptions): Promise<void> {
    const removedMm3 = await keepLargestPart(session, segment, options);
    onDone();
    showToast(
      removedMm3 > 0
        ? {
            message: `Removed ${describeVolume(removedMm3)}`,
            action: { label: "Undo", onPress: session.undo },
          }
        : { message: "This segment has no separate parts." },
    );
  }

  if (state.status === "running") {
    return (
      <View style={styles.progress}>
        <ProgressState stage="Finding parts" fraction={state.fraction} onCancel={cancel} />
      </View>
    );
  }
  return (
    <ListRow
      icon={Shapes}
      title="Keep largest part"
      subtitle={
        state.status === "failed"
          ? "That did not work, and nothing was changed. Try again."
          : "Removes everything that is not connected to it"
      }
      onPress={() => void start(removeSmallerParts)}
    />
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: SPACING.sm },
});
