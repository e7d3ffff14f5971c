import { writeFileSync } from "node:fs";
import { createSeriesDirectory, createTemporaryFile, zipDirectory } from "@test/import-fixtures";
import { importPath } from "@test/import-path";
import { createNodeServices } from "@test/services/node-services";
import { readStudySource } from "../study-source";

test("reads the patient from the source", async () => {
  const services = createNodeServices();
  const study = await importPath(services, createSeriesDirectory());

  const { patient } = await readStudySource(services, study);

  expect(patient).toMatchObject({ name: "CANARY^PLACEHOLDER", birthDate: "1901-02-03" });
});

test("reads a source that has an empty file named like one more slice", async () => {
  const services = createNodeServices();
  const directory = createSeriesDirectory();
  const study = await importPath(services, directory);
  writeFileSync(`${directory}/4.dcm`, "");

  const { sliceReferences } = await readStudySource(services, study);

  expect(sliceReferences).toHaveLength(4);
});

test("refers each slice to its source frame", async () => {
  const services = createNodeServices();
  const study = await importPath(services, createSeriesDirectory({ isMultiFrame: true }));

  const { sliceReferences } = await readStudySource(services, study);

  expect(sliceReferences.map(({ frameNumber }) => frameNumber)).toEqual([4, 3, 2, 1]);
});

test("finds the sample's source after an update has moved the app", async () => {
  const assetPath = createTemporaryFile("sample-study.zip", zipDirectory(createSeriesDirectory()));
  const services = { ...createNodeServices(), getAssetPath: async () => assetPath };
  const sources = [{ uri: "/previous/Lamina.app/sample/sample-study.zip", isDirectory: false }];
  const study = { ...(await importPath(services, assetPath)), sources };

  const { sliceReferences } = await readStudySource(services, study);

  expect(sliceReferences).toHaveLength(4);
});
