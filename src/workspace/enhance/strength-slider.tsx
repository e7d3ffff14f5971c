import type { ReactElement } from "react";
import { RulerSlider } from "@/components/ruler-slider";
import type { Enhancement } from "@/core/rendering/view-spec";
import { useSession, useStudyStore } from "../session/session-context";
import { changeEnhancement } from "./enhance-store";

interface StrengthSliderProps {
  readonly label: string;
  readonly property: keyof Enhancement;
}

/** A strength of 0 is the same as off, which would disable the slider under the finger. */
const MIN_PERCENT = 10;

export function StrengthSlider({ label, property }: StrengthSliderProps): ReactElement {
  const session = useSession();
  const percent = useStudyStore(({ view }) => Math.round(view.enhancement[property] * 100));
  return (
    <RulerSlider
      label={label}
      value={Math.max(percent, MIN_PERCENT)}
      valueText={percent === 0 ? "Off" : `${percent}%`}
      isDisabled={percent === 0}
      minimum={MIN_PERCENT}
      maximum={100}
      step={5}
      onChange={(nextPercent) => changeEnhancement(session, { [property]: nextPercent / 100 })}
    />
  );
}
