import { createBoxMask, listMaskVoxels } from "@test/builders/mask";
import { createSegmentLayers } from "../segment-layers";
import { acceptSegment, createProposedSegment, editSegment } from "../segment-review";
import type { Segment } from "@/core/study/records/segment";

const createRowMask = (startX: number, endX: number) => createBoxMask([startX, 0, 0], [endX, 1, 1]);

const BRIDGED_CANAL = createProposedSegment(
  { id: "canal", label: "canal", name: "Canal", color: "#FF0000", opacity: 1, isVisible: true },
  createRowMask(0, 5),
  createRowMask(2, 4),
);

function describeLayers(segment: Segment) {
  return createSegmentLayers([segment]).map(({ mask, isDashed = false }) => ({
    isDashed,
    columns: listMaskVoxels(mask).map(([x]) => x),
  }));
}

test("a bridged stretch is a dashed layer of its own", () => {
  expect(describeLayers(BRIDGED_CANAL)).toEqual([
    { isDashed: false, columns: [0, 1, 4] },
    { isDashed: true, columns: [2, 3] },
  ]);
});

test("an erased part of a bridge is not drawn", () => {
  const segment = editSegment(BRIDGED_CANAL, createRowMask(0, 3));

  expect(describeLayers(segment)).toContainEqual({ isDashed: true, columns: [2] });
});

test("an accepted canal is solid", () => {
  expect(describeLayers(acceptSegment(BRIDGED_CANAL))).toEqual([
    { isDashed: false, columns: [0, 1, 2, 3, 4] },
  ]);
});

test("a hidden segment has no layer", () => {
  expect(describeLayers({ ...BRIDGED_CANAL, isVisible: false })).toEqual([]);
});
