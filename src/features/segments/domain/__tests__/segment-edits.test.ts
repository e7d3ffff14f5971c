import { createAnatomyProposal } from "@test/builders/anatomy-proposal";
import { createBoxMask, createMaskGrid } from "@test/builders/mask";
import { computeMaskVolumeMm3 } from "@/core/mask/mask-statistics";
import type { NerveTrace } from "@/core/study/records/nerve-trace";
import type { Segment } from "@/core/study/records/segment";
import { EMPTY_DOCUMENT } from "@/core/study/review-document";
import { acceptSegment, editSegment } from "@/core/study/segments/segment-review";
import { createCustomSegment, createTracedSegment } from "../create-segment";
import { applyProposal, discardSegment } from "../segment-edits";

const GRID = createMaskGrid();
const PROPOSAL = createAnatomyProposal(GRID);
const EDITED_MASK = createBoxMask([0, 0, 0], [3, 3, 3]);
const TRACE: NerveTrace = {
  id: "trace",
  side: "left",
  diameterMm: 2,
  points: [
    { positionMm: [2, 2, 1], isConfirmed: true },
    { positionMm: [2, 2, 2.5], isConfirmed: true },
  ],
};

function proposeOver(segments: Segment[], isReplacingReviewed = false): readonly Segment[] {
  return applyProposal({ ...EMPTY_DOCUMENT, segments }, PROPOSAL, {
    presetName: "natural",
    isReplacingReviewed,
  }).segments;
}

function discardOnlySegment(segment: Segment): readonly Segment[] {
  return discardSegment({ ...EMPTY_DOCUMENT, segments: [segment] }, segment).segments;
}

const [, , CANAL] = proposeOver([]);
const EDITED_CANAL = editSegment(CANAL, EDITED_MASK);

describe("applyProposal", () => {
  test("adds a proposed segment for each structure that was found", () => {
    expect(proposeOver([])).toMatchObject([
      { name: "Lower jaw", status: "proposed", color: "#D9C7A3" },
      { name: "Lower teeth", status: "proposed", color: "#BFEAF2" },
      { name: "Mandibular canal", status: "proposed", color: "#FF5D5D" },
    ]);
  });

  test.each([
    ["edited", EDITED_CANAL],
    ["accepted", acceptSegment(EDITED_CANAL)],
  ])("keeps an %s segment by default", (_status, segment) => {
    expect(proposeOver([segment])).toContain(segment);
  });

  test("replaces an edited mask on request, and keeps the segment's color", () => {
    const [, , canal] = proposeOver([{ ...EDITED_CANAL, color: "#00FF00" }], true);

    expect(canal).toEqual({ ...CANAL, color: "#00FF00" });
  });

  test("keeps the canal on top of a jaw that is proposed after it", () => {
    expect(proposeOver([EDITED_CANAL]).at(-1)).toBe(EDITED_CANAL);
  });

  test("never replaces a canal that was made from a nerve trace", async () => {
    const tracedCanal = await createTracedSegment(GRID, TRACE, "natural");

    expect(proposeOver([tracedCanal], true)).toContain(tracedCanal);
  });
});

describe("discardSegment", () => {
  test("returns an edited proposal to the model's mask", () => {
    expect(discardOnlySegment(EDITED_CANAL)).toEqual([CANAL]);
  });

  test("returns a segment to its last accepted mask", () => {
    const acceptedCanal = acceptSegment(EDITED_CANAL);

    expect(discardOnlySegment(editSegment(acceptedCanal, CANAL.mask))).toEqual([acceptedCanal]);
  });

  test.each([
    ["an unedited proposal", CANAL],
    ["a custom segment that was never accepted", createCustomSegment(GRID, "Cyst", "natural")],
  ])("removes %s", (_name, segment) => {
    expect(discardOnlySegment(segment)).toEqual([]);
  });
});

test("a traced segment has the volume of a capsule with the trace's diameter", async () => {
  const { mask } = await createTracedSegment(
    createMaskGrid({ spacingMm: [0.1, 0.1, 0.1] }),
    TRACE,
    "natural",
  );

  const expectedMm3 = Math.PI * 1.5 + (4 / 3) * Math.PI;
  expect(computeMaskVolumeMm3(mask) / expectedMm3).toBeCloseTo(1, 1);
});
