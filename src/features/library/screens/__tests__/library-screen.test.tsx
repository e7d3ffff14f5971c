import { randomUUID } from "node:crypto";
import { mkdirSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fireEvent, screen } from "@testing-library/react-native";
import type { Study } from "@/core/study/records/study";
import { saveState } from "@/core/study/states/state-repository";
import { getStudyDirectory } from "@/core/study/study-paths";
import { createReview } from "@test/builders/review";
import { createSeriesDirectory } from "@test/import-fixtures";
import { importPath } from "@test/import-path";
import { pressButton, renderLibraryFlow } from "@test/render-library-flow";
import { createNodeServices, type NodeServices } from "@test/services/node-services";

let services: NodeServices;
let sourceDirectory: string;
let study: Study;

beforeEach(async () => {
  services = createNodeServices();
  sourceDirectory = createSeriesDirectory();
  study = await importPath(services, sourceDirectory);
});

function addStudyRecord(overrides: object) {
  const id = randomUUID();
  const directory = getStudyDirectory(services.files, id);
  mkdirSync(directory);
  writeFileSync(
    join(directory, "study.json"),
    JSON.stringify({ schemaVersion: 1, ...study, id, ...overrides }),
  );
}

test("renames a study", async () => {
  await renderLibraryFlow(services);

  await pressButton("Options for Study 1");
  await pressButton("Rename");
  await fireEvent.changeText(await screen.findByLabelText("Study name"), "Implant follow-up");
  await pressButton("Save");

  expect(await screen.findByText("Implant follow-up")).toBeOnTheScreen();
});

test("searches labels, ignoring case and accents", async () => {
  addStudyRecord({ label: "Prémolaire" });
  await renderLibraryFlow(services);

  await fireEvent.changeText(await screen.findByLabelText("Search studies"), "PREMOL");

  expect(screen.getByText("Prémolaire")).toBeOnTheScreen();
  expect(screen.queryByText("Study 1")).toBeNull();
});

test("removes a study but not its source", async () => {
  await renderLibraryFlow(services);

  await pressButton("Options for Study 1");
  await pressButton("Remove from Library");
  await pressButton("Remove");

  expect(await screen.findByText("Open a DICOM file or folder")).toBeOnTheScreen();
  expect(readdirSync(sourceDirectory)).toHaveLength(4);
});

test("lists a damaged record beside the other studies", async () => {
  addStudyRecord({ dims: null });

  await renderLibraryFlow(services);

  expect(await screen.findByText("Damaged study")).toBeOnTheScreen();
  expect(screen.getByText("Study 1")).toBeOnTheScreen();
});

test("marks a reduced-resolution study", async () => {
  addStudyRecord({ downsampleFactor: 2 });

  await renderLibraryFlow(services);

  expect(await screen.findByText("Reduced resolution")).toBeOnTheScreen();
});

describe("with five saved states", () => {
  beforeEach(async () => {
    for (const name of ["Site A", "Site B", "Site C", "Site D", "Site E"]) {
      await saveState(services, study, { id: randomUUID(), name }, createReview());
    }
    await renderLibraryFlow(services);
  });

  test("lists three at first", async () => {
    expect(await screen.findAllByText(/^Site /)).toHaveLength(3);
  });

  test("lists all on request", async () => {
    await pressButton("Show all 5 states");

    expect(screen.getAllByText(/^Site /)).toHaveLength(5);
  });
});

test("still opens an intact copy whose source needs reselecting", async () => {
  services.sources.revokeAccess(sourceDirectory);
  await renderLibraryFlow(services);

  await pressButton(/^Study 1.*Reselect source/);

  expect(await screen.findByText(`Opened study ${study.id}`)).toBeOnTheScreen();
});

test("restores a missing copy from the reselected source", async () => {
  rmSync(join(services.files.dataDirectory, study.volumePath));
  services.sources.setPickedPaths([sourceDirectory]);
  await renderLibraryFlow(services);

  await pressButton(/^Study 1/);
  await pressButton("Reselect source");
  await pressButton(/^Choose a folder/);

  expect(await screen.findByText(`Opened study ${study.id}`)).toBeOnTheScreen();
});

test("reads the patient from the source on request", async () => {
  await renderLibraryFlow(services);

  await pressButton("Options for Study 1");
  await pressButton("Study details");
  await pressButton("Show patient details");

  expect(await screen.findByText("CANARY, PLACEHOLDER")).toBeOnTheScreen();
});

test("mounts only the first cards of 500 studies", async () => {
  for (let index = 1; index < 500; index++) addStudyRecord({});

  await renderLibraryFlow(services);
  await screen.findByText(/^500 studies/);

  expect(screen.getAllByLabelText(/^Options for/).length).toBeLessThanOrEqual(20);
});
