import { computeDistance, type Vec3 } from "@/core/geometry/vector";
import { convertPatientToScreen } from "@/core/geometry/viewport";
import type { StudySession } from "@/workspace/session/study-session";
import { getArch, getPanorama, getSection, setUpArchSessions, touchPane } from "@test/arch-session";
import { getJawPointMm, locateOnJaw } from "@test/builders/jaw-phantom";
import { listLabelTexts } from "@test/builders/phantom-scene";
import { selectCanal, selectMode, updateSection } from "../arch-actions";
import { isOnPanoramaImage, startPanoramaNerveDrag, startSectionNerveDrag } from "../nerve-tool";

const createSession = setUpArchSessions();

function touchPanorama(session: StudySession, ...pathMm: Vec3[]) {
  touchPane(
    getPanorama(session),
    (pointer, { spec }) => startPanoramaNerveDrag(session, getArch(session), spec, pointer),
    ...pathMm,
  );
}

function touchSection(session: StudySession, ...pathMm: Vec3[]) {
  touchPane(
    getSection(session),
    (pointer, { slice }) => startSectionNerveDrag(session, slice, pointer),
    ...pathMm,
  );
}

function getTraces({ store }: StudySession) {
  return store.getState().document.nerveTraces;
}

test.each([
  { arcPosMm: -47, side: "right" },
  { arcPosMm: 47, side: "left" },
])(
  "a tap on the panorama at $arcPosMm mm starts an unconfirmed $side trace",
  ({ arcPosMm, side }) => {
    const session = createSession();

    touchPanorama(session, [arcPosMm, 12, 0]);

    expect(getTraces(session)).toMatchObject([
      { side, diameterMm: 3, points: [{ isConfirmed: false }] },
    ]);
  },
);

test("the panorama counts its unconfirmed points", () => {
  const session = createSession();

  touchPanorama(session, [-47, 12, 0]);

  expect(listLabelTexts(getPanorama(session).shapes)).toContain("1 unconfirmed point");
});

test("points placed out of order are joined along the canal", () => {
  const session = createSession();

  for (const arcPosMm of [-60, -40, -70, -50]) touchPanorama(session, [arcPosMm, 12, 0]);

  const positionsMm = getTraces(session)[0].points.map(({ positionMm }) =>
    Math.round(locateOnJaw(positionMm).arcPosMm),
  );
  expect(positionsMm).toEqual([-70, -60, -50, -40]);
});

test.each([1, 4])(
  "a tap %d mm from the section's unconfirmed point confirms it at the tap",
  (buccalMm) => {
    const session = createSession();
    touchPanorama(session, [-47, 12, 0]);

    touchSection(session, getJawPointMm(-47, buccalMm, -22));

    const { points } = getTraces(session)[0];
    expect(points).toMatchObject([{ isConfirmed: true }]);
    expect(computeDistance(points[0].positionMm, getJawPointMm(-47, buccalMm, -22))).toBeLessThan(
      0.2,
    );
  },
);

test("a confirmed point that is dragged on the panorama keeps its depth but is unconfirmed", () => {
  const session = createSession();
  updateSection(session, { arcPosMm: 47 });
  touchSection(session, getJawPointMm(47, 4, -21));

  touchPanorama(session, [47, 12, 0], [60, 8, 0]);

  const [{ positionMm, isConfirmed }] = getTraces(session)[0].points;
  expect({ ...locateOnJaw(positionMm), isConfirmed }).toEqual({
    arcPosMm: expect.closeTo(60, 0),
    buccalMm: expect.closeTo(4, 1),
    isConfirmed: false,
  });
});

test.each([
  { arcPosMm: -47, depthMm: 12, isOnImage: true },
  { arcPosMm: -150, depthMm: 12, isOnImage: false },
  { arcPosMm: -47, depthMm: 150, isOnImage: false },
])(
  "the panorama at $arcPosMm mm and a depth of $depthMm mm shows the scan: $isOnImage",
  ({ arcPosMm, depthMm, isOnImage }) => {
    const session = createSession();
    const { spec } = getPanorama(session);

    const positionPt = convertPatientToScreen(spec.viewport, [arcPosMm, depthMm, 0]);

    expect(isOnPanoramaImage(session.study, spec, positionPt)).toBe(isOnImage);
  },
);

test.each([
  { arcPosMm: 47, expectedTitle: "Lower left · 47 mm from midline" },
  { arcPosMm: 0, expectedTitle: "Lower right · 28 mm from midline" },
])(
  "from the section at $arcPosMm mm, Nerve opens $expectedTitle",
  ({ arcPosMm, expectedTitle }) => {
    const session = createSession();
    updateSection(session, { arcPosMm });

    selectMode(session, "nerve");

    expect(getSection(session).title).toBe(expectedTitle);
  },
);

test("choosing the other canal mirrors the section", () => {
  const session = createSession();
  updateSection(session, { arcPosMm: 47 });

  selectCanal(session, "right");

  expect(getSection(session).title).toBe("Lower right · 47 mm from midline");
});

test("undo removes the last point", () => {
  const session = createSession();
  touchPanorama(session, [-60, 8, 0]);
  touchPanorama(session, [-47, 12, 0]);

  session.undo();

  expect(getTraces(session)[0].points).toHaveLength(1);
});
