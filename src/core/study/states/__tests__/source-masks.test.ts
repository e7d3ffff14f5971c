import { randomUUID } from "node:crypto";
import { downsampleGrid } from "@/core/dicom/pixels/downsample";
import { computeDistance, type Vec3 } from "@/core/geometry/vector";
import { applyBrushStroke } from "@/core/mask/brush-stroke";
import { hasVoxel } from "@/core/mask/mask";
import { acceptSegment, editSegment } from "@/core/study/segments/segment-review";
import { createMask, listMaskVoxels } from "@test/builders/mask";
import { createPhantomStudy } from "@test/builders/phantom-volume";
import { createAcceptedSegment, createReview } from "@test/builders/review";
import { createNodeServices } from "@test/services/node-services";
import { loadState, saveState } from "../state-repository";

const identity = { id: randomUUID(), name: "State" };
const study = createPhantomStudy({ dims: [40, 40, 40], originMm: [0, 0, 0] });
const reducedStudy = { ...study, ...downsampleGrid(study, 3) };

const SECOND_BALL_CENTER: Vec3 = [30, 30, 30];
const isInFirstBall = (voxelIndex: Vec3) => computeDistance(voxelIndex, [9, 9, 9]) < 5;
const isInSecondBall = (voxelIndex: Vec3) => computeDistance(voxelIndex, SECOND_BALL_CENTER) < 5;

/** Saves two balls, edits them in the reduced study, and reopens them in the full one. */
async function editAtReducedResolution(operation: "paint" | "erase", centerMm: Vec3) {
  const services = createNodeServices();
  const mask = createMask((voxelIndex) => isInFirstBall(voxelIndex) || isInSecondBall(voxelIndex));
  const segments = [createAcceptedSegment(study, { mask, acceptedMask: mask })];
  await saveState(services, study, identity, createReview({ segments }));

  const [segment] = (await loadState(services, reducedStudy, identity.id)).document.segments;
  const stroke = { operation, startMm: centerMm, endMm: centerMm, radiusMm: 6 };
  const editedSegment = acceptSegment(editSegment(segment, applyBrushStroke(segment.mask, stroke)));
  await saveState(services, reducedStudy, identity, createReview({ segments: [editedSegment] }));

  return (await loadState(services, study, identity.id)).document.segments[0].mask;
}

test("erasing one part at reduced resolution leaves exactly the other part", async () => {
  const mask = await editAtReducedResolution("erase", SECOND_BALL_CENTER);

  expect(listMaskVoxels(mask)).toEqual(listMaskVoxels(createMask(isInFirstBall)));
});

test("what is painted at reduced resolution is in the full-resolution mask", async () => {
  const mask = await editAtReducedResolution("paint", [30, 9, 9]);

  expect(hasVoxel(mask, [31, 10, 8])).toBe(true);
});
