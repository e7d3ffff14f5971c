import { rmSync, writeFileSync } from "node:fs";
import { createDistanceRecord, createReview } from "@test/builders/review";
import { createSeriesDirectory } from "@test/import-fixtures";
import { importPath } from "@test/import-path";
import { createNodeServices } from "@test/services/node-services";
import { loadDraft, saveDraft } from "../../states/recovery-draft";
import { getStudyDirectory } from "../../study-paths";
import { releaseUnusedSources } from "../source-grants";
import { createStudyLabel } from "../study-label";
import { listStudies, removeIncompleteStudies } from "../study-repository";

async function createLibrary() {
  const services = createNodeServices();
  const firstStudy = await importPath(services, createSeriesDirectory());
  const secondStudy = await importPath(services, createSeriesDirectory({ getValue: () => 7 }));
  const firstDirectory = getStudyDirectory(services.files, firstStudy.id);
  return { services, files: services.files, firstStudy, secondStudy, firstDirectory };
}

test.each([
  ["damaged", "{ not json"],
  ["damaged", '{"schemaVersion":1}'],
  ["newer-version", '{"schemaVersion":99}'],
])("reports a record as %s without hiding the others: %s", async (reason, content) => {
  const { files, firstStudy, secondStudy, firstDirectory } = await createLibrary();
  writeFileSync(`${firstDirectory}/study.json`, content);

  expect(await listStudies(files)).toEqual({
    studies: [secondStudy],
    unreadableStudies: [{ id: firstStudy.id, reason }],
  });
});

test("crash cleanup keeps the states of a study that lost its record", async () => {
  const { files, firstDirectory } = await createLibrary();
  await files.createDirectory(`${firstDirectory}/states`);
  rmSync(`${firstDirectory}/study.json`);

  await removeIncompleteStudies(files);

  expect(await files.getInfo(`${firstDirectory}/states`)).not.toBeNull();
});

test.each([
  ["damaged", (path) => writeFileSync(path, "{ not json")],
  ["missing", (path) => rmSync(path)],
])("importing again recovers the draft of a study whose record is %s", async (_, damageFile) => {
  const { services, firstStudy, firstDirectory } = await createLibrary();
  const annotations = [createDistanceRecord(1)];
  await saveDraft(services, firstStudy, createReview({ annotations }));
  damageFile(`${firstDirectory}/study.json`);

  const study = await importPath(services, createSeriesDirectory());

  expect((await loadDraft(services, study)).document.annotations).toEqual(annotations);
});

test("does not reuse the label of a remaining study", async () => {
  const { secondStudy } = await createLibrary();

  expect(createStudyLabel([secondStudy])).toBe("Study 3");
});

test("releases only the grants that no study uses", async () => {
  const { services, firstStudy } = await createLibrary();

  await releaseUnusedSources(services, [
    ...firstStudy.sources,
    { uri: "unused", isDirectory: true },
  ]);

  expect(services.sources.releasedUris).toEqual(["unused"]);
});
