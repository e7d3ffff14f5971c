import type { ReactElement } from "react";
import { ListGroup } from "@/components/list-group";
import { RulerSlider } from "@/components/ruler-slider";
import { VIDEO_VIEW_NAMES } from "../domain/export-options";
import { createExportScene } from "../domain/export-scene";
import { isOrbitView, planVideo, type VideoPlan } from "../domain/video-plan";
import type { ExportForm } from "../hooks/use-export-form";
import { ViewChips } from "./view-chips";

const DURATION_RANGE_SECONDS = { minimum: 2, maximum: 60, step: 1 };
const SWEEP_VIEW_NAMES = VIDEO_VIEW_NAMES.filter((name) => !isOrbitView(name));
const SPIN_VIEW_NAMES = VIDEO_VIEW_NAMES.filter(isOrbitView);

function describeSkippedSteps({ stepRange, frameCount }: VideoPlan): string | undefined {
  const stepCount = Math.abs(stepRange[1] - stepRange[0]) + 1;
  if (stepCount <= frameCount) return undefined;
  return `This shows ${frameCount} of ${stepCount} images. Lengthen the video or narrow its range to show them all.`;
}

export function VideoOptions({
  request: { renderer, scene, options },
  changeOptions,
}: ExportForm): ReactElement {
  const { videoView, durationSeconds } = options;
  const plan = planVideo(createExportScene(scene, renderer.volume.levels, options), options);
  const [firstStep, lastStep] = plan.stepRange;
  const isSweep = !isOrbitView(videoView);
  const stepRange = { minimum: 0, maximum: plan.stepCount - 1, step: 1 };
  const chipProps = {
    role: "radio",
    scene,
    selectedNames: [videoView],
    onPress: (name: typeof videoView) => changeOptions({ videoView: name, sweepRange: null }),
  } as const;
  return (
    <>
      <ViewChips {...chipProps} title="Slice sweep" names={SWEEP_VIEW_NAMES} />
      <ViewChips {...chipProps} title="3D spin" names={SPIN_VIEW_NAMES} />
      <ListGroup
        title={isSweep ? "Range and duration" : "One full turn"}
        footnote={describeSkippedSteps(plan)}
      >
        {isSweep && (
          <RulerSlider
            key={`${videoView}-from`}
            {...stepRange}
            label="From"
            value={firstStep}
            valueText={plan.describeStep(firstStep)}
            onChange={(stepIndex) => changeOptions({ sweepRange: [stepIndex, lastStep] })}
          />
        )}
        {isSweep && (
          <RulerSlider
            key={`${videoView}-to`}
            {...stepRange}
            label="To"
            value={lastStep}
            valueText={plan.describeStep(lastStep)}
            onChange={(stepIndex) => changeOptions({ sweepRange: [firstStep, stepIndex] })}
          />
        )}
        <RulerSlider
          {...DURATION_RANGE_SECONDS}
          label="Duration"
          value={durationSeconds}
          valueText={`${durationSeconds} s`}
          onChange={(seconds) => changeOptions({ durationSeconds: seconds })}
        />
      </ListGroup>
    </>
  );
}
