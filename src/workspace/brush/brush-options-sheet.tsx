import { useState, type ReactElement } from "react";
import { useStore } from "zustand";
import { AppText } from "@/components/app-text";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { ListGroup } from "@/components/list-group";
import { ProgressState } from "@/components/progress-state";
import { SegmentedControl } from "@/components/segmented-control";
import { Sheet } from "@/components/sheet";
import { SwitchRow } from "@/components/switch-row";
import { useJob } from "@/components/use-job";
import { computeThresholdMask } from "@/core/mask/threshold-mask";
import type { JobOptions } from "@/core/tasks/job-options";
import { useStudyStore } from "@/workspace/session/session-context";
import type { BrushStore } from "./brush-store";
import { getPresetRange, GrayRangeFields } from "./gray-range-fields";

const SHAPE_OPTIONS = [
  { value: "disc", label: "Disc" },
  { value: "sphere", label: "Sphere" },
] as const;

const SHAPE_CAPTIONS = {
  disc: "Changes only the slice that you see.",
  sphere: "Also changes the slices in front of and behind the one that you see.",
};

interface BrushOptionsSheetProps {
  readonly brushStore: BrushStore;
  readonly onClose: () => void;
}

export function BrushOptionsSheet({ brushStore, onClose }: BrushOptionsSheetProps): ReactElement {
  const { shape, limit } = useStore(brushStore);
  const volume = useStudyStore(({ renderer }) => renderer.volume);
  const [range, setRange] = useState(limit?.range ?? null);
  const job = useJob();

  async function applyRange(options: JobOptions): Promise<void> {
    if (range !== limit?.range) {
      brushStore.setState({
        limit: range && { range, mask: await computeThresholdMask(volume, range, options) },
      });
    }
    onClose();
  }
  const finishEditing = (): void => void job.start(applyRange);

  return (
    <Sheet
      title="Brush"
      onClose={job.state.status === "idle" ? finishEditing : onClose}
      footer={
        job.state.status === "running" ? (
          <ProgressState
            stage="Applying the gray range"
            fraction={job.state.fraction}
            onCancel={job.cancel}
          />
        ) : (
          <Button label="Done" onPress={finishEditing} />
        )
      }
    >
      {job.state.status === "failed" && (
        <Banner
          tone="danger"
          message="The gray range couldn’t be applied. Your edits are intact. Tap Done to try again."
        />
      )}
      <SegmentedControl
        label="Brush shape"
        options={SHAPE_OPTIONS}
        value={shape}
        onChange={(value) => brushStore.setState({ shape: value })}
      />
      <AppText variant="caption" color="textSecondary">
        {SHAPE_CAPTIONS[shape]}
      </AppText>
      <ListGroup>
        <SwitchRow
          title="Limit to a gray range"
          subtitle="Leaves darker and brighter voxels unchanged"
          isOn={range !== null}
          onChange={(isOn) => setRange(isOn ? getPresetRange(volume, "bone") : null)}
        />
      </ListGroup>
      {range && <GrayRangeFields volume={volume} range={range} onChange={setRange} />}
    </Sheet>
  );
}
