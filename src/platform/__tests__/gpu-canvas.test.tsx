import { canvasContext } from "@test/native-library-fakes";
import { render } from "@testing-library/react-native";
import type { GpuSurface } from "@/components/services-context";
import { yieldToEventLoop } from "@/core/tasks/time-slicer";
import { GpuCanvas } from "../gpu-canvas";

async function renderSurface(): Promise<GpuSurface> {
  const onSurfaceChange = jest.fn();
  await render(<GpuCanvas onSurfaceChange={onSurfaceChange} />);
  return onSurfaceChange.mock.calls[0][0];
}

test("sizes the drawing buffer in pixels", async () => {
  const surface = await renderSurface();

  surface.configure({} as GPUDevice, 1170, 900);

  expect(canvasContext.canvas).toEqual({ width: 1170, height: 900 });
});

test("configures the context once for each device", async () => {
  const surface = await renderSurface();
  const firstDevice = { label: "first" } as GPUDevice;

  surface.configure(firstDevice, 1170, 900);
  surface.configure(firstDevice, 585, 450);
  surface.configure({ label: "second" } as GPUDevice, 585, 450);

  const labels = canvasContext.configure.mock.calls.map(([{ device }]) => device.label);
  expect(labels).toEqual(["first", "second"]);
});

test("waits for the previous frame, not the presented one", async () => {
  const surface = await renderSurface();
  const completeFrames: (() => void)[] = [];
  const onSubmittedWorkDone = () => new Promise<void>((resolve) => completeFrames.push(resolve));
  surface.configure({ queue: { onSubmittedWorkDone } } as GPUDevice, 1170, 900);
  const onReady = jest.fn();

  await surface.present();
  void surface.present().then(onReady);
  await yieldToEventLoop();
  expect(onReady).not.toHaveBeenCalled();

  completeFrames[0]();
  await yieldToEventLoop();
  expect(onReady).toHaveBeenCalled();
});

test("withdraws its surface on unmount", async () => {
  const onSurfaceChange = jest.fn();
  const view = await render(<GpuCanvas onSurfaceChange={onSurfaceChange} />);

  await view.unmount();

  expect(onSurfaceChange.mock.calls).toEqual([[expect.anything()], [null]]);
});
