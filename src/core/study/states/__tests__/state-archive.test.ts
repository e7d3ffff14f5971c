import { randomUUID } from "node:crypto";
import { readFileSync, writeFileSync } from "node:fs";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { writePhantomStudy } from "@test/builders/phantom-volume";
import { createCompleteReview } from "@test/builders/review";
import { createNodeServices } from "@test/services/node-services";
import { createSource } from "@test/services/node-sources";
import { exportStateArchive, importStateArchive } from "../state-archive";
import { listStates, loadState, saveState } from "../state-repository";

let receiver, receiverStudy, sentState, path;

beforeEach(async () => {
  const sender = createNodeServices();
  const study = await writePhantomStudy(sender.files, () => 0, { dims: [16, 16, 16] });
  const { id } = await saveState(
    sender,
    study,
    { id: randomUUID(), name: "Jane Doe" },
    createCompleteReview(study),
  );
  sentState = await loadState(sender, study, id);
  ({ path } = await exportStateArchive(sender, study.id, id));
  receiver = createNodeServices();
  receiverStudy = await writePhantomStudy(receiver.files, () => 0, { dims: [16, 16, 16] });
});

function editManifest(edit) {
  const entries = unzipSync(readFileSync(path));
  const manifest = JSON.parse(strFromU8(entries["state.json"]));
  edit(manifest);
  writeFileSync(path, zipSync({ ...entries, "state.json": strToU8(JSON.stringify(manifest)) }));
}

test("a state file opens on another device that has the same study", async () => {
  const stateId = await importStateArchive(receiver, receiverStudy, createSource(path));

  expect((await loadState(receiver, receiverStudy, stateId)).document).toEqual(sentState.document);
});

test("the file name does not hold the state's name", () => {
  expect(path).not.toContain("Jane");
});

test.each([
  [
    "another study's state",
    () => editManifest((manifest) => (manifest.checksum = "f".repeat(64))),
    { name: "StateMismatchError" },
  ],
  [
    "a path in place of a file name",
    () => editManifest((manifest) => manifest.files.masks.push("../study.json")),
    { reason: "damaged" },
  ],
  [
    "a missing record",
    () => editManifest((manifest) => manifest.files.arches.push(`${"0".repeat(64)}.json`)),
    { reason: "damaged" },
  ],
  [
    "an unlisted mask",
    () => editManifest((manifest) => (manifest.files.masks = [])),
    { reason: "damaged" },
  ],
  [
    "an oversized record",
    () => editManifest((manifest) => (manifest.name = "x".repeat(3e6))),
    { reason: "damaged" },
  ],
  [
    "a newer format",
    () => editManifest((manifest) => (manifest.schemaVersion = 2)),
    { reason: "newer-version" },
  ],
  [
    "a truncated file",
    () => writeFileSync(path, readFileSync(path).subarray(0, 900)),
    { name: "ZipError" },
  ],
])("refuses %s and stores nothing", async (_, damageFile, expectedError) => {
  damageFile();

  await expect(
    importStateArchive(receiver, receiverStudy, createSource(path)),
  ).rejects.toMatchObject(expectedError);

  expect(await listStates(receiver.files, receiverStudy.id)).toEqual({
    states: [],
    unreadableStates: [],
  });
});
