/**
 * Teeth and jaws lean, so a vertical slab loses the incisors' apices and the chin. A focal trough
 * moves the panorama's slab buccally or lingually, by arc position and height.
 */
import { clampValue } from "@/core/geometry/scalar";
import { TROUGH_STATION_COUNT, type FocalTrough } from "@/core/study/records/arch";

export const TROUGH_STATION_STEP_MM = 10;
/** The station at arc position 0. */
export const TROUGH_CENTER_INDEX = (TROUGH_STATION_COUNT - 1) / 2;
export const TROUGH_LEVEL_STEP_MM = 14;
/** The heights of a station's four offsets, in steps. The offset at the arch's own height is 0. */
export const TROUGH_LEVELS = [-2, -1, 1, 2] as const;

/** Interpolates bilinearly, as the panorama's shader does. */
export function getTroughOffsetMm(
  trough: FocalTrough | undefined,
  arcPosMm: number,
  heightMm: number,
): number {
  if (!trough) return 0;
  const position = clampValue(
    arcPosMm / TROUGH_STATION_STEP_MM + TROUGH_CENTER_INDEX,
    0,
    TROUGH_STATION_COUNT - 1,
  );
  const [startMm, endMm] = [trough[Math.floor(position)], trough[Math.ceil(position)]];
  const level = clampValue(heightMm / TROUGH_LEVEL_STEP_MM, TROUGH_LEVELS[0], TROUGH_LEVELS[3]);
  return TROUGH_LEVELS.reduce((sumMm: number, troughLevel, index) => {
    const offsetMm = startMm[index] + (position % 1) * (endMm[index] - startMm[index]);
    return sumMm + offsetMm * Math.max(1 - Math.abs(level - troughLevel), 0);
  }, 0);
}
