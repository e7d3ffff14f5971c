import Shapes from "lucide-react-native/icons/shapes";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ListRow } from "@/components/list-row";
import { ProgressState } from "@/components/progress-state";
import { useShowToast } from "@/components/toast";
import { useJob } from "@/components/use-job";
import { filterComponents } from "@/core/mask/connected-components";
import { computeMaskVolumeMm3 } from "@/core/mask/mask-statistics";
import type { Segment } from "@/core/study/records/segment";
import type { JobOptions } from "@/core/tasks/job-options";
import { SPACING } from "@/theme/tokens";
import { useUndoableEdit } from "@/workspace/session/use-undoable-edit";
import { replaceMask } from "../domain/segment-edits";
import { describeVolume } from "../domain/segment-text";

interface KeepLargestRowProps {
  readonly segment: Segment;
  readonly onDone: () => void;
}

export function KeepLargestRow({ segment, onDone }: KeepLargestRowProps): ReactElement {
  const editWithUndo = useUndoableEdit();
  const showToast = useShowToast();
  const { state, start, cancel } = useJob();

  async function removeSmallerParts(options: JobOptions): Promise<void> {
    const mask = await filterComponents(segment.mask, { maxComponentCount: 1 }, options);
    onDone();
    if (mask === segment.mask) {
      showToast({ message: "This segment has no separate parts." });
      return;
    }
    const removedMm3 = computeMaskVolumeMm3(segment.mask) - computeMaskVolumeMm3(mask);
    editWithUndo(`Removed ${describeVolume(removedMm3)}`, (document) =>
      replaceMask(document, segment.id, mask),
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
          ? "That didn’t finish. Nothing was changed. Try again."
          : "Removes everything that is not connected to it"
      }
      onPress={() => void start(removeSmallerParts)}
    />
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: SPACING.sm },
});
