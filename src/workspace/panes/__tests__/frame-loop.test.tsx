import type { GpuSurface } from "@/components/services-context";
import { GpuMemoryError } from "@/core/gpu/allocation";
import type { Renderer } from "@/core/rendering/renderer";
import { moveToSlice } from "@/core/scene/crosshair";
import { getOrthogonalSlice } from "@/core/scene/orthogonal-slice";
import type { Scene, ViewContent } from "@/core/scene/scene";
import { buildSliceContent } from "@/core/scene/slice-content";
import { buildVolumeContent } from "@/core/scene/volume-content";
import { changeView, createPhantomScene } from "@test/builders/phantom-scene";
import { FrameLoop } from "../frame-loop";

const SIZE = { widthPt: 100, heightPt: 100 };
const scene = createPhantomScene();

function buildAxialContent(current: Scene) {
  return buildSliceContent(current, getOrthogonalSlice(current, "axial"), SIZE);
}

function buildSliceAt(sliceIndex: number) {
  return buildAxialContent(changeView(scene, moveToSlice(scene, "axial", sliceIndex)));
}

function createLoop() {
  let content: ViewContent = buildAxialContent(scene);
  const renderView = jest.fn<boolean, Parameters<Renderer["renderView"]>>(() => true);
  const prepareView = jest.fn(() => Promise.resolve());
  const present = jest.fn(() => Promise.resolve());
  const onPresent = jest.fn();
  const onStatusChange = jest.fn();
  const renderer = { renderView, prepareView, volume: { root: {} } } as unknown as Renderer;
  const surface: GpuSurface = {
    configure: jest.fn(),
    getCurrentTexture: jest.fn().mockReturnValue({ createView: jest.fn() }),
    present,
  };
  const loop = new FrameLoop(
    { renderer, surface, format: "rgba8unorm", pixelRatio: 2 },
    { buildContent: () => content, onPresent, onStatusChange },
  );
  const showContent = (nextContent: ViewContent) => {
    content = nextContent;
    loop.requestFrame();
    return jest.runAllTimersAsync();
  };
  return { loop, showContent, renderView, prepareView, present, onPresent, onStatusChange };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a change of the overlay alone draws no image", async () => {
  const { showContent, renderView } = createLoop();
  await showContent(buildAxialContent(scene));

  await showContent(buildAxialContent(changeView(scene, { crosshairMm: [5, 5, 0] })));

  expect(renderView).toHaveBeenCalledTimes(1);
});

test("changes during a frame in flight become one frame, of the latest", async () => {
  const { showContent, renderView, present } = createLoop();
  let finishPresenting = () => {};
  present.mockReturnValueOnce(new Promise((resolve) => (finishPresenting = resolve)));

  for (const sliceIndex of [1, 2, 3]) await showContent(buildSliceAt(sliceIndex));
  finishPresenting();
  await jest.runAllTimersAsync();

  expect(renderView.mock.calls.map(([spec]) => spec)).toEqual([
    buildSliceAt(1).spec,
    buildSliceAt(3).spec,
  ]);
});

test("an overlay is not published before its image is on screen", async () => {
  const { showContent, present, onPresent } = createLoop();
  present.mockReturnValueOnce(new Promise(() => {}));

  await showContent(buildSliceAt(1));

  expect(onPresent).not.toHaveBeenCalled();
});

test("a 3D view is drawn at half resolution, and again in full at rest", async () => {
  const { showContent, renderView } = createLoop();

  await showContent(buildVolumeContent(scene, SIZE));

  expect(renderView.mock.calls.map(([, target]) => target.widthPx)).toEqual([100, 200]);
});

test("an incomplete view is loading until it has been prepared", async () => {
  const { showContent, renderView, onStatusChange } = createLoop();
  renderView.mockReturnValueOnce(false);

  await showContent(buildVolumeContent(scene, SIZE));

  expect(onStatusChange.mock.calls).toEqual([["loading"], ["complete"]]);
});

test("a view that changes during its first preparation is not drawn yet", async () => {
  const { showContent, renderView, prepareView } = createLoop();
  renderView.mockReturnValueOnce(false);
  prepareView.mockReturnValueOnce(new Promise(() => {}));
  await showContent(buildVolumeContent(scene, SIZE));

  await showContent(buildVolumeContent(changeView(scene, { isCutAway: true }), SIZE));

  expect(renderView).toHaveBeenCalledTimes(1);
});

test("a view that cannot be prepared is reported as failed", async () => {
  const { showContent, renderView, prepareView, onStatusChange } = createLoop();
  renderView.mockReturnValueOnce(false);
  prepareView.mockRejectedValueOnce(new GpuMemoryError("Out of memory"));

  await showContent(buildVolumeContent(scene, SIZE));

  expect(onStatusChange).toHaveBeenLastCalledWith("failed");
});

test("a stopped loop drops the frame that it had requested", async () => {
  const { loop, renderView } = createLoop();
  loop.requestFrame();

  loop.stopDrawing();
  await jest.runAllTimersAsync();

  expect(renderView).not.toHaveBeenCalled();
});
