import { v4 as createUuid } from "uuid";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import type { AnatomyLabel } from "@/core/inference/anatomy/anatomy-proposal";
import { createTubeMask } from "@/core/mask/brush-stroke";
import { createEmptyMask } from "@/core/mask/mask";
import { SEGMENT_COLOR_PRESETS, type SegmentColorPresetName } from "@/core/settings/segment-colors";
import type { NerveTrace } from "@/core/study/records/nerve-trace";
import type { Segment, SegmentRecord } from "@/core/study/records/segment";
import { createProposedSegment } from "@/core/study/segments/segment-review";
import { CANAL_NAMES } from "./segment-text";

/** Roots and canals show through the jaws. */
const JAW_OPACITY = 0.35;

export function createSegmentRecord(
  label: AnatomyLabel | "custom",
  name: string,
  presetName: SegmentColorPresetName,
): SegmentRecord {
  return {
    id: createUuid(),
    label,
    name,
    color: SEGMENT_COLOR_PRESETS[presetName].colors[label],
    opacity: label === "lowerJaw" || label === "upperJaw" ? JAW_OPACITY : 1,
    isVisible: true,
  };
}

export function createCustomSegment(
  grid: VoxelGrid,
  name: string,
  presetName: SegmentColorPresetName,
): Segment {
  const record = createSegmentRecord("custom", name, presetName);
  return {
    ...createProposedSegment(record, createEmptyMask(grid)),
    status: "edited",
    proposedMask: null,
  };
}

export function isTraceConfirmed({ points }: NerveTrace): boolean {
  return points.length >= 2 && points.every(({ isConfirmed }) => isConfirmed);
}

export async function createTracedSegment(
  grid: VoxelGrid,
  { id, side, points, diameterMm }: NerveTrace,
  presetName: SegmentColorPresetName,
): Promise<Segment> {
  const record = createSegmentRecord("canal", `${CANAL_NAMES[side]} (traced)`, presetName);
  const pointsMm = points.map(({ positionMm }) => positionMm);
  const mask = await createTubeMask(grid, pointsMm, diameterMm / 2);
  return createProposedSegment({ ...record, nerveTraceId: id }, mask);
}
