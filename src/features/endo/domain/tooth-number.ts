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

/** The notation is the user's own, so a number can have two quadrants, and other text has none. */
function listQuadrants(toothNumber: string): (typeof QUADRANTS)[number][] {
  const fdiIndex = (Number(toothNumber[0]) - 1) % QUADRANTS.length;
  const universalIndex = Math.floor((Number(toothNumber) - 1) / TEETH_PER_QUADRANT);
  return [
    ...(FDI_PATTERN.test(toothNumber) ? [QUADRANTS[fdiIndex]] : []),
    ...(UNIVERSAL_PATTERN.test(toothNumber) ? [QUADRANTS[universalIndex]] : []),
  ];
}

/** Whether the tooth's number contradicts its jaw or side in every notation that has that number. */
export function hasNumberConflict(tooth: EndoTooth): boolean {
  const quadrants = listQuadrants(tooth.toothNumber.trim());
  return (
    quadrants.length > 0 &&
    !quadrants.some(({ jaw, side }) => (tooth.jaw ?? jaw) === jaw && (tooth.side ?? side) === side)
  );
}
