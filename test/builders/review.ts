import { randomUUID } from "node:crypto";
import { createOrthogonalPlane } from "@/core/geometry/slice-plane";
import type { Annotation } from "@/core/study/records/annotation";
import { endoToothSchema } from "@/core/study/records/endo";
import type { Segment } from "@/core/study/records/segment";
import type { Study } from "@/core/study/records/study";
import { viewStateSchema } from "@/core/study/records/view-state";
import { EMPTY_DOCUMENT, type ReviewDocument } from "@/core/study/review-document";
import type { Review } from "@/core/study/states/state-files";
import { createBoxMask } from "./mask";

export function createDistanceRecord(lengthMm: number): Annotation {
  return {
    id: randomUUID(),
    kind: "distance",
    plane: "axial",
    slicePlane: createOrthogonalPlane("axial", [0, 0, 0]),
    slab: { thicknessMm: 0, mode: "average" },
    pointsMm: [
      [0, 0, 0],
      [lengthMm, 0, 0],
    ],
    labelPositionMm: null,
    text: "",
  };
}

/** Its mask is a cube of 8 voxels a side. */
export function createAcceptedSegment(study: Study, overrides: Partial<Segment> = {}): Segment {
  const mask = createBoxMask([4, 4, 4], [12, 12, 12], study);
  return {
    id: randomUUID(),
    label: "lowerJaw",
    name: "Lower jaw",
    color: "#D9C7A3",
    opacity: 0.4,
    isVisible: true,
    status: "accepted",
    mask,
    acceptedMask: mask,
    proposedMask: null,
    bridgedMask: null,
    ...overrides,
  };
}

export function createReview(records: Partial<ReviewDocument> = {}): Review {
  return {
    document: { ...EMPTY_DOCUMENT, ...records },
    view: viewStateSchema.parse({
      crosshairMm: [1, 2, 3],
      window: { center: 500, width: 2000, isInverted: false },
    }),
  };
}

/** Holds one record of every kind, and a second segment that belongs to its Endo tooth. */
export function createCompleteReview(study: Study): Review {
  const toothId = randomUUID();
  return createReview({
    annotations: [createDistanceRecord(10)],
    arches: [
      {
        id: randomUUID(),
        jaw: "lower",
        source: "manual",
        pointsMm: [
          [-10, 5, 0],
          [0, -10, 0],
          [10, 5, 0],
        ],
        thicknessMm: 15,
      },
    ],
    nerveTraces: [
      {
        id: randomUUID(),
        side: "left",
        diameterMm: 3,
        points: [{ positionMm: [8, 4, -6], isConfirmed: false }],
      },
    ],
    segments: [
      createAcceptedSegment(study),
      createAcceptedSegment(study, { label: "pulp", name: "Pulp", toothId }),
    ],
    teeth: [
      endoToothSchema.parse({
        id: toothId,
        targetMm: [-8, 0, 0],
        toothNumber: "46",
        note: "Curved root",
      }),
    ],
    canalTraces: [
      {
        id: randomUUID(),
        toothId,
        name: "MB1",
        pointsMm: [
          [-8, 0, 0],
          [-8, 0, -9],
        ],
        note: "",
      },
    ],
    reportComments: "Please review the lower right molar.",
  });
}
