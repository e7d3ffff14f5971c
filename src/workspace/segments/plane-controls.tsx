import type { ReactElement } from "react";
import { SegmentedControl } from "@/components/segmented-control";
import { PLANE_KINDS, PLANE_TITLES } from "@/core/scene/plane-axes";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { SliceSlider } from "@/workspace/panes/slice-slider";
import { PlaneSwitch, type PlaneSwitchProps } from "./plane-switch";
import { SliderRow } from "./slider-row";

const PLANE_OPTIONS = PLANE_KINDS.map((kind) => ({ value: kind, label: PLANE_TITLES[kind] }));

/** The orientation and position of a screen's only slice. On a phone they share one row. */
export function PlaneControls({ kind, onChange }: PlaneSwitchProps): ReactElement {
  const { hasSidePanel, isTablet } = useStudyLayout();
  const slider = <SliceSlider kind={kind} />;
  if (!hasSidePanel || !isTablet) {
    return <SliderRow button={<PlaneSwitch kind={kind} onChange={onChange} />}>{slider}</SliderRow>;
  }
  return (
    <>
      <SegmentedControl label="Plane" options={PLANE_OPTIONS} value={kind} onChange={onChange} />
      {slider}
    </>
  );
}
