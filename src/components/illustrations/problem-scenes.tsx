import type { ReactElement } from "react";
import { Circle, Ellipse, G, Path, Rect } from "react-native-svg";
import { AxialSlice, RidgeSection } from "./anatomy-shapes";
import { PALETTE } from "./illustration-colors";

const GRAY_STEP_OPACITIES = [1, 0.8, 0.6, 0.42, 0.26, 0.12];

export function RefusalScene(): ReactElement {
  return (
    <>
      <Path
        d="M108 22H168L198 52V148Q198 158 188 158H108Q98 158 98 148V32Q98 22 108 22ZM168 22V52H198"
        fill={PALETTE.surface}
        stroke={PALETTE.cortex}
        strokeWidth={2}
      />
      <AxialSlice transform="translate(146 98) scale(0.5)" />
      <Path
        d="M212 98L244 152H180Z"
        fill={PALETTE.warningSurface}
        stroke={PALETTE.warning}
        strokeWidth={3}
      />
      <Path d="M212 118V133" stroke={PALETTE.warning} strokeWidth={3.5} />
      <Circle cx={212} cy={142} r={2.2} fill={PALETTE.warning} />
    </>
  );
}

export function SliceStackScene(): ReactElement {
  return (
    <>
      {[3, 2, 1, 0].map((sliceIndex) => (
        <Rect
          key={sliceIndex}
          x={76 + sliceIndex * 18}
          y={48 - sliceIndex * 10}
          width={114}
          height={114}
          rx={12}
          fill={PALETTE.paneBackground}
          stroke={sliceIndex === 0 ? PALETTE.accent : PALETTE.cortex}
          strokeWidth={2}
        />
      ))}
      <AxialSlice transform="translate(133 105) scale(0.68)" />
    </>
  );
}

export function GrayValuesScene(): ReactElement {
  return (
    <>
      <RidgeSection transform="translate(112 90) scale(1.2)" />
      <G stroke={PALETTE.measurement} strokeWidth={2}>
        <Ellipse cx={113} cy={78} rx={19} ry={23} />
        <Path d="M132 80L214 101" strokeDasharray={[3, 5]} />
      </G>
      {GRAY_STEP_OPACITIES.map((opacity, stepIndex) => (
        <Rect
          key={opacity}
          x={222}
          y={24 + stepIndex * 22}
          width={28}
          height={22}
          fill={PALETTE.enamel}
          fillOpacity={opacity}
        />
      ))}
    </>
  );
}
