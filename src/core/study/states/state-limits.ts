import { computeDistance, computeDot, type Vec3 } from "@/core/geometry/vector";
import { getGridCenterMm, type VoxelGrid } from "@/core/geometry/voxel-grid";
import type { Arch } from "@/core/study/records/arch";
import { RecordError } from "@/core/study/records/record-file";
import type { CollectionName, ReviewDocument } from "@/core/study/review-document";

/** Each limit is far above what reviewing a head produces. */
const MAX_OFFSET_MM = 1000;
const MAX_TRACE_POINT_COUNT = 1000;
const MAX_NERVE_DIAMETER_MM = 20;
/** Of each collection that every frame draws whole, which is all but the annotations. */
const MAX_RECORD_COUNT = 500;
const AXIS_TOLERANCE = 0.01;

export function isNearGrid(grid: VoxelGrid, pointMm: Vec3): boolean {
  const centerMm = getGridCenterMm(grid);
  const radiusMm = computeDistance(centerMm, grid.originMm);
  return computeDistance(centerMm, pointMm) <= radiusMm + MAX_OFFSET_MM;
}

export function areOrthonormal(firstAxis: Vec3, secondAxis: Vec3): boolean {
  return [
    computeDot(firstAxis, firstAxis) - 1,
    computeDot(secondAxis, secondAxis) - 1,
    computeDot(firstAxis, secondAxis),
  ].every((error) => Math.abs(error) <= AXIS_TOLERANCE);
}

export function areOffsetsInRange(offsetsMm: readonly number[]): boolean {
  return offsetsMm.every((offsetMm) => Math.abs(offsetMm) <= MAX_OFFSET_MM);
}

export function isArchValid(grid: VoxelGrid, { pointsMm, axes, trough = [] }: Arch): boolean {
  return (
    pointsMm.every((pointMm) => isNearGrid(grid, pointMm)) &&
    (!axes || areOrthonormal(axes.rightAxis, axes.downAxis)) &&
    areOffsetsInRange(trough.flat())
  );
}

/**
 * Throws `RecordError` for geometry that could blank or hang a view. Only a state file needs this:
 * the records of a stored state came from the app, and their hashes show any damage.
 */
export function assertDocumentInRange(grid: VoxelGrid, document: ReviewDocument): void {
  const arePointsValid = (pointsMm: readonly Vec3[]): boolean =>
    pointsMm.length <= MAX_TRACE_POINT_COUNT && pointsMm.every((point) => isNearGrid(grid, point));
  const areRecordsValid = <Item>(
    records: readonly Item[],
    isValid: (record: Item) => boolean,
  ): boolean => records.length <= MAX_RECORD_COUNT && records.every(isValid);

  const validityByCollection: Record<CollectionName, boolean> = {
    annotations: document.annotations.every(
      ({ pointsMm, labelPositionMm, slicePlane: { originMm, rightAxis, downAxis } }) =>
        arePointsValid([...pointsMm, originMm, labelPositionMm ?? originMm]) &&
        areOrthonormal(rightAxis, downAxis),
    ),
    arches: areRecordsValid(document.arches, (arch) => isArchValid(grid, arch)),
    nerveTraces: areRecordsValid(
      document.nerveTraces,
      ({ points, diameterMm }) =>
        diameterMm <= MAX_NERVE_DIAMETER_MM &&
        arePointsValid(points.map(({ positionMm }) => positionMm)),
    ),
    segments: areRecordsValid(document.segments, ({ bridges = [] }) =>
      arePointsValid(bridges.flatMap(({ startMm, endMm }) => [startMm, endMm])),
    ),
    teeth: areRecordsValid(
      document.teeth,
      ({ targetMm, frame }) =>
        arePointsValid([targetMm, frame?.centerMm ?? targetMm]) &&
        (!frame || areOrthonormal(frame.apicalAxis, frame.archAxis)),
    ),
    canalTraces: areRecordsValid(document.canalTraces, ({ pointsMm }) => arePointsValid(pointsMm)),
  };
  for (const [collectionName, isValid] of Object.entries(validityByCollection)) {
    if (!isValid) throw new RecordError("damaged", `document.${collectionName} is out of range`);
  }
}
