import { translatePoint, type Vec3 } from "@/core/geometry/vector";
import { convertPatientToVoxel } from "@/core/geometry/voxel-grid";
import { hasVoxel, type Mask } from "@/core/mask/mask";
import type { CanalSide, OpenCanalEnd } from "@/core/study/records/segment";
import type { FragmentEnd } from "./canal-fragment";
import type { CanalPath } from "./canal-path";

/** Less than a canal's radius plus the cortex that covers it between the foramina. */
const MAX_EXIT_DISTANCE_MM = 2;
/** In patient coordinates, x increases toward the patient's left. */
const BUCCAL_X_SIGNS = { right: -1, left: 1 } as const;

/** True when the bone ends ahead, as at the edge of the scan, or toward the foramen. */
function isLeavingBone(end: FragmentEnd, foramenDirection: Vec3, lowerJaw: Mask): boolean {
  return [end.direction, foramenDirection].some((direction) =>
    end.nearbyPointsMm.some((pointMm) => {
      const probeMm = translatePoint(pointMm, direction, MAX_EXIT_DISTANCE_MM);
      return !hasVoxel(lowerJaw, convertPatientToVoxel(lowerJaw.grid, probeMm));
    }),
  );
}

/** Returns the ends of `path` that stop inside `lowerJaw`, which includes its canals. */
export function findOpenEnds(path: CanalPath, side: CanalSide, lowerJaw: Mask): OpenCanalEnd[] {
  const [anterior, posterior] = [...path.ends].sort((a, b) => a.pointMm[1] - b.pointMm[1]);
  const openEnds: OpenCanalEnd[] = [];
  // The mental foramen opens buccally, and the mandibular foramen lingually.
  if (!isLeavingBone(anterior, [BUCCAL_X_SIGNS[side], 0, 0], lowerJaw)) {
    openEnds.push({ side, end: "anterior", pointMm: anterior.pointMm });
  }
  if (!isLeavingBone(posterior, [-BUCCAL_X_SIGNS[side], 0, 0], lowerJaw)) {
    openEnds.push({ side, end: "posterior", pointMm: posterior.pointMm });
  }
  return openEnds;
}
