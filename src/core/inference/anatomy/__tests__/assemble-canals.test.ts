import { createBoxMask, createMaskGrid } from "@test/builders/mask";
import type { Vec3 } from "@/core/geometry/vector";
import { convertPatientToVoxel } from "@/core/geometry/voxel-grid";
import { applyBrushStroke } from "@/core/mask/brush-stroke";
import { splitComponents } from "@/core/mask/connected-components";
import { createEmptyMask, hasVoxel, isMaskEmpty, type Mask } from "@/core/mask/mask";
import { assembleCanals } from "../assemble-canals";

type Line = readonly [Vec3, Vec3];

const GRID = createMaskGrid({
  dims: [160, 200, 40],
  spacingMm: [0.5, 0.5, 0.5],
  originMm: [-40, -10, -10],
});
const RIGHT_JAW: Line = [
  [0, 0, 0],
  [-30, 80, 0],
];
const LEFT_JAW: Line = [
  [0, 0, 0],
  [30, 80, 0],
];
const WHOLE_JAW = createTubes([RIGHT_JAW, LEFT_JAW], 5);

function createTubes(lines: readonly Line[], radiusMm = 1.4): Mask {
  return lines.reduce(
    (mask, [startMm, endMm]) =>
      applyBrushStroke(mask, { startMm, endMm, radiusMm, operation: "paint" }),
    createEmptyMask(GRID),
  );
}

function createLine(xMm: number, startYMm: number, endYMm: number): Line {
  return [
    [xMm, startYMm, 0],
    [xMm, endYMm, 0],
  ];
}

function hasPoint(mask: Mask, pointMm: Vec3): boolean {
  return hasVoxel(mask, convertPatientToVoxel(GRID, pointMm));
}

const BROKEN_CANAL = createTubes([createLine(-20, 20, 45), createLine(-20, 53, 70)]);

test("two whole canals are kept without bridges", async () => {
  const voxels = createTubes([createLine(-20, 20, 70), createLine(20, 20, 70)]);

  const canals = await assembleCanals(voxels, WHOLE_JAW);

  expect(canals).toMatchObject({ mask: voxels, canalSides: ["right", "left"], bridges: [] });
});

test.each([
  ["right", "a whole jaw", -20, WHOLE_JAW],
  ["left", "a whole jaw", 20, WHOLE_JAW],
  ["right", "a scan of one side", -12, createTubes([RIGHT_JAW], 5)],
  ["left", "a scan of one side", 12, createTubes([LEFT_JAW], 5)],
])("names the %s canal in %s", async (side, _field, xMm, jaw) => {
  const { canalSides } = await assembleCanals(createTubes([createLine(xMm, 20, 50)]), jaw);

  expect(canalSides).toEqual([side]);
});

test.each([
  ["right", -1],
  ["left", 1],
])("names the %s canal in a ramus whose front is lateral to it", async (side, sign) => {
  const backMm: Vec3 = [28 * sign, 70, 0];
  const ramus = createTubes([[[28 * sign, 40, 0], backMm]], 8);
  const canal = createTubes([[[22 * sign, 48, 0], backMm]]);

  expect((await assembleCanals(canal, ramus)).canalSides).toEqual([side]);
});

test.each([
  ["right", -1],
  ["left", 1],
])("names a nearly sagittal %s canal from its offset", async (side, sign) => {
  const jaw = createTubes(
    [
      [
        [16 * sign, 12, 0],
        [24 * sign, 42, 0],
      ],
    ],
    8,
  );
  const canal = createTubes([
    [
      [25 * sign, 15, 0],
      [23 * sign, 38, 0],
    ],
  ]);

  expect((await assembleCanals(canal, jaw)).canalSides).toEqual([side]);
});

test("a broken canal becomes one connected path", async () => {
  const { mask } = await assembleCanals(BROKEN_CANAL, WHOLE_JAW);

  expect(await splitComponents(mask, {})).toHaveLength(1);
  expect([20, 70].map((yMm) => hasPoint(mask, [-20, yMm, 0]))).toEqual([true, true]);
});

test("a bridge runs between the facing ends of the fragments", async () => {
  const { bridges } = await assembleCanals(BROKEN_CANAL, WHOLE_JAW);

  const [startMm, endMm] = [45, 53].map((yMm) =>
    [-20, yMm, 0].map((value): unknown => expect.closeTo(value, 0)),
  );
  expect(bridges).toEqual([{ side: "right", startMm, endMm }]);
});

test("only the added voxels are marked as bridged", async () => {
  const { bridgedMask } = await assembleCanals(BROKEN_CANAL, WHOLE_JAW);

  expect([45, 49, 53].map((yMm) => hasPoint(bridgedMask, [-20, yMm, 0]))).toEqual([
    false,
    true,
    false,
  ]);
});

test.each([
  ["beside the canal", createLine(-12, 30, 42)],
  ["20 mm past its end", createLine(-20, 70, 80)],
])("drops a fragment %s", async (_position, strayLine) => {
  const canalLine = createLine(-20, 10, 50);

  const { mask } = await assembleCanals(createTubes([canalLine, strayLine]), WHOLE_JAW);

  expect(mask).toEqual(createTubes([canalLine]));
});

test.each([
  ["a short piece", [createLine(-20, 30, 38)]],
  [
    "pieces that are mostly gaps",
    [createLine(-20, 10, 15), createLine(-20, 28, 34), createLine(-20, 47, 52)],
  ],
])("reports no canal for %s", async (_name, lines) => {
  const { mask, canalSides } = await assembleCanals(createTubes(lines), WHOLE_JAW);

  expect(canalSides).toEqual([]);
  expect(isMaskEmpty(mask)).toBe(true);
});

describe("in a right jaw that the scan cuts off at y = 70 mm", () => {
  const chin = {
    startMm: [0, -5, 0],
    endMm: [-20, 5, 0],
    radiusMm: 4,
    operation: "paint",
  } as const;
  const jaw = applyBrushStroke(createBoxMask([26, 28, 4], [55, 160, 36], GRID), chin);

  async function findOpenEnds(lines: readonly Line[]) {
    return (await assembleCanals(createTubes(lines), jaw)).openEnds;
  }

  test("a canal that stops inside the bone has an open end there", async () => {
    const pointMm = [-21, 40, 0].map((value): unknown => expect.closeTo(value, 0));

    expect(await findOpenEnds([createLine(-21, 40, 68)])).toEqual([
      { side: "right", end: "anterior", pointMm },
    ]);
  });

  test("the two sides of a bridge are not open ends", async () => {
    const openEnds = await findOpenEnds([createLine(-21, 10, 35), createLine(-21, 43, 55)]);

    expect(openEnds.map(({ end, pointMm }) => [end, Math.round(pointMm[1])])).toEqual([
      ["anterior", 10],
      ["posterior", 55],
    ]);
  });

  test("a canal that loops back to the buccal surface has no open end", async () => {
    const loop: Line = [
      [-21, 20, 0],
      [-26, 24, 0],
    ];

    expect(await findOpenEnds([createLine(-21, 20, 68), loop])).toEqual([]);
  });
});
