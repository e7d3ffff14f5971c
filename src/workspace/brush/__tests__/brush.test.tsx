import { act, fireEvent, screen } from "@testing-library/react-native";
import { createOrthogonalPlane } from "@/core/geometry/slice-plane";
import { createGpuRoot } from "@/core/gpu/gpu-root";
import { createEmptyMask } from "@/core/mask/mask";
import { computeMaskBounds } from "@/core/mask/mask-statistics";
import { createRenderer, type Renderer } from "@/core/rendering/renderer";
import type { PanePointer } from "@/workspace/gestures/pointer-tool";
import { useSession } from "@/workspace/session/session-context";
import { createPhantomVolume } from "@test/builders/phantom-volume";
import { createAcceptedSegment } from "@test/builders/review";
import { renderWithSession } from "@test/render-with-session";
import { getDawnGpu } from "@test/services/dawn";
import { startBrushDrag } from "../brush-drag";
import { BrushSlider } from "../brush-slider";
import { defineBrushStore } from "../brush-store";

const getBrushStore = defineBrushStore("paint");

let renderer: Renderer;

beforeAll(async () => {
  const root = await createGpuRoot(getDawnGpu());
  const study = { dims: [16, 16, 16], originMm: [0, 0, 0] } as const;
  renderer = createRenderer(await createPhantomVolume(root, ([x]) => (x < 10 ? 0 : 1000), study));
});

afterAll(() => renderer.volume.root.device.destroy());

function SessionBrushSlider() {
  return <BrushSlider brushStore={getBrushStore(useSession())} />;
}

function createPointer(xMm: number): PanePointer {
  const viewport = {
    plane: createOrthogonalPlane("axial", [8, 8, 8]),
    size: { widthPt: 16, heightPt: 16 },
    mmPerPt: 1,
  };
  return { positionPt: [xMm, 8], pointMm: [xMm, 8, 8], viewport, isTap: false };
}

/** The stroke runs from x = 4 to x = 12 on axial slice 8, with the default radius of 1.5 voxels. */
async function renderBrush() {
  const session = await renderWithSession(<SessionBrushSlider />, renderer);
  const segment = createAcceptedSegment(session.study, { mask: createEmptyMask(session.study) });
  await act(() => session.editDocument((document) => ({ ...document, segments: [segment] })));
  const paintStroke = (ending: "onEnd" | "onCancel" = "onEnd") =>
    act(() => {
      const drag = startBrushDrag(
        session,
        { brushStore: getBrushStore(session), segmentId: segment.id },
        createPointer(4),
      );
      drag.onMove?.(createPointer(8));
      drag[ending]?.(createPointer(12));
    });
  return {
    session,
    segment,
    paintStroke,
    getSegment: () => session.store.getState().document.segments[0],
  };
}

test("paints only the shown slice by default", async () => {
  const { paintStroke, getSegment } = await renderBrush();

  await paintStroke();

  expect(computeMaskBounds(getSegment().mask)).toEqual({ start: [3, 7, 8], end: [14, 10, 9] });
});

test("undoes a whole stroke in one step", async () => {
  const { session, segment, paintStroke, getSegment } = await renderBrush();
  await paintStroke();

  await act(session.undo);

  expect(getSegment()).toBe(segment);
});

test("reverts a stroke that a second finger cancels", async () => {
  const { segment, paintStroke, getSegment } = await renderBrush();

  await paintStroke("onCancel");

  expect(getSegment()).toBe(segment);
});

test("paints neighboring slices with the sphere", async () => {
  const { paintStroke, getSegment } = await renderBrush();
  await fireEvent.press(screen.getByRole("button", { name: "Brush options" }));
  await fireEvent.press(await screen.findByRole("radio", { name: "Sphere" }));

  await paintStroke();

  expect(computeMaskBounds(getSegment().mask)).toEqual({ start: [3, 7, 7], end: [14, 10, 10] });
});

test("paints only bone when limited to its gray range", async () => {
  const { paintStroke, getSegment } = await renderBrush();
  await fireEvent.press(screen.getByRole("button", { name: "Brush options" }));
  await fireEvent.press(await screen.findByRole("switch", { name: /Limit to a gray range/ }));
  await fireEvent.press(screen.getByRole("button", { name: "Done" }));
  await screen.findByRole("button", { name: /limited to a gray range/ });

  await paintStroke();

  expect(computeMaskBounds(getSegment().mask)?.start).toEqual([10, 7, 8]);
});
