import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SegmentedControl } from "@/components/segmented-control";
import { PLANE_KINDS, PLANE_TITLES } from "@/core/scene/plane-axes";
import type { Segment } from "@/core/study/records/segment";
import { BrushModeButtons } from "@/workspace/brush/brush-mode-buttons";
import { BrushSlider } from "@/workspace/brush/brush-slider";
import type { BrushMode } from "@/workspace/brush/brush-store";
import { ToolRow } from "@/workspace/frame/tool-row";
import { SliceSlider } from "@/workspace/panes/slice-slider";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { ReviewButtons } from "./review-buttons";

const PLANE_OPTIONS = PLANE_KINDS.map((kind) => ({ value: kind, label: PLANE_TITLES[kind] }));

interface EditControlsProps {
  readonly segment: Segment;
  readonly mode: BrushMode;
  readonly onChangeMode: (mode: BrushMode) => void;
}

export function EditControls({ segment, mode, onChangeMode }: EditControlsProps): ReactElement {
  const { updateView } = useSession();
  const planeKind = useStudyStore(({ view }) => view.segmentsPlane);
  return (
    <>
      <SliceSlider kind={planeKind} />
      {mode === "navigate" ? (
        <ToolRow>
          <SegmentedControl
            label="Slice orientation"
            options={PLANE_OPTIONS}
            value={planeKind}
            onChange={(segmentsPlane) => updateView({ segmentsPlane })}
            style={styles.fill}
          />
        </ToolRow>
      ) : (
        <BrushSlider />
      )}
      <ToolRow>
        <BrushModeButtons mode={mode} onChange={onChangeMode} />
        <ReviewButtons segment={segment} />
      </ToolRow>
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
