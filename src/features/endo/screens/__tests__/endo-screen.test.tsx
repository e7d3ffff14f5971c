import { act, fireEvent, screen } from "@testing-library/react-native";
import { openTooth } from "@/core/endo/tooth-view";
import { createGpuRoot } from "@/core/gpu/gpu-root";
import { createRenderer, type Renderer } from "@/core/rendering/renderer";
import type { CanalTrace } from "@/core/study/records/endo";
import { createEndoTooth } from "@test/builders/endo";
import { createPhantomVolume } from "@test/builders/phantom-volume";
import { renderWithSession } from "@test/render-with-session";
import { getDawnGpu } from "@test/services/dawn";
import { EndoScreen } from "../endo-screen";

const TOOTH = createEndoTooth();
const TRACE: CanalTrace = {
  id: "trace",
  toothId: TOOTH.id,
  name: "MB",
  note: "",
  pointsMm: [
    [1, 2, 3],
    [1, 2, -9],
  ],
};

let renderer: Renderer;

beforeAll(async () => {
  const root = await createGpuRoot(getDawnGpu());
  renderer = createRenderer(await createPhantomVolume(root, ([x]) => x, { dims: [16, 16, 16] }));
});
afterAll(() => renderer.volume.root.device.destroy());

const pressButton = (name: string) => fireEvent.press(screen.getByRole("button", { name }));
const selectOption = (name: string) => fireEvent.press(screen.getByRole("radio", { name }));

async function renderTraceMode(canalTraces: CanalTrace[] = []) {
  const session = await renderWithSession(<EndoScreen />, renderer);
  await act(() => {
    session.editDocument((document) => ({ ...document, teeth: [TOOTH], canalTraces }));
    session.updateView(({ view }) => openTooth(view, TOOTH.id));
  });
  await selectOption("Trace");
  return session.store;
}

test("one tap starts a named trace", async () => {
  const store = await renderTraceMode();

  await selectOption("ML");

  expect(store.getState().document.canalTraces).toMatchObject([{ name: "ML" }]);
});

test("a second trace cannot take the first one's name from the row", async () => {
  await renderTraceMode([TRACE]);

  await pressButton("New trace");

  expect(screen.getByRole("radio", { name: "MB" })).toBeDisabled();
});

test("a new trace starts where the last one started", async () => {
  const store = await renderTraceMode([TRACE]);

  await pressButton("New trace");

  expect(store.getState().view.endo.focusOffsetMm).toEqual([1, 2, 3]);
});

test("closing a trace's details keeps the typed note", async () => {
  const store = await renderTraceMode([TRACE]);
  await pressButton("Details");
  await fireEvent.changeText(screen.getByLabelText("Note"), "Curved");

  await pressButton("Close");

  expect(store.getState().document.canalTraces).toEqual([{ ...TRACE, note: "Curved" }]);
});
