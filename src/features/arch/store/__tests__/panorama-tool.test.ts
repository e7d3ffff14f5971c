import { computeDistance, translatePoint, type Vec3 } from "@/core/geometry/vector";
import { convertScreenToPatient } from "@/core/geometry/viewport";
import { revealAnnotation } from "@/core/scene/reveal-annotation";
import { createMeasureTool } from "@/workspace/measure/measure-tool";
import type { StudySession } from "@/workspace/session/study-session";
import { getArch, getPanorama, getSection, setUpArchSessions, touchPane } from "@test/arch-session";
import { getJawPointMm } from "@test/builders/jaw-phantom";
import { listLabelTexts } from "@test/builders/phantom-scene";
import { movePoint } from "../../domain/arch-edits";
import { editArch, setOverlayVisible, updateSection } from "../arch-actions";
import { startPanoramaDrag } from "../panorama-tool";

const createSession = setUpArchSessions();

function touchPanorama(session: StudySession, ...pathMm: Vec3[]) {
  touchPane(
    getPanorama(session),
    (pointer, content) => startPanoramaDrag(session, getArch(session), content, pointer),
    ...pathMm,
  );
}

/** Measures 12 mm on the section 47 mm to the right, and moves on to the midline. */
function createMeasuredSession() {
  const session = createSession();
  updateSection(session, { arcPosMm: -47 });
  touchPane(
    getSection(session),
    createMeasureTool(session),
    getJawPointMm(-47, 0, -10),
    getJawPointMm(-47, 0, -22),
  );
  updateSection(session, { arcPosMm: 0 });
  return session;
}

function bendRightSide(session: StudySession) {
  const arch = getArch(session);
  editArch(
    session,
    movePoint(arch, arch.pointsMm[1], translatePoint(arch.pointsMm[1], [-1, 0, 0], 6)),
  );
}

test("a drag moves the section to where the finger lifts", () => {
  const session = createSession();

  touchPanorama(session, [10, 0, 0], [-38.2, 5, 0]);

  expect(getSection(session).title).toBe("Lower right · 38 mm from midline");
});

test("the crosshair follows the section", () => {
  const session = createSession();

  touchPanorama(session, [47, 0, 0]);

  expect(
    computeDistance(session.store.getState().view.crosshairMm, getJawPointMm(47, 0, -9)),
  ).toBeLessThan(0.2);
});

test("a guide adds no text to the panorama", () => {
  const { guides, shapes } = getPanorama(createMeasuredSession());

  expect([guides.length, ...listLabelTexts(shapes)]).toEqual([1, "R", "L"]);
});

test("turning guides off removes them", () => {
  const session = createMeasuredSession();

  setOverlayVisible(session, "guides", false);

  expect(getPanorama(session).guides).toEqual([]);
});

test("a drawing is not shown on the section that an edited arch has at its position", () => {
  const session = createMeasuredSession();
  bendRightSide(session);

  updateSection(session, { arcPosMm: -47 });

  expect(listLabelTexts(getSection(session).shapes)).not.toContain("12.0 mm");
});

test("a guide reopens its drawing after the arch was edited", () => {
  const session = createMeasuredSession();
  bendRightSide(session);
  const { spec, guides } = getPanorama(session);

  touchPanorama(session, convertScreenToPatient(spec.viewport, guides[0].markerPt));

  expect(listLabelTexts(getSection(session).shapes)).toContain("12.0 mm");
});

test("the measurement list reopens a drawing after the tilt was changed", () => {
  const session = createMeasuredSession();
  updateSection(session, { sectionTiltDeg: 10 });

  session.updateView((scene) => revealAnnotation(scene, scene.document.annotations[0]));

  expect(listLabelTexts(getSection(session).shapes)).toContain("12.0 mm");
});
