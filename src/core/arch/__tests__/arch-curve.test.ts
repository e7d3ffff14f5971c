import { computeDistance, type Vec3 } from "@/core/geometry/vector";
import { createJawArch, getJawPointMm } from "@test/builders/jaw-phantom";
import {
  convertArchToPatient,
  convertPatientToArch,
  getArchCurve,
  orientArch,
} from "../arch-curve";

function createCurve(positionsMm: number[], midlineMm?: Vec3) {
  const pointsMm = positionsMm.map((arcPosMm) => getJawPointMm(arcPosMm));
  return getArchCurve(orientArch(createJawArch({ pointsMm, midlineMm })));
}

test.each([-70, -33, -5, 14, 47])("arc position %d is that many mm along the jaw", (arcPosMm) => {
  const curve = getArchCurve(createJawArch());

  const pointMm = convertArchToPatient(curve, { arcPosMm, buccalMm: 3, heightMm: 4 });

  expect(computeDistance(pointMm, getJawPointMm(arcPosMm, 3, -5))).toBeLessThan(0.25);
});

test("a patient point survives conversion to the arch and back", () => {
  const curve = getArchCurve(createJawArch());
  const pointMm = getJawPointMm(-12.3, 6, -20);

  const result = convertArchToPatient(curve, convertPatientToArch(curve, pointMm));

  expect(computeDistance(result, pointMm)).toBeLessThan(0.01);
});

test("the midline of an arch with one longer side is still between the central incisors", () => {
  const curve = createCurve([-24, -12, 0, 12, 24, 45, 80]);

  expect(curve.startMm).toBeCloseTo(-24, 0);
});

test("arc positions start at a stored midline that is off the curve's front", () => {
  const curve = createCurve([-40, -24, -12, 0, 12, 24, 40], getJawPointMm(4));

  expect([curve.startMm, curve.endMm]).toEqual([expect.closeTo(-44, 0), expect.closeTo(36, 0)]);
});

test("an arch that no longer reaches its stored midline is measured from its mesial end", () => {
  expect(createCurve([18, 35, 55], getJawPointMm(0)).arcOrigin).toBe("mesialEnd");
});

test.each([
  { positionsMm: [-55, -35, -18], startMm: -37, endMm: 0 },
  { positionsMm: [-18, -35, -55], startMm: -37, endMm: 0 },
  { positionsMm: [55, 35, 18], startMm: 0, endMm: 37 },
  { positionsMm: [18, 35, 55], startMm: 0, endMm: 37 },
])(
  "one side drawn through $positionsMm is measured from its mesial end",
  ({ positionsMm, startMm, endMm }) => {
    expect(createCurve(positionsMm)).toMatchObject({
      arcOrigin: "mesialEnd",
      startMm: expect.closeTo(startMm, 0),
      endMm: expect.closeTo(endMm, 0),
    });
  },
);

test("a right side that turns outward into the ramus has negative arc positions", () => {
  const pointsMm: Vec3[] = [
    [-20, 0, 0],
    [-27, 20, 0],
    [-44, 36, 0],
  ];

  const curve = getArchCurve(orientArch(createJawArch({ pointsMm })));

  expect(curve).toMatchObject({ arcOrigin: "mesialEnd", endMm: 0 });
});

test("a gently curved row of right molars has a side", () => {
  const pointsMm: Vec3[] = [
    [-26, 40, 0],
    [-25.3, 20, 0],
    [-23, 0, 0],
  ];

  const curve = getArchCurve(createJawArch({ pointsMm }));

  expect(curve).toMatchObject({ arcOrigin: "mesialEnd", endMm: 0 });
});

test("a straight line from front to back claims neither side", () => {
  const arch = createJawArch({
    pointsMm: [
      [20, 0, 0],
      [21, 30, 0],
    ],
  });

  expect(getArchCurve(orientArch(arch)).arcOrigin).toBe("firstPoint");
});
