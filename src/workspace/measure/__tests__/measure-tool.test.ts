import type { Vec2 } from "@/core/geometry/vector";
import { createGpuRoot } from "@/core/gpu/gpu-root";
import { describeAnnotation } from "@/core/measurement/annotation-text";
import { layOutAnnotations } from "@/core/overlay/annotation-layout";
import { createRenderer, type Renderer } from "@/core/rendering/renderer";
import { moveToSlice } from "@/core/scene/crosshair";
import { getOrthogonalSlice } from "@/core/scene/orthogonal-slice";
import { buildSliceContent } from "@/core/scene/slice-content";
import type { AnnotationKind } from "@/core/study/records/annotation";
import { PointerController } from "@/workspace/gestures/pointer-controller";
import { createStudySession } from "@/workspace/session/study-session";
import { matchVector } from "@test/match-vector";
import { createPhantomVolume } from "@test/builders/phantom-volume";
import { getDawnGpu } from "@test/services/dawn";
import { waitForState } from "@test/wait-for-state";
import { getMeasureStore } from "../measure-store";
import { createMeasureTool } from "../measure-tool";

let renderer: Renderer;

beforeAll(async () => {
  const root = await createGpuRoot(getDawnGpu());
  renderer = createRenderer(await createPhantomVolume(root, ([x]) => (x < 0 ? 100 : 900)));
});

afterAll(() => renderer.volume.root.device.destroy());

/** An axial pane of 10 points a millimeter, with the patient origin at (160, 160). */
function createPane(toolKind: AnnotationKind = "distance") {
  const session = createStudySession(renderer, 1, new AbortController().signal);
  const { getState } = session.store;
  const tool = createMeasureTool(session);
  const controller = new PointerController({ onFeedback: jest.fn(), onDoubleTap: jest.fn() });
  getMeasureStore(session).setState({ toolKind });

  const getContent = () =>
    buildSliceContent(getState(), getOrthogonalSlice(getState(), "axial"), {
      widthPt: 320,
      heightPt: 320,
    });
  const moveFinger = (startPt: Vec2, endPt: Vec2) => {
    const content = getContent();
    controller.startTouch(startPt, content.spec.viewport, (pointer) => tool(pointer, content));
    controller.moveTouch(endPt, content.spec.viewport);
  };
  const drag = (startPt: Vec2, endPt: Vec2) => {
    moveFinger(startPt, endPt);
    controller.endTouch(endPt, getContent().spec.viewport);
  };
  return {
    session,
    drag,
    tap: (...pointsPt: Vec2[]) => pointsPt.forEach((pointPt) => drag(pointPt, pointPt)),
    dragAndCancel: (startPt: Vec2, endPt: Vec2) => {
      moveFinger(startPt, endPt);
      controller.cancelTouch();
    },
    getLayouts: () => layOutAnnotations(getState(), getContent().spec.viewport),
    listValues: () =>
      getState().document.annotations.flatMap((annotation) => {
        const { value, details } = describeAnnotation(getState(), annotation);
        return [value, ...details];
      }),
  };
}

