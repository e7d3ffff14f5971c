import { clampValue } from "@/core/geometry/scalar";
import type { Vec2 } from "@/core/geometry/vector";
import type { ViewSize } from "@/core/geometry/viewport";
import type { Framing } from "@/core/scene/pane-transform";
import type { Scene } from "@/core/scene/scene";
import type { Arch } from "@/core/study/records/arch";
import type { ArchView } from "@/core/study/records/arch-view";
import type { Side } from "@/core/study/records/nerve-trace";
import { getArchCurve } from "./arch-curve";
import { getPanoramaFraming } from "./panorama-content";

/** A range of arc positions, and a range of depths below the arch. */
type PanoramaRegion = readonly [Vec2, Vec2];

const WHOLE_ARCH_MM: Vec2 = [-Infinity, Infinity];
/** From the floors of the sinuses to the chin. */
const JAW_DEPTHS_MM = { upper: [-28, 52], lower: [-44, 36] } as const;
/** From the mandibular foramen to in front of the mental foramen. */
const CANAL_ARC_POSITIONS_MM = { right: [-95, -12], left: [12, 95] } as const;
const CANAL_DEPTHS_MM: Vec2 = [-20, 34];
/** A side of the arch that is shorter than this has too little of the canal to frame. */
const MIN_CANAL_SIDE_LENGTH_MM = 35;

export function reachesBothCanals(arch: Arch): boolean {
  const { startMm, endMm } = getArchCurve(arch);
  return Math.min(-startMm, endMm) >= MIN_CANAL_SIDE_LENGTH_MM;
}

/** Returns the side whose canal Nerve shows, which is that of the current section. */
export function getTracedSide({ arcPosMm }: Pick<ArchView, "arcPosMm">): Side {
  return arcPosMm > 0 ? "left" : "right";
}

function getRegion(archView: ArchView, arch: Arch): PanoramaRegion {
  if (archView.mode !== "nerve") return [WHOLE_ARCH_MM, JAW_DEPTHS_MM[arch.jaw]];
  const sideMm = CANAL_ARC_POSITIONS_MM[getTracedSide(archView)];
  return [reachesBothCanals(arch) ? sideMm : WHOLE_ARCH_MM, CANAL_DEPTHS_MM];
}

/** Frames the jaws, or one canal in Nerve, and fills the rest of the pane with their surroundings. */
export function fitPanorama({ study, view }: Scene, arch: Arch, size: ViewSize): Framing {
  const whole = getPanoramaFraming(study, arch);
  const { originMm } = whole.plane;
  const sizePt = [size.widthPt, size.heightPt];
  const rangesMm = getRegion(view.arch, arch).map((rangeMm, axis) => {
    const limitMm = whole.fieldMm[axis] / 2;
    return rangeMm.map((positionMm) => clampValue(positionMm - originMm[axis], -limitMm, limitMm));
  });
  const mmPerPt = Math.max(
    ...rangesMm.map(([startMm, endMm], axis) => (endMm - startMm) / sizePt[axis]),
  );
  const fieldMm: Vec2 = [size.widthPt * mmPerPt, size.heightPt * mmPerPt];
  const [arcPosMm, depthMm] = rangesMm.map(([startMm, endMm], axis) => {
    const maxShiftMm = Math.max(whole.fieldMm[axis] - fieldMm[axis], 0) / 2;
    return originMm[axis] + clampValue((startMm + endMm) / 2, -maxShiftMm, maxShiftMm);
  });
  return { ...whole, plane: { ...whole.plane, originMm: [arcPosMm, depthMm, 0] }, fieldMm };
}
