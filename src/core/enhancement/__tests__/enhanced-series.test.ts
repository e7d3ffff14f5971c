import { readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { unzipSync } from "fflate";
import { readStudySource } from "@/core/dicom/importing/study-source";
import { scanSources } from "@/core/dicom/scanning/scan-sources";
import { exportEnhancedPhantom, SUPER_RESOLUTION } from "@test/export-enhanced-phantom";
import { importPath } from "@test/import-path";
import { readStoredSlice } from "@test/inspect-dicom";
import { createNodeServices } from "@test/services/node-services";
import { createSource } from "@test/services/node-sources";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import { estimateEnhancedSeriesByteLength } from "../series/write-enhanced-series";

const getRoot = setUpGpuRoot();

async function importCopy() {
  const { study, outputPath } = await exportEnhancedPhantom(getRoot());
  const services = createNodeServices();
  return { study, services, copy: await importPath(services, outputPath) };
}

test("the copy is a new, derived series of the same study", async () => {
  const { study, copy } = await importCopy();

  expect(copy).toMatchObject({ studyInstanceUid: study.studyInstanceUid, isDerived: true });
  expect(copy.seriesInstanceUid).not.toBe(study.seriesInstanceUid);
});

test("the copy's finer voxels cover the same box", async () => {
  const { copy } = await importCopy();

  expect(copy).toMatchObject({
    dims: [30, 22, 3],
    spacingMm: [0.1, 0.2, 0.5].map((mm) => expect.closeTo(mm, 6)),
    originMm: [10.05, 19.9, 30].map((mm) => expect.closeTo(mm, 6)),
    orientation: [-1, 0, 0, 0, 1, 0],
  });
});

test("a voxel of the copy has the source's value at its position", async () => {
  const { services, copy } = await importCopy();

  const values = await readStoredSlice(services.files, copy, 2);

  // Column 15 and row 11 of the copy are column 7.25 and row 5.25 of the source.
  expect(values[11 * 30 + 15]).toBe(40 * 7.25 + 4 * 5.25 - 2000);
});

test("Import ranks the copy below the original", async () => {
  const { sourceDirectory, outputPath } = await exportEnhancedPhantom(getRoot());
  for (const [name, bytes] of Object.entries(unzipSync(readFileSync(outputPath)))) {
    writeFileSync(join(sourceDirectory, name), bytes);
  }

  const { series } = await scanSources(createNodeServices(), [createSource(sourceDirectory)]);

  expect(series.map(({ isDerived }) => isDerived)).toEqual([false, true]);
});

test("each slice refers to its source image", async () => {
  const { study, outputPath } = await exportEnhancedPhantom(getRoot());
  const { sliceReferences } = await readStudySource(createNodeServices(), study);

  const texts = Object.values(unzipSync(readFileSync(outputPath))).map((bytes) =>
    Buffer.from(bytes).toString("latin1"),
  );

  expect(texts).toEqual(
    sliceReferences.map(({ sopInstanceUid }) => expect.stringContaining(sopInstanceUid)),
  );
});

test.each([
  ["holds no patient identity by default", false],
  ["names the patient on request", true],
])("the copy %s", async (_, includesPatientDetails) => {
  const { outputPath } = await exportEnhancedPhantom(getRoot(), { includesPatientDetails });

  expect(/CANARY|19010203/.test(readFileSync(outputPath, "latin1"))).toBe(includesPatientDetails);
});

test("the size shown beforehand is within 10% of the file's", async () => {
  const { study, outputPath } = await exportEnhancedPhantom(getRoot());

  const ratio =
    estimateEnhancedSeriesByteLength(study, SUPER_RESOLUTION) / statSync(outputPath).size;

  expect(Math.abs(ratio - 1)).toBeLessThan(0.1);
});
