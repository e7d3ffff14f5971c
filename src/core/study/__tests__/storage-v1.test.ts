import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { unzipSync } from "fflate";
import { computeMaskVolumeMm3 } from "@/core/mask/mask-statistics";
import { importPath } from "@test/import-path";
import { createNodeServices } from "@test/services/node-services";
import { createSource } from "@test/services/node-sources";
import { hasIntactVolume, listStudies } from "../library/study-repository";
import { loadDraft } from "../states/recovery-draft";
import { importStateArchive } from "../states/state-archive";
import { listStates, loadState } from "../states/state-repository";

// The fixture is a data directory, plus the study's DICOM source and its state as a state file.
let services, dataDirectory, study, document;

beforeAll(async () => {
  services = createNodeServices();
  ({ dataDirectory } = services.files);
  for (const [name, bytes] of Object.entries(
    unzipSync(readFileSync("test/fixtures/storage-v1.zip")),
  )) {
    mkdirSync(dirname(`${dataDirectory}/${name}`), { recursive: true });
    writeFileSync(`${dataDirectory}/${name}`, bytes);
  }
  [study] = (await listStudies(services.files)).studies;
  const [state] = (await listStates(services.files, study.id)).states;
  ({ document } = await loadState(services, study, state.id));
});

test("the study keeps its geometry", () => {
  expect(study).toMatchObject({ dims: [16, 16, 16], spacingMm: [0.5, 0.5, 0.5] });
});

test("the study finds its volume", async () => {
  expect(await hasIntactVolume(services.files, study)).toBe(true);
});

test.each([
  [
    "annotations",
    [
      {
        kind: "distance",
        pointsMm: [
          [0, 0, 0],
          [10, 0, 0],
        ],
      },
    ],
  ],
  ["arches", [{ jaw: "lower", thicknessMm: 15 }]],
  ["nerveTraces", [{ side: "left", points: [{ positionMm: [8, 4, -6], isConfirmed: false }] }]],
  ["segments", [{ label: "lowerJaw", status: "accepted" }, { label: "pulp" }]],
  ["teeth", [{ toothNumber: "46", note: "Curved root" }]],
  ["canalTraces", [{ name: "MB1" }]],
])("the state keeps its %s", (collectionName, expectedRecords) => {
  expect(document[collectionName]).toMatchObject(expectedRecords);
});

test("a mask keeps its volume", () => {
  expect(computeMaskVolumeMm3(document.segments[0].mask)).toBe(4 * 4 * 4);
});

test("the recovery draft keeps its proposal", async () => {
  expect((await loadDraft(services, study)).document.segments).toMatchObject([
    { status: "proposed" },
  ]);
});

test("the state file matches its scan as this version imports it", async () => {
  const freshServices = createNodeServices();
  const importedStudy = await importPath(freshServices, `${dataDirectory}/source`);

  await importStateArchive(
    freshServices,
    importedStudy,
    createSource(`${dataDirectory}/state.lamina`),
  );

  expect((await listStates(freshServices.files, importedStudy.id)).states).toMatchObject([
    { name: "Every record" },
  ]);
});
