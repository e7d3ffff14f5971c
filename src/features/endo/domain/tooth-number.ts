import type { EndoTooth } from "@/core/study/records/endo";

/** In the order of both FDI and Universal numbers. */
const QUADRANTS = [
  { jaw: "upper", side: "right" },
  { jaw: "upper", side: "left" },
  { jaw: "lower", side: "left" },
  { jaw: "lower", side: "right" },
] as const;
const TEETH_PER_QUADRANT = 8;
/** Permanent teeth, then primary teeth. */
const FDI_PATTERN = /^([1-4][1-8]|[5-8][1-5])$/;
/** Excludes 1 to 8, which are in every quadrant in Palmer notation. */
const UNIVERSAL_PATTERN = /^(9|[12]\d|3[0-2])$/;

type Quadrant = (typeof QUADRANTS)[number];

/** The notation is the user's own, so a number can have two quadrants, and other text has none. */
function listQuadrants(tooth: EndoTooth): Quadrant[] {
  const toothNumber = tooth.toothNumber.trim();
  const fdiIndex = (Number(toothNumber[0]) - 1) % QUADRANTS.length;
  const universalIndex = Math.floor((Number(toothNumber) - 1) / TEETH_PER_QUADRANT);
  return [
    ...(FDI_PATTERN.test(toothNumber) ? [QUADRANTS[fdiIndex]] : []),
    ...(UNIVERSAL_PATTERN.test(toothNumber) ? [QUADRANTS[universalIndex]] : []),
  ];
}

function isPossible(tooth: EndoTooth, { jaw, side }: Quadrant): boolean {
  return (tooth.jaw ?? jaw) === jaw && (tooth.side ?? side) === side;
}

/** Whether the tooth's number contradicts its jaw or side in every notation that has that number. */
export function hasNumberConflict(tooth: EndoTooth): boolean {
  const quadrants = listQuadrants(tooth);
  return quadrants.length > 0 && !quadrants.some((quadrant) => isPossible(tooth, quadrant));
}

/**
 * Takes a missing jaw or side from a number that has only one reading. Choosing the reading that
 * fits the jaw would turn a mistyped FDI 26 into Universal 26, which is on the other side.
 */
export function completeQuadrant(tooth: EndoTooth): EndoTooth {
  const quadrants = listQuadrants(tooth);
  const isCertain = quadrants.length === 1 && isPossible(tooth, quadrants[0]);
  return isCertain ? { ...tooth, ...quadrants[0] } : tooth;
}
