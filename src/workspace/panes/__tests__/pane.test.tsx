import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createRenderer, type Renderer } from "@/core/rendering/renderer";
import { getPaneTransform } from "@/core/scene/pane-transform";
import { PaneGrid } from "@/workspace/frame/pane-grid";
import { useMeasureTool } from "@/workspace/measure/use-measure-tool";
import { createPhantomVolume } from "@test/builders/phantom-volume";
import { matchVector } from "@test/match-vector";
import { renderWithSession } from "@test/render-with-session";
import { createNodeServices } from "@test/services/node-services";
import { OffscreenGpuCanvas } from "@test/services/offscreen-gpu-canvas";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import { OrthogonalPane } from "../orthogonal-pane";
import type { PaneActionName } from "../pane-actions";

const getRoot = setUpGpuRoot();
let renderer: Renderer;

beforeAll(async () => {
  renderer = createRenderer(await createPhantomVolume(getRoot(), ([x]) => x));
});

function MeasuringPane() {
  return <OrthogonalPane kind="axial" tool={useMeasureTool()} />;
}

/** An axial pane of 10 points a millimeter, centered on the patient origin, that measures distances. */
async function renderPane() {
  const GpuCanvas = jest.fn(OffscreenGpuCanvas);
  const renderView = jest.fn(renderer.renderView);
  const services = { ...createNodeServices(), GpuCanvas };
  const { store } = await renderWithSession(
    <PaneGrid
      rows={[["axial", "empty"]]}
      renderPane={(id) => id === "axial" && <MeasuringPane />}
    />,
    { ...renderer, renderView },
    services,
  );
  await fireEvent(screen.getByTestId("pane-axial"), "layout", {
    nativeEvent: { layout: { width: 320, height: 320 } },
  });
  const image = await screen.findByRole("img", { name: "Axial view" });
  await waitFor(() => expect(screen.queryByLabelText("Preparing view")).toBeNull());
  const performActions = async (...actionNames: PaneActionName[]) => {
    for (const actionName of actionNames) {
      await fireEvent(image, "accessibilityAction", { nativeEvent: { actionName } });
      await act(() => new Promise(requestAnimationFrame));
    }
  };
  return { store, performActions, GpuCanvas, renderView };
}

function pressButton(name: string) {
  return fireEvent.press(screen.getByRole("button", { name }));
}

test("a screen reader places a distance by moving the image between two taps", async () => {
  const { store, performActions } = await renderPane();

  await performActions("activate", "panLeft", "activate");

  const [{ pointsMm }] = store.getState().document.annotations;
  expect(pointsMm.map(([x]) => x)).toEqual(matchVector([0, 4]));
});

test("a screen reader moves the point at the center by dragging", async () => {
  const { store, performActions } = await renderPane();
  await performActions("activate", "panLeft", "activate");

  await performActions("dragRight");

  const [{ pointsMm }] = store.getState().document.annotations;
  expect(pointsMm.map(([x]) => x)).toEqual(matchVector([0, 5]));
});

test("a gesture draws new frames without re-rendering the pane", async () => {
  const { performActions, GpuCanvas, renderView } = await renderPane();
  jest.clearAllMocks();

  await performActions("panLeft", "panUp");

  expect([renderView.mock.calls.length, GpuCanvas.mock.calls.length]).toEqual([2, 0]);
});

test("a maximized pane zooms with a button", async () => {
  const { store } = await renderPane();
  await pressButton("Maximize Axial");
  await pressButton("Show zoom buttons");

  await pressButton("Zoom in");

  expect(getPaneTransform(store.getState().view, "axial").zoom).toBe(1.5);
});
