import { cpSync, rmSync } from "node:fs";
import { basename } from "node:path";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { openExportPhantom } from "@test/export-phantom";
import { renderWithSession } from "@test/render-with-session";
import { createTemporaryDirectory } from "@test/services/node-services";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import { findCanaryLeaks } from "@test/stored-files";
import { ExportPage } from "../export-page";

const getRoot = setUpGpuRoot();

const pressControl = (role: string, name: string | RegExp) =>
  userEvent.press(screen.getByRole(role, { name }));

/** Opens the page with the three slices chosen. */
async function openPage() {
  const phantom = await openExportPhantom(getRoot());
  const page = <ExportPage params={{ sourceScreen: "Slices" }} onClose={() => undefined} />;
  const session = await renderWithSession(page, phantom.renderer, phantom.services);
  await pressControl("checkbox", "3D");
  return { ...phantom, session };
}

async function typeComments(text: string) {
  await pressControl("radio", "PDF");
  await userEvent.type(screen.getByLabelText("Comments"), text);
}

async function exportIdentifiedCapture(buttonName: string) {
  await pressControl("radio", "DICOM");
  await pressControl("switch", /Include patient details/);
  await pressControl("button", buttonName);
}

test("cannot share an image of no views", async () => {
  await openPage();

  for (const name of ["Axial", "Coronal", "Sagittal"]) await pressControl("checkbox", name);

  expect(screen.getByRole("button", { name: "Share" })).toBeDisabled();
});

test("an export that failed for lack of storage can be retried", async () => {
  const { services } = await openPage();
  services.files.injectFault({ operation: "append", pathIncludes: ".png" });
  await pressControl("button", "Share");
  await screen.findByText(/enough free storage/);
  services.files.clearFaults();

  await pressControl("button", "Share");

  await waitFor(() =>
    expect(services.recorded.sharedFiles.map(({ path }) => basename(path))).toEqual([
      "Study 1 Views.png",
    ]),
  );
});

test("keeps no copy of a saved capture that names the patient", async () => {
  const { services } = await openPage();

  await exportIdentifiedCapture("Save");

  await screen.findByText("Export saved");
  expect(Buffer.from(services.recorded.savedFiles[0].bytes).includes("CANARY")).toBe(true);
  await waitFor(() => expect(findCanaryLeaks(services.files)).toEqual([]));
});

test("removes a shared capture that names the patient when the page closes", async () => {
  const { services } = await openPage();
  await exportIdentifiedCapture("Share");
  await screen.findByText(/^Ready/);

  await screen.unmount();

  await waitFor(() => expect(findCanaryLeaks(services.files)).toEqual([]));
});

test("typed comments are unsaved work of the study", async () => {
  const { session } = await openPage();

  await typeComments("Review");

  expect(session.store.getState()).toMatchObject({
    document: { reportComments: "Review" },
    savedDocument: { reportComments: "" },
  });
});

test("typed comments are one undo step", async () => {
  const { session } = await openPage();

  await typeComments("Review");

  expect(session.store.getState().undoStack).toHaveLength(1);
});

test("reselects a moved source without leaving the page", async () => {
  const { services, sourceDirectory } = await openPage();
  const movedDirectory = createTemporaryDirectory();
  cpSync(sourceDirectory, movedDirectory, { recursive: true });
  rmSync(sourceDirectory, { recursive: true });
  services.sources.setPickedPaths([movedDirectory]);
  await exportIdentifiedCapture("Save");

  await userEvent.press(await screen.findByRole("button", { name: "Reselect source" }));
  await pressControl("button", /Choose a folder/);

  expect(await screen.findByText("Source found. You can export now.")).toBeOnTheScreen();
});