describe("placing", () => {
  test("a drag places a distance", () => {
    const pane = createPane();

    pane.drag([100, 100], [130, 140]);

    expect(pane.listValues()).toEqual(["5.0 mm"]);
  });

  test("a point commits where the finger lifts", () => {
    const pane = createPane();

    pane.drag([90, 100], [100, 100]);
    pane.drag([250, 200], [200, 100]);

    expect(pane.listValues()).toEqual(["10.0 mm"]);
  });

  test("three taps place an angle with its vertex second", () => {
    const pane = createPane("angle");

    pane.tap([200, 100], [100, 100], [200, 200]);

    expect(pane.listValues()).toEqual(["45.0°"]);
  });

  test("a tap on a polygon's first point closes it", () => {
    const pane = createPane("polygon");

    pane.tap([100, 100], [200, 100], [200, 160], [103, 102]);

    expect(pane.listValues()).toEqual(["30.0 mm²"]);
  });

  test("a note asks for its text", () => {
    const pane = createPane("note");

    pane.tap([100, 100]);

    expect(getMeasureStore(pane.session).getState().promptedAnnotation?.kind).toBe("note");
  });

  test("a double tap places a note with one point", () => {
    const pane = createPane("note");

    pane.tap([100, 100], [101, 100]);

    expect(getMeasureStore(pane.session).getState().promptedAnnotation?.pointsMm).toHaveLength(1);
  });

  test("a second finger cancels only the point that the first began", () => {
    const pane = createPane();
    pane.tap([100, 100]);

    pane.dragAndCancel([300, 300], [280, 280]);
    pane.tap([120, 100]);

    expect(pane.listValues()).toEqual(["2.0 mm"]);
  });

  test("a point on another slice starts over", () => {
    const pane = createPane();
    pane.tap([100, 100]);

    pane.session.updateView((scene) => moveToSlice(scene, "axial", 3));
    pane.tap([200, 100], [200, 130]);

    expect(pane.listValues()).toEqual(["3.0 mm"]);
  });
});

describe("editing a 10 mm distance", () => {
  function createMeasuredPane() {
    const pane = createPane();
    pane.drag([60, 100], [160, 100]);
    return pane;
  }

  test("a handle moves as far as the finger, without jumping to it", () => {
    const pane = createMeasuredPane();

    pane.drag([165, 110], [185, 110]);

    expect(pane.listValues()).toEqual(["12.0 mm"]);
  });

  test("a second finger puts the handle back", () => {
    const pane = createMeasuredPane();

    pane.dragAndCancel([160, 100], [220, 100]);

    expect(pane.listValues()).toEqual(["10.0 mm"]);
  });

  test("a handle that is moved on a slab makes the distance a projection", () => {
    const pane = createMeasuredPane();
    pane.session.updateView({ slab: { thicknessMm: 8, mode: "average" } });

    pane.drag([160, 100], [180, 100]);

    expect(pane.listValues()).toEqual(["12.0 mm", "Projection, 8.0 mm slab"]);
  });

  test("the selected shape moves as a whole", () => {
    const pane = createMeasuredPane();
    pane.tap([110, 104]);

    pane.drag([110, 104], [120, 154]);

    expect(pane.getLayouts().map(({ handlesPt }) => handlesPt)).toEqual([
      [matchVector([70, 150]), matchVector([170, 150])],
    ]);
  });

  test("a drag from an unselected shape places a new one", () => {
    const pane = createMeasuredPane();

    pane.drag([110, 100], [110, 140]);

    expect(pane.listValues()).toEqual(["10.0 mm", "4.0 mm"]);
  });

  test("a drag that starts 15 pt from an end places a new one", () => {
    const pane = createMeasuredPane();

    pane.drag([60, 115], [60, 155]);

    expect(pane.listValues()).toEqual(["10.0 mm", "4.0 mm"]);
  });

  test("an end of the selected shape is grabbed from 15 pt away", () => {
    const pane = createMeasuredPane();
    pane.tap([110, 104]);

    pane.drag([60, 115], [80, 115]);

    expect(pane.listValues()).toEqual(["8.0 mm"]);
  });

  test("the label follows a drag", () => {
    const pane = createMeasuredPane();
    const [{ label }] = pane.getLayouts();

    pane.drag(label?.centerPt ?? [0, 0], [200, 250]);

    expect(pane.getLayouts()[0].label?.centerPt).toEqual(matchVector([200, 250]));
  });
});

test("an ROI's statistics follow it to its new position", async () => {
  const pane = createPane("ellipse");
  const waitForStatistics = () =>
    waitForState(pane.session.store, ({ roiStatistics, document }) =>
      roiStatistics.has(document.annotations[0].pointsMm),
    );
  pane.drag([20, 100], [120, 200]);
  await waitForStatistics();

  pane.tap([70, 100]);
  pane.drag([70, 100], [240, 100]);
  await waitForStatistics();

  expect(pane.listValues()).toContain("Mean 900.0, SD 0.0");
});
