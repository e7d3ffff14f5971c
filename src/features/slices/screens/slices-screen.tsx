import type { ReactElement } from "react";
import { SlicesControls } from "@/features/slices/components/slices-controls";
import { SlicesModeControl } from "@/features/slices/components/slices-mode-control";
import { SlicesPanes } from "@/features/slices/components/slices-panes";
import { StudyFrame } from "@/workspace/frame/study-frame";

export function SlicesScreen(): ReactElement {
  return (
    <StudyFrame controls={<SlicesControls />} modeControl={<SlicesModeControl />}>
      <SlicesPanes />
    </StudyFrame>
  );
}
