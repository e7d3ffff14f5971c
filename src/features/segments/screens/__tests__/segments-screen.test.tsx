import { act, fireEvent, screen } from "@testing-library/react-native";
import { createAnatomyProposal } from "@test/builders/anatomy-proposal";
import { createVoxelMask } from "@test/builders/mask";
import { createPhantomVolume } from "@test/builders/phantom-volume";
import { createAcceptedSegment } from "@test/builders/review";
import { createFakeModelRunner } from "@test/fakes/fake-model-runner";
import { matchVector } from "@test/match-vector";
import { renderWithSession } from "@test/render-with-session";
import { getDawnGpu } from "@test/services/dawn";
import { createNodeServices } from "@test/services/node-services";
import { createGpuRoot } from "@/core/gpu/gpu-root";
import { createRenderer, type Renderer } from "@/core/rendering/renderer";
import { ServiceError, type InferenceSession } from "@/core/services";
import type { NerveTrace } from "@/core/study/records/nerve-trace";
import { EMPTY_DOCUMENT } from "@/core/study/review-document";
import { proposeSegments, saveSegment } from "@/features/segments/store/segments-store";
import { SegmentsScreen } from "../segments-screen";

let renderer: Renderer;

beforeAll(async () => {
  renderer = createRenderer(
    await createPhantomVolume(await createGpuRoot(getDawnGpu()), ([x]) => x),
  );
});
afterAll(() => renderer.volume.root.device.destroy());

const findNothing: InferenceSession["run"] = ({ shape, values }) =>
  Promise.resolve({ shape, values: new Float32Array(4 * values.length) });

async function renderScreen(run = findNothing) {
  const createInferenceSession = () => Promise.resolve({ run, release: () => Promise.resolve() });
  const services = { ...createNodeServices(), createInferenceSession };
  return renderWithSession(<SegmentsScreen />, renderer, services);
}

async function renderProposal() {
  const session = await renderScreen();
  const runner = createFakeModelRunner(createAnatomyProposal(session.study));
  const jobOptions = { signal: session.signal, onProgress: jest.fn() };
  await act(() =>
    proposeSegments(
      session,
      runner,
      { presetName: "natural", isReplacingReviewed: false },
      jobOptions,
    ),
  );
  return session;
}

async function renderTrace(isConfirmed: boolean) {
  const session = await renderScreen();
  const trace: NerveTrace = {
    id: "trace",
    side: "left",
    diameterMm: 3,
    points: [
      { positionMm: [5, -8, 0], isConfirmed: true },
      { positionMm: [8, 8, 0], isConfirmed },
    ],
  };
  await act(() => session.editDocument((document) => ({ ...document, nerveTraces: [trace] })));
}

const pressButton = (name: string | RegExp) =>
  fireEvent.press(screen.getByRole("button", { name }));

async function addEmptySegment(name: string) {
  await pressButton("Add");
  await pressButton(/^Empty segment/);
  await fireEvent.changeText(screen.getByLabelText("Name"), name);
  await fireEvent(screen.getByLabelText("Name"), "submitEditing");
}

test("running out of memory says that nothing changed and what to do", async () => {
  await renderScreen(() => Promise.reject(new ServiceError("out-of-memory", "Allocation failed")));

  await pressButton("Propose segments");

  expect(await screen.findByText(/out of memory. Nothing was changed. Close/)).toBeOnTheScreen();
});

test("a scan without jaws says that nothing was found", async () => {
  await renderScreen();

  await pressButton("Propose segments");

  expect(await screen.findByRole("heading", { name: "No jaws or teeth found" })).toBeOnTheScreen();
});

test("a run that finds nothing leaves the document unchanged", async () => {
  const { store } = await renderScreen();

  await pressButton("Propose segments");
  await screen.findByText("No jaws or teeth found");

  expect(store.getState().document).toBe(EMPTY_DOCUMENT);
});

test("a row shows its segment's volume and status", async () => {
  await renderProposal();

  expect(screen.getByRole("radio", { name: "Lower jaw, 2.0 cm³, Proposed" })).toBeOnTheScreen();
});

test("the list names the structures that were not found", async () => {
  await renderProposal();

  expect(screen.getByText("Not found: Left canal, Upper jaw, Upper teeth")).toBeOnTheScreen();
});

test("a bridge's row moves the slice to the middle of the bridge", async () => {
  const session = await renderProposal();

  await pressButton(/Right canal: 4.0 mm bridged/);

  expect(session.store.getState().view.crosshairMm).toEqual(matchVector([-11, -4, -11]));
});

test("the row of a canal that stops early moves the slice to its end", async () => {
  const session = await renderProposal();

  await pressButton(/Right canal stops early.*mental foramen/);

  expect(session.store.getState().view.crosshairMm).toEqual(matchVector([-11, -12, -11]));
});

test("accepting the canal removes its warnings from the list", async () => {
  await renderProposal();

  await pressButton("Accept");

  expect(screen.queryByText(/bridged|stops early/)).toBeNull();
});

test("running again asks before it replaces accepted work", async () => {
  await renderProposal();
  await pressButton("Accept");

  await pressButton("Run again");

  expect(screen.getByText(/You edited or accepted: Mandibular canal\./)).toBeOnTheScreen();
});

test("a color preset recolors every segment", async () => {
  const session = await renderProposal();

  await pressButton("Colors");
  await pressButton("Vivid");

  const colors = session.store.getState().document.segments.map(({ color }) => color);
  expect(colors).toEqual(["#F59E0B", "#2DD4BF", "#F43F5E"]);
});

test("Keep largest part removes the smaller parts and marks the segment as edited", async () => {
  const session = await renderScreen();
  const mask = createVoxelMask(
    [
      [1, 1, 1],
      [2, 1, 1],
      [9, 9, 9],
    ],
    session.study,
  );
  await act(() => saveSegment(session, createAcceptedSegment(session.study, { mask })));

  await pressButton("Options for Lower jaw");
  await pressButton(/^Keep largest part/);

  expect(
    await screen.findByRole("radio", { name: "Lower jaw, 2.0 mm³, Edited" }),
  ).toBeOnTheScreen();
});

test("a new empty segment is ready to paint", async () => {
  await renderScreen();

  await addEmptySegment("Cyst");

  expect(screen.getByRole("switch", { name: "Paint" })).toBeChecked();
});

test("Accept all leaves out an empty segment", async () => {
  await renderProposal();
  await addEmptySegment("Cyst");

  await pressButton("Accept all");

  expect(screen.getByRole("radio", { name: "Cyst, Empty, Edited" })).toBeOnTheScreen();
});

test("a confirmed nerve trace becomes a canal segment", async () => {
  await renderTrace(true);

  await pressButton("Add");
  await pressButton(/Left canal from trace/);

  expect(await screen.findByRole("radio", { name: /^Left canal \(traced\)/ })).toBeOnTheScreen();
});

test("a nerve trace with an unconfirmed point cannot become a segment", async () => {
  await renderTrace(false);

  await pressButton("Add");

  expect(screen.getByRole("button", { name: /Left canal from trace/ })).toBeDisabled();
});
