import { createOrthogonalPlane } from "@/core/geometry/slice-plane";
import { getCropBox } from "@/core/scene/surface-content";
import { UNCROPPED_RANGES } from "@/core/study/records/surface-view";
import { createMaskGrid } from "@test/builders/mask";
import { findCropFace, moveCropFace } from "../crop-faces";
import { buildCropOutline } from "../crop-shapes";

const GRID = createMaskGrid();
const BOX = { start: [5, 10, 15], end: [25, 30, 35] } as const;

/** Screen positions equal voxel boundaries. */
function createAxialViewport(zMm: number) {
  return {
    plane: createOrthogonalPlane("axial", [19.5, 19.5, zMm]),
    size: { widthPt: 40, heightPt: 40 },
    mmPerPt: 1,
  };
}

test("finds the patient's right at the last column of a mirrored grid", () => {
  const grid = createMaskGrid({ orientation: [-1, 0, 0, 0, 1, 0] });

  expect(findCropFace(grid, [-1, 0, 0])).toEqual({ axis: 0, bound: "end" });
});

test.each([
  ["one voxel before the opposite face", 99, 39],
  ["at the edge of the grid", -5, 0],
])("stops a face %s", (_title, index, expectedIndex) => {
  const cropRanges = moveCropFace(GRID, UNCROPPED_RANGES, { axis: 1, bound: "start" }, index);

  expect(getCropBox(GRID, cropRanges).start).toEqual([0, expectedIndex, 0]);
});

test("puts a handle on each corner of the box's section", () => {
  const shapes = buildCropOutline(GRID, BOX, createAxialViewport(20), true);

  const handles = shapes.flatMap((shape) =>
    shape.kind === "circle" ? shape.centerPt.map(Math.round).join() : [],
  );
  expect(handles.sort()).toEqual(["25,10", "25,30", "5,10", "5,30"]);
});

test("draws no outline on a slice that misses the box", () => {
  expect(buildCropOutline(GRID, BOX, createAxialViewport(3), true)).toEqual([]);
});
