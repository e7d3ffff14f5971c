import type { SlicePlane } from "@/core/geometry/slice-plane";
import { addVectors, normalizeVector, scaleVector, type Vec3 } from "@/core/geometry/vector";
import { convertVoxelToPatient } from "@/core/geometry/voxel-grid";
import { getBlockIndex } from "@/core/mask/mask";
import { findShortestInterval } from "@/core/volume/shortest-interval";
import { MAX_BLOCK_VALUE, type BlockMaxima } from "./block-maxima";

/** Fewer than the blocks that a dentition's enamel touches, at any block size. */
const DENSEST_BLOCK_COUNT = 200;
const MIN_BLOCK_COUNT = 8;
/** Rise over run, from front to back. */
const CANDIDATE_SLOPES = [0, 0.1, -0.1, 0.2, -0.2, 0.3, -0.3, 0.4, 0.5];
const INLIER_SHARE = 0.6;
const INCISOR_SHARE = 0.1;
const INCISORS_TO_CENTER_MM = 20;

function listDensestPoints({ grid, values }: BlockMaxima, minDensity: number): Vec3[] {
  // The cone beam barely covers the first and last slices, whose noise can exceed enamel.
  const layerLength = grid.dims[0] * grid.dims[1];
  const innerValues = values.subarray(layerLength, -layerLength);
  const minValue = Math.max(
    minDensity * MAX_BLOCK_VALUE,
    innerValues.slice().sort().at(-DENSEST_BLOCK_COUNT) ?? 0,
  );
  const keys: number[] = [];
  for (let index = 0; index < innerValues.length; index++) {
    if (innerValues[index] >= minValue) keys.push(layerLength + index);
  }
  const stride = Math.ceil(keys.length / (2 * DENSEST_BLOCK_COUNT));
  return keys
    .filter((_, index) => index % stride === 0)
    .map((key) => convertVoxelToPatient(grid, getBlockIndex(grid.dims, key)));
}

/**
 * Returns the middle of the thinnest slab, level from left to right, that holds most of the densest
 * blocks, so that a dense chin or an implant does not tilt it. Its origin is near the center of the
 * dental arch. Returns null when few blocks reach `minDensity`.
 */
export function estimateOcclusalPlane(blocks: BlockMaxima, minDensity: number): SlicePlane | null {
  const pointsMm = listDensestPoints(blocks, minDensity);
  if (pointsMm.length < MIN_BLOCK_COUNT) return null;
  const slabs = CANDIDATE_SLOPES.map((slope) => {
    const heightsMm = pointsMm.map(([, y, z]) => z - slope * y).sort((a, b) => a - b);
    const [bottomMm, topMm] = findShortestInterval(heightsMm, INLIER_SHARE);
    return { slope, bottomMm, thicknessMm: topMm - bottomMm };
  });
  const [{ slope, bottomMm, thicknessMm }] = slabs.sort((a, b) => a.thicknessMm - b.thicknessMm);
  const frontToBackMm = pointsMm
    .filter(([, y, z]) => z - slope * y >= bottomMm && z - slope * y - bottomMm <= thicknessMm)
    .sort((a, b) => a[1] - b[1]);
  const incisorsMm = frontToBackMm.slice(0, Math.ceil(frontToBackMm.length * INCISOR_SHARE));
  const [x, incisorY] = scaleVector(incisorsMm.reduce(addVectors), 1 / incisorsMm.length);
  const y = incisorY + INCISORS_TO_CENTER_MM;
  return {
    originMm: [x, y, bottomMm + thicknessMm / 2 + slope * y],
    rightAxis: [1, 0, 0],
    downAxis: normalizeVector([0, 1, slope]),
  };
}
