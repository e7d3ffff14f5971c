import { randomUUID } from "node:crypto";
import { truncateSync } from "node:fs";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createRenderer } from "@/core/rendering/renderer";
import { EMPTY_DOCUMENT } from "@/core/study/review-document";
import { getStateDirectory, listStates, saveState } from "@/core/study/states/state-repository";
import { createPhantomVolume } from "@test/builders/phantom-volume";
import { createDistanceRecord, createReview } from "@test/builders/review";
import { renderWithSession } from "@test/render-with-session";
import { createNodeServices } from "@test/services/node-services";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import { SaveStateButton } from "../save-state-button";
import { StatesHost } from "../states-host";

const getRoot = setUpGpuRoot();
const identity = { id: randomUUID(), name: "Implant site" };

/** Opens a study with a state that holds one distance. */
async function openSavedState() {
  const services = createNodeServices();
  const volume = await createPhantomVolume(getRoot(), ([x]) => x);
  const review = createReview({ annotations: [createDistanceRecord(10)] });
  await saveState(services, volume.study, identity, review);
  const session = await renderWithSession(
    <>
      <SaveStateButton />
      <StatesHost stateId={identity.id} />
    </>,
    createRenderer(volume),
    services,
  );
  await waitFor(() => expect(session.store.getState().document.annotations).toHaveLength(1));
  return { files: services.files, session };
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole("button", { name }));
}

test("saving before restoring a state does not overwrite that state", async () => {
  const { files, session } = await openSavedState();
  await act(() => session.editDocument(() => EMPTY_DOCUMENT));

  await pressButton("Save State");
  await pressButton(/^Implant site/);
  await pressButton("Save");
  await waitFor(() => expect(session.store.getState().undoStack).toEqual([]));

  const { states } = await listStates(files, session.study.id);
  expect(states.find(({ id }) => id === identity.id)?.files.annotations).toHaveLength(1);
});

test("a typed name is kept when the sheet closes", async () => {
  await openSavedState();
  await pressButton("Save State");
  await fireEvent.changeText(await screen.findByLabelText("Name of the new state"), "Sinus lift");

  await pressButton("Close");
  await pressButton("Save State");

  expect(await screen.findByLabelText("Name of the new state")).toHaveDisplayValue("Sinus lift");
});

test("a damaged state can be deleted", async () => {
  const { files, session } = await openSavedState();
  const directory = getStateDirectory(files, session.study.id, identity.id);
  truncateSync(`${directory}/state.json`, 10);

  await pressButton("Save State");
  await pressButton("Delete damaged state");
  await pressButton("Delete state");
  await waitFor(() => expect(screen.queryByText("Damaged state", { hidden: true })).toBeNull());

  expect(await files.getInfo(directory)).toBeNull();
});
