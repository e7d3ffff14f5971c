import { convertScreenToPatient } from "@/core/geometry/viewport";
import { createViewport } from "@/core/scene/pane-transform";
import type { ArchView } from "@/core/study/records/arch-view";
import { createJawArch } from "@test/builders/jaw-phantom";
import { createPhantomScene } from "@test/builders/phantom-scene";
import { matchVector } from "@test/match-vector";
import { getArchCurve } from "../arch-curve";
import { changeArchView } from "../arch-view";
import { fitPanorama } from "../panorama-framing";

const SIZE = { widthPt: 300, heightPt: 300 };
const arch = createJawArch();
const { startMm, endMm } = getArchCurve(arch);

/** Returns the arc positions at the pane's left and right edges. */
function getVisibleRangeMm(change: Partial<ArchView>) {
  const scene = createPhantomScene();
  const view = changeArchView(scene.view, change);
  const viewport = createViewport(view, fitPanorama({ ...scene, view }, arch, SIZE), SIZE);
  return [0, SIZE.widthPt].map((x) => convertScreenToPatient(viewport, [x, 0])[0]);
}

test.each([
  { mode: "navigate", arcPosMm: -40, part: "the whole arch", expectedMm: [startMm, endMm] },
  { mode: "nerve", arcPosMm: -40, part: "the right canal", expectedMm: [startMm, -12] },
  { mode: "nerve", arcPosMm: 40, part: "the left canal", expectedMm: [12, endMm] },
] as const)(
  "$mode with the section at $arcPosMm mm frames $part",
  ({ mode, arcPosMm, expectedMm }) => {
    expect(getVisibleRangeMm({ mode, arcPosMm })).toEqual(matchVector(expectedMm));
  },
);
