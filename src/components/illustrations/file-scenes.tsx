import type { ReactElement } from "react";
import { Circle, G, Path, Rect } from "react-native-svg";
import { AxialSlice, Panorama, RidgeSection } from "./anatomy-shapes";
import { PALETTE } from "./illustration-colors";

export function ImportScene(): ReactElement {
  return (
    <>
      <Circle cx={96} cy={68} r={34} fill={PALETTE.surfaceMuted} stroke={PALETTE.cortex} />
      <Circle cx={96} cy={68} r={8} fill={PALETTE.background} stroke={PALETTE.cortex} />
      <Path
        d="M30 78Q30 70 38 70H60L70 82H114Q122 82 122 90V134Q122 142 114 142H38Q30 142 30 134Z"
        fill={PALETTE.accentSurface}
        stroke={PALETTE.accent}
        strokeWidth={2}
      />
      <Path d="M144 96H184M174 86L184 96L174 106" stroke={PALETTE.accent} strokeWidth={2.5} />
      <Rect
        x={202}
        y={16}
        width={84}
        height={148}
        rx={15}
        fill={PALETTE.paneBackground}
        stroke={PALETTE.textSecondary}
        strokeWidth={2}
      />
      <Path d="M236 26H252M230 155H258" stroke={PALETTE.textSecondary} strokeWidth={2.5} />
      <AxialSlice transform="translate(244 90) scale(0.52)" />
    </>
  );
}

export function StatesScene(): ReactElement {
  return (
    <>
      {[22, 70, 118].map((y, rowIndex) => {
        const isSelected = rowIndex === 0;
        return (
          <G key={y} transform={`translate(50 ${y})`}>
            <Rect
              width={220}
              height={40}
              rx={12}
              fill={PALETTE.surface}
              stroke={isSelected ? PALETTE.accent : PALETTE.border}
            />
            <Path
              d="M16 11H30V30L23 25L16 30Z"
              stroke={PALETTE.accent}
              strokeWidth={2}
              fill={isSelected ? PALETTE.accent : "none"}
            />
            <Path d={`M46 15h${96 - rowIndex * 18}`} stroke={PALETTE.text} strokeWidth={5} />
            <Path d="M46 27H180" stroke={PALETTE.border} strokeWidth={4} />
          </G>
        );
      })}
    </>
  );
}

export function ExportScene(): ReactElement {
  return (
    <>
      <Rect x={70} y={12} width={118} height={156} rx={6} fill={PALETTE.enamel} />
      <Path
        d="M82 25H132M82 136H176M82 146H176M82 156H140"
        stroke={PALETTE.cortex}
        strokeWidth={3.5}
      />
      <Rect x={80} y={34} width={98} height={50} fill={PALETTE.paneBackground} />
      <Panorama transform="translate(129 58) scale(0.31)" />
      {[80, 105, 130, 155].map((x) => (
        <G key={x} transform={`translate(${x} 88)`}>
          <Rect width={23} height={38} fill={PALETTE.paneBackground} />
          <RidgeSection transform="translate(11.5 19) scale(0.25)" />
        </G>
      ))}
      <Circle cx={240} cy={90} r={28} fill={PALETTE.accent} />
      <Path
        d="M240 94V77M234 83L240 77L246 83M229 90V102H251V90"
        stroke={PALETTE.onAccent}
        strokeWidth={2.5}
      />
    </>
  );
}

export function PrivacyScene(): ReactElement {
  return (
    <>
      <Path
        d="M160 16Q188 34 222 34V88C222 128 192 152 160 166C128 152 98 128 98 88V34Q132 34 160 16Z"
        fill={PALETTE.surface}
        stroke={PALETTE.accent}
        strokeWidth={2.5}
      />
      <AxialSlice transform="translate(160 84) scale(0.6)" />
    </>
  );
}
