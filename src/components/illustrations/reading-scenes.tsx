import type { ReactElement } from "react";
import { Circle, G, Path, Rect, Text } from "react-native-svg";
import { FONT_FAMILIES } from "@/theme/tokens";
import { AxialSlice, Molar, MOLAR_PATH, Panorama, RidgeSection } from "./anatomy-shapes";
import { PALETTE } from "./illustration-colors";

export function SlicesScene(): ReactElement {
  return (
    <>
      <AxialSlice transform="translate(92 92) scale(1.1)" />
      <Path d="M42 14V88M42 108V166" stroke={PALETTE.sagittal} />
      <Path d="M10 98H32M52 98H174" stroke={PALETTE.coronal} />
      <Path d="M184 0V180M184 90H320" stroke={PALETTE.border} />
      <RidgeSection transform="translate(252 56) scale(0.45)" />
      <Molar transform="translate(252 30) scale(0.45)" />
      <Path d="M194 42H242M262 42H310" stroke={PALETTE.axial} />
      <Path d="M252 6V32M252 52V84" stroke={PALETTE.sagittal} />
      <Rect
        x={198}
        y={126}
        width={108}
        height={44}
        rx={10}
        fill={PALETTE.marrow}
        stroke={PALETTE.cortex}
      />
      {[220, 252, 284].map((x) => (
        <Molar key={x} transform={`translate(${x} 130) scale(0.62)`} />
      ))}
      <Path d="M194 142H242M262 142H310" stroke={PALETTE.axial} />
      <Path d="M252 96V132M252 152V174" stroke={PALETTE.coronal} />
    </>
  );
}

export function GesturesScene(): ReactElement {
  return (
    <>
      <AxialSlice transform="translate(160 92) scale(1.2)" />
      {[0, 180].map((angleDeg) => (
        <G
          key={angleDeg}
          transform={`translate(160 104) rotate(${angleDeg - 24})`}
          stroke={PALETTE.accent}
          strokeWidth={2.5}
        >
          <Circle cx={28} r={15} fill={PALETTE.accent} fillOpacity={0.3} />
          <Path d="M88 0H124M114-9L124 0L114 9" />
        </G>
      ))}
    </>
  );
}

export function MeasureScene(): ReactElement {
  return (
    <>
      <RidgeSection transform="translate(160 90) scale(1.2)" />
      <G stroke={PALETTE.measurement} strokeWidth={2}>
        <Path d="M160 18L162 111" />
        <Circle cx={160} cy={18} r={3} fill={PALETTE.measurement} />
        <Circle cx={162} cy={111} r={3} fill={PALETTE.measurement} />
      </G>
      <Rect x={26} y={48} width={86} height={28} rx={14} fill={PALETTE.surfaceMuted} />
      <Text
        x={69}
        y={67}
        textAnchor="middle"
        fontFamily={FONT_FAMILIES.displaySemiBold}
        fontSize={14}
        fill={PALETTE.measurement}
      >
        14.2 mm
      </Text>
      <Circle cx={258} cy={96} r={38} fill={PALETTE.marrow} stroke={PALETTE.text} strokeWidth={2} />
      <Circle
        cx={258}
        cy={113}
        r={16}
        fill={PALETTE.background}
        stroke={PALETTE.cortex}
        strokeWidth={3}
      />
      <Path d="M257 60L258 96" stroke={PALETTE.measurement} strokeWidth={2} />
      <Circle cx={258} cy={96} r={3.5} fill={PALETTE.measurement} />
    </>
  );
}

export function ArchScene(): ReactElement {
  return (
    <>
      <Panorama transform="translate(160 88)" />
      <Path d="M84 14V166" stroke={PALETTE.arch} strokeWidth={2.5} />
      <Path d="M236 14V150" stroke={PALETTE.measurement} strokeDasharray={[3, 5]} />
      <Circle cx={236} cy={160} r={8} fill={PALETTE.background} stroke={PALETTE.measurement} />
    </>
  );
}

const NERVE_POINTS = [
  [26, 62],
  [34, 100],
  [58, 123],
  [88, 132],
  [114, 135],
];

export function NerveScene(): ReactElement {
  return (
    <>
      <Panorama transform="translate(160 88)" />
      <Path
        d={`M${NERVE_POINTS.join("L")}`}
        stroke={PALETTE.nerve}
        strokeWidth={6}
        strokeOpacity={0.75}
      />
      {NERVE_POINTS.map(([x, y]) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={4.5}
          fill={PALETTE.background}
          stroke={PALETTE.nerve}
          strokeWidth={2}
        />
      ))}
    </>
  );
}

export function EnhanceScene(): ReactElement {
  return (
    <>
      <Path
        d={MOLAR_PATH}
        transform="translate(84 92) scale(1.4)"
        fill={PALETTE.cortex}
        stroke={PALETTE.cortex}
        strokeOpacity={0.35}
        strokeWidth={7}
      />
      <Path
        d="M14 20L154 64M14 70L154 18M10 42H154M40 110L112 4"
        stroke={PALETTE.enamel}
        strokeOpacity={0.25}
        strokeWidth={5}
      />
      <Molar transform="translate(236 92) scale(1.4)" />
      <Path d="M160 0V180" stroke={PALETTE.accent} strokeWidth={2} />
      <Circle cx={160} cy={90} r={13} fill={PALETTE.accent} />
      <Path
        d="M157 85L152 90L157 95M163 85L168 90L163 95"
        stroke={PALETTE.onAccent}
        strokeWidth={2}
      />
    </>
  );
}
