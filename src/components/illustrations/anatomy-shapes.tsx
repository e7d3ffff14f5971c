/** Stylized anatomy, each centered on the origin of its `transform`. */
import type { ReactElement } from "react";
import { Circle, Ellipse, G, Path } from "react-native-svg";
import { PALETTE } from "./illustration-colors";

interface ShapeProps {
  readonly transform: string;
}

export const MOLAR_PATH =
  "M-24-30C-25-44-15-48-8-43Q0-38 8-43C15-48 25-44 24-30Q23-18 20-8C20 14 17 36 11 46Q7 49 7 42C7 26 6 8 0 8S-7 26-7 42Q-7 49-11 46C-17 36-20 14-20-8Q-23-18-24-30Z";
export const PULP_PATH =
  "M-11-26Q0-18 11-26Q14-4 13 12Q12 30 9.5 43Q11 18 8 4Q5-4 0-4T-8 4Q-11 18-9.5 43Q-12 30-13 12Q-14-4-11-26Z";
const ARCH_PATH = "M-52 48C-48 0-34-46 0-46S48 0 52 48";
const ENAMEL_PATH =
  "M-21-12Q-23-20-24-30C-25-44-15-48-8-43Q0-38 8-43C15-48 25-44 24-30Q23-20 21-12Q20-36 13-36Q0-29-13-36Q-20-36-21-12Z";
const INCISOR_PATH = "M-13-42Q0-46 13-42Q15-24 10-10Q8 26 2 44Q0 47-2 44Q-8 26-10-10Q-15-24-13-42Z";

/** x, y and radius of the teeth in one half of an axial slice. */
const AXIAL_TEETH = [
  [6, -45.5, 5],
  [17, -42, 5],
  [27, -34.5, 5.8],
  [34.5, -23.5, 6],
  [40.5, -11, 6.3],
  [45.5, 5, 8.5],
  [49.5, 24, 8.5],
];

/** x and rise of the teeth in one half of a panorama. The last two are molars. */
const PANORAMA_TEETH = [
  [6.5, 0],
  [19.5, 0.3],
  [32.5, 1],
  [45.5, 2.2],
  [58.5, 3.8],
  [76, 6.5],
  [98, 11],
];
const FIRST_MOLAR_INDEX = 5;
const SIDES = [-1, 1];

export function Molar({ transform }: ShapeProps): ReactElement {
  return (
    <G transform={transform}>
      <Path d={MOLAR_PATH} fill={PALETTE.dentin} />
      <Path d={ENAMEL_PATH} fill={PALETTE.enamel} />
      <Path d={PULP_PATH} fill={PALETTE.marrow} />
    </G>
  );
}

export function AxialSlice({ transform }: ShapeProps): ReactElement {
  return (
    <G transform={transform}>
      <Path d={ARCH_PATH} stroke={PALETTE.cortex} strokeWidth={25} />
      <Path d={ARCH_PATH} stroke={PALETTE.marrow} strokeWidth={21} />
      {SIDES.flatMap((side) =>
        AXIAL_TEETH.map(([x, y, radius]) => (
          <Circle
            key={side * x}
            cx={side * x}
            cy={y}
            r={radius * 0.62}
            stroke={PALETTE.enamel}
            strokeWidth={radius * 0.76}
          />
        )),
      )}
    </G>
  );
}

/** A cross-section of a toothless ridge, with the mandibular canal at (2, 26). */
export function RidgeSection({ transform }: ShapeProps): ReactElement {
  return (
    <G transform={transform}>
      <Path
        d="M-12-52Q0-62 12-52C18-36 31-24 31-6C31 14 22 20 21 40C20 64-22 66-28 38C-35 4-24-28-12-52Z"
        fill={PALETTE.marrow}
        stroke={PALETTE.dentin}
        strokeWidth={7}
      />
      <Path
        d="M-12-22l8 5l9-7M8-8l9 4M-18 0l9-3l5 7M-16 36l6 8"
        stroke={PALETTE.cortex}
        strokeOpacity={0.5}
      />
      <Ellipse cx={2} cy={26} rx={7} ry={8} fill={PALETTE.background} stroke={PALETTE.cortex} />
    </G>
  );
}

interface PanoramaProps extends ShapeProps {
  readonly isSegmented?: boolean;
}

export function Panorama({ transform, isSegmented = false }: PanoramaProps): ReactElement {
  const boneStyle = isSegmented
    ? { fillOpacity: 0.35 }
    : { fill: PALETTE.marrow, stroke: PALETTE.cortex };
  return (
    <G transform={transform}>
      <Path
        d="M-112-28Q0-8 112-28L108-56Q60-48 34-58H-34Q-60-48-108-56Z"
        fill={PALETTE.upperJaw}
        stroke={PALETTE.upperJaw}
        {...boneStyle}
      />
      <Path
        d="M-144-58Q-134-44-124-54Q-124-4-110 2Q0 26 110 2Q124-4 124-54Q134-44 144-58Q148 0 138 30C120 58 50 66 0 66S-120 58-138 30Q-148 0-144-58Z"
        fill={PALETTE.lowerJaw}
        stroke={PALETTE.lowerJaw}
        {...boneStyle}
      />
      {SIDES.flatMap((side) =>
        PANORAMA_TEETH.map(([x, rise], toothIndex) => {
          const path = toothIndex < FIRST_MOLAR_INDEX ? INCISOR_PATH : MOLAR_PATH;
          return (
            <G key={side * x} transform={`translate(${side * x} ${-rise})`}>
              <Path
                d={path}
                transform="translate(0 -22) scale(0.43 -0.43)"
                fill={isSegmented ? PALETTE.upperTeeth : PALETTE.enamel}
              />
              <Path
                d={path}
                transform="translate(0 19) scale(0.43)"
                fill={isSegmented ? PALETTE.lowerTeeth : PALETTE.enamel}
              />
            </G>
          );
        }),
      )}
    </G>
  );
}
