import { createEmptyMask } from "@/core/mask/mask";
import { createBoxMask, createMaskGrid } from "@test/builders/mask";
import { createAcceptedSegment, createReview } from "@test/builders/review";
import { acceptAllSegments, selectAcceptedWork } from "../accepted-work";

const createDocument = (overrides) =>
  createReview({ segments: [createAcceptedSegment(createMaskGrid(), overrides)] }).document;

test("keeps a fully accepted document by identity, so that it counts as saved", () => {
  const document = createDocument({});

  expect(selectAcceptedWork(document)).toBe(document);
});

test("leaves out a segment that was never accepted", () => {
  const document = createDocument({ status: "proposed", acceptedMask: null });

  expect(selectAcceptedWork(document).segments).toEqual([]);
});

test("stores an edited segment as it was last accepted", () => {
  const document = createDocument({ status: "edited", mask: createBoxMask([0, 0, 0], [1, 1, 1]) });

  expect(selectAcceptedWork(document).segments[0].mask).toBe(document.segments[0].acceptedMask);
});

test("accepting all never replaces an accepted mask with an empty one", () => {
  const document = createDocument({ status: "edited", mask: createEmptyMask(createMaskGrid()) });

  expect(acceptAllSegments(document).segments[0]).toBe(document.segments[0]);
});
