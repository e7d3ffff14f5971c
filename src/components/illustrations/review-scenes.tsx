import type { ReactElement } from "react";
import { Circle, G, Path } from "react-native-svg";
import { Molar, MOLAR_PATH, Panorama, PULP_PATH } from "./anatomy-shapes";
import { PALETTE } from "./illustration-colors";

export function SegmentsScene(): ReactElement {
  return (
    <>
      <Panorama transform="translate(160 88)" isSegmented />
      <Path
        d="M26 62Q26 130 114 136M294 62Q294 130 206 136"
        stroke={PALETTE.canal}
        strokeWidth={5}
      />
    </>
  );
}

const CANAL_POINTS = [
  [86, 66],
  [83, 100],
  [83, 128],
  [86, 154],
];

export function EndoScene(): ReactElement {
  return (
    <>
      <Molar transform="translate(100 90) scale(1.5)" />
      <Path d={`M${CANAL_POINTS.join("L")}`} stroke={PALETTE.accent} strokeWidth={2} />
      {CANAL_POINTS.map(([x, y]) => (
        <Circle
          key={y}
          cx={x}
          cy={y}
          r={3.5}
          fill={PALETTE.background}
          stroke={PALETTE.accent}
          strokeWidth={2}
        />
      ))}
      <G transform="translate(220 90) scale(1.5) rotate(8)">
        <Path
          d={MOLAR_PATH}
          fill={PALETTE.tooth}
          fillOpacity={0.2}
          stroke={PALETTE.tooth}
          strokeWidth={1}
        />
        <Path d={PULP_PATH} fill={PALETTE.pulp} />
      </G>
    </>
  );
}

export function SurfaceScene(): ReactElement {
  return (
    <>
      <Path
        d="M20 144C26 20 36 20 46 112C56 150 62 58 76 58S88 104 104 108V144Z"
        fill={PALETTE.marrow}
      />
      <Path d="M104 108C124 104 146 136 180 144H104Z" fill={PALETTE.accent} fillOpacity={0.45} />
      <Path d="M104 40V144" stroke={PALETTE.accent} strokeWidth={2.5} />
      <Circle cx={104} cy={144} r={8} fill={PALETTE.accent} />
      <G transform="translate(246 90) scale(1.4)" stroke={PALETTE.lowerJaw} strokeWidth={0.8}>
        <Path d={MOLAR_PATH} fill={PALETTE.lowerJaw} fillOpacity={0.3} strokeWidth={1.4} />
        <Path d="M-24-30L-8-43L-7-24L8-43L9-22L24-30M-24-30L-7-24L9-22L20-8L0-6L9-22M-7-24L0-6L-20-8ZM0-6V8L-20-8L-6 22L-17 26L-7 42M0 8L20-8L6 22L17 26L7 42" />
      </G>
    </>
  );
}
