import { randomUUID } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { CanceledError } from "@/core/tasks/cancellation";
import { createNodeServices } from "@test/services/node-services";
import { getStudyDirectory } from "../../study-paths";
import { cleanUpExports, createExportJob, getExportFile, runExportJob } from "../export-jobs";

const TWO_DAYS_MS = 48 * 60 * 60 * 1000;

function writeOutput(path: string) {
  writeFileSync(path, "content");
  return Promise.resolve();
}

async function setUpJob() {
  const { files } = createNodeServices();
  const job = createExportJob({
    studyId: randomUUID(),
    type: "stl",
    nameParts: ["Bone"],
    extension: "stl",
  });
  await files.createDirectory(getStudyDirectory(files, job.studyId));
  const recordPath = `${files.dataDirectory}/exports/${job.id}.json`;
  return {
    files,
    job,
    recordPath,
    readStatus: () => (JSON.parse(readFileSync(recordPath, "utf8")) as { status: string }).status,
    hasOutput: () => existsSync(getExportFile(files, job).path),
  };
}

test("records a job as rendering while it writes", async () => {
  const { files, job, readStatus } = await setUpJob();
  let status = "";

  await runExportJob(files, job, () => Promise.resolve((status = readStatus())));

  expect(status).toBe("rendering");
});

test("keeps a recent, ready export through a clean-up", async () => {
  const { files, job, readStatus, hasOutput } = await setUpJob();
  await runExportJob(files, job, writeOutput);

  await cleanUpExports(files);

  expect([readStatus(), hasOutput()]).toEqual(["ready", true]);
});

test.each([
  ["failed", new Error("Encoding failed")],
  ["draft", new CanceledError()],
])("leaves a %s job and no file after %p", async (expectedStatus, error) => {
  const { files, job, readStatus, hasOutput } = await setUpJob();

  const run = runExportJob(files, job, (path) =>
    writeOutput(path).then(() => Promise.reject(error)),
  );

  await expect(run).rejects.toBe(error);
  expect([readStatus(), hasOutput()]).toEqual([expectedStatus, false]);
});

test("a job canceled on a full disk still rejects as canceled", async () => {
  const { files, job } = await setUpJob();

  const run = runExportJob(files, job, () => {
    files.injectFault({ operation: "append" });
    return Promise.reject(new CanceledError());
  });

  await expect(run).rejects.toThrow(CanceledError);
});

test("fails a job that a kill interrupted, and removes its partial file", async () => {
  const { files, job, readStatus, hasOutput } = await setUpJob();
  await new Promise((resolve) => {
    void runExportJob(files, job, (path) => new Promise(() => resolve(writeOutput(path))));
  });

  await cleanUpExports(files);

  expect([readStatus(), hasOutput()]).toEqual(["failed", false]);
});

test("removes an old export and its record", async () => {
  const { files, job, recordPath, hasOutput } = await setUpJob();
  await runExportJob(files, job, writeOutput);

  await cleanUpExports(files, Date.now() + TWO_DAYS_MS);

  expect([existsSync(recordPath), hasOutput()]).toEqual([false, false]);
});

test("removes the exports of a removed study", async () => {
  const { files, job, hasOutput } = await setUpJob();
  await runExportJob(files, job, writeOutput);
  await files.remove(getStudyDirectory(files, job.studyId));

  await cleanUpExports(files);

  expect(hasOutput()).toBe(false);
});

test.each([
  ["removes a damaged record", "{", false],
  ["leaves a record from a newer version", '{"schemaVersion":99}', true],
])("%s", async (_title, content, isKept) => {
  const { files, job, recordPath } = await setUpJob();
  await runExportJob(files, job, writeOutput);
  writeFileSync(recordPath, content);

  await cleanUpExports(files);

  expect(existsSync(recordPath)).toBe(isKept);
});

test("clean-up removes even a recent DICOM export, which can hold patient details", async () => {
  const { files, job, hasOutput } = await setUpJob();
  await runExportJob(files, { ...job, type: "dicomSC" }, writeOutput);

  await cleanUpExports(files);

  expect(hasOutput()).toBe(false);
});
