import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { zipSync } from "fflate";
import { getStudyDirectory } from "@/core/study/study-paths";
import { CanceledError } from "@/core/tasks/cancellation";
import {
  createSeriesDirectory,
  createTemporaryFile,
  listSliceCounts,
  readStoredValues,
  scanPath,
  zipDirectory,
} from "@test/import-fixtures";
import { importPath } from "@test/import-path";
import { createNodeServices } from "@test/services/node-services";
import { listStoredFiles } from "@test/stored-files";
import { getUnpackDirectory } from "../../pixels/unpack-input";
import { removeImportLeftovers } from "../import-leftovers";

const CENTRAL_HEADER = "PK\x01\x02";

function patchCentralHeaders(fieldOffset: number, fieldBytes: number[]) {
  const archive = zipDirectory(createSeriesDirectory());
  for (const { index } of archive.toString("latin1").matchAll(new RegExp(CENTRAL_HEADER, "g"))) {
    archive.set(fieldBytes, index + fieldOffset);
  }
  return archive;
}

/** Its one entry is too large to unpack into memory. */
function createLargeArchive() {
  const directory = createSeriesDirectory({ dims: [512, 512, 9], isMultiFrame: true });
  return createTemporaryFile("scan.zip", zipDirectory(directory, { level: 1 }));
}

test.each([
  { level: 0, encoding: "explicitLittleEndian" },
  { level: 6, encoding: "explicitLittleEndian" },
  { level: 6, encoding: "deflated" },
] as const)(
  "imports $encoding from a level $level ZIP with any extension",
  async ({ level, encoding }) => {
    const services = createNodeServices();
    const archive = zipDirectory(createSeriesDirectory({ dims: [2, 1, 2], encoding }), { level });

    const study = await importPath(services, createTemporaryFile("download.bin", archive));

    expect(await readStoredValues(services.files, study)).toEqual([0, 1, 100, 101]);
  },
);

test.each([
  ["encrypted-archive", () => patchCentralHeaders(8, [1])],
  ["unsupported-archive", () => patchCentralHeaders(10, [9])],
  ["exceeds-limits", () => patchCentralHeaders(24, [0, 0, 0, 0xf0])],
  ["damaged-archive", () => zipDirectory(createSeriesDirectory()).subarray(0, 900)],
  ["unsafe-archive", () => zipSync({ "../outside.dcm": new Uint8Array(1) })],
  ["nested-archive", () => zipSync({ "inner.zip": zipSync({ a: new Uint8Array(1) }) })],
  ["state-file", () => zipSync({ "state.json": new Uint8Array(1) })],
])("reports %s", async (reason, createArchive) => {
  const scan = await scanPath(createTemporaryFile("scan.zip", createArchive()));

  expect(scan.fileRefusals).toEqual([{ reason }]);
});

test("opens a ZIP in a directory that also holds one past the limits", async () => {
  const path = createTemporaryFile("scan.zip", zipDirectory(createSeriesDirectory()));
  writeFileSync(join(path, "../viewer.zip"), patchCentralHeaders(24, [0, 0, 0, 0xf0]));

  expect(await listSliceCounts(join(path, ".."))).toEqual([4]);
});

test.each(["viewer/lib/core.jar", "viewer\\lib\\core.jar"])(
  "does not take %s for a ZIP inside a ZIP",
  async (name) => {
    const archive = zipSync({ [name]: zipSync({ "Main.class": new Uint8Array(1) }) });

    const scan = await scanPath(createTemporaryFile("disc.zip", archive));

    expect(scan.fileRefusals).toEqual([{ reason: "not-an-image" }]);
  },
);

test("refuses an entry whose pixels fail the CRC-32", async () => {
  const archive = zipDirectory(createSeriesDirectory({ dims: [128, 128, 2] }), { level: 0 });
  archive[20_000] ^= 1;

  const result = importPath(createNodeServices(), createTemporaryFile("scan.zip", archive));

  await expect(result).rejects.toMatchObject({ name: "ZipError", reason: "damaged" });
});

test("deletes the unpacked file after an import", async () => {
  const services = createNodeServices();

  await importPath(services, createLargeArchive());

  expect(await services.files.listDirectory(getUnpackDirectory(services.files))).toEqual([]);
});

test("deletes the unpacked file after Cancel", async () => {
  const services = createNodeServices();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  const result = importPath(services, createLargeArchive(), options);

  await expect(result).rejects.toBeInstanceOf(CanceledError);
  expect(listStoredFiles(services.files)).toEqual([]);
});

test("deletes what a crash left, and nothing else", async () => {
  const services = createNodeServices();
  const { files } = services;
  await importPath(services, createSeriesDirectory());
  const studyFiles = listStoredFiles(files);
  for (const directory of [getUnpackDirectory(files), getStudyDirectory(files, "interrupted")]) {
    mkdirSync(directory, { recursive: true });
    writeFileSync(`${directory}/partial.tmp`, "pixels");
  }

  await removeImportLeftovers(files);

  expect(listStoredFiles(files)).toEqual(studyFiles);
});
