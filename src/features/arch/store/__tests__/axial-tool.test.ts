import type { Vec3 } from "@/core/geometry/vector";
import { buildSliceContent } from "@/core/scene/slice-content";
import type { StudySession } from "@/workspace/session/study-session";
import { hasUnsavedEdits } from "@/workspace/session/study-store";
import { getArch, getSection, PANE_SIZE, setUpArchSessions, touchPane } from "@test/arch-session";
import { getJawPointMm } from "@test/builders/jaw-phantom";
import { matchVector } from "@test/match-vector";
import { getEditableAxialSlice } from "../../domain/axial-slice";
import { previewThickness, selectMode } from "../arch-actions";
import { getArchStore } from "../arch-store";
import { startAxialDrag } from "../axial-tool";

const createSession = setUpArchSessions();

function touchAxial(session: StudySession, ...pathMm: Vec3[]) {
  const scene = session.store.getState();
  const content = buildSliceContent(
    scene,
    getEditableAxialSlice(scene, getArchStore(session).getState()),
    PANE_SIZE,
  );
  touchPane(content, (pointer) => startAxialDrag(session, pointer), ...pathMm);
}

function getArchPointMm(arcPosMm: number, buccalMm = 0) {
  return getJawPointMm(arcPosMm, buccalMm, -9);
}

test("dragging a control point moves it", () => {
  const session = createSession();

  touchAxial(session, getArchPointMm(-54), getArchPointMm(-54, 5));

  expect(getArch(session).pointsMm[1]).toEqual(matchVector(getArchPointMm(-54, 5)));
});

test("one undo reverts a whole drag", () => {
  const session = createSession();
  const proposal = getArch(session);
  touchAxial(session, getArchPointMm(0), getArchPointMm(0, 3), getArchPointMm(0, 6));

  session.undo();

  expect(getArch(session)).toBe(proposal);
});

test("an adjusted proposal still has to be accepted", () => {
  const session = createSession();

  touchAxial(session, getArchPointMm(0), getArchPointMm(0, 3));

  expect(getArch(session).isProposed).toBe(true);
});

test("changing the thickness of a proposal leaves nothing to save", () => {
  const session = createSession();

  previewThickness(session, 4);

  expect([getArch(session).thicknessMm, hasUnsavedEdits(session.store.getState())]).toEqual([
    4,
    false,
  ]);
});

test("a tap beside the arch moves the section there", () => {
  const session = createSession();

  touchAxial(session, getArchPointMm(66, 9));

  expect(getSection(session).title).toBe("Lower left · 66 mm from midline");
});

test.each([
  { tapsMm: [-50, -25, 0, 25, 50] },
  { tapsMm: [50, 25, 0, -25, -50] },
  { tapsMm: [70, 0, -70] },
  { tapsMm: [-50, 0, 50, 25] },
])("taps at $tapsMm draw an arch from right to left", ({ tapsMm }) => {
  const session = createSession();
  selectMode(session, "draw");

  for (const arcPosMm of tapsMm) touchAxial(session, getArchPointMm(arcPosMm));

  const expectedPointsMm = [...tapsMm]
    .sort((a, b) => a - b)
    .map((arcPosMm) => matchVector(getArchPointMm(arcPosMm)));
  expect(getArch(session)).toMatchObject({ source: "manual", pointsMm: expectedPointsMm });
});
