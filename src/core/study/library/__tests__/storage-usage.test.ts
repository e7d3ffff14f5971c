import { mkdirSync, writeFileSync } from "node:fs";
import { CanceledError } from "@/core/tasks/cancellation";
import { createNodeServices } from "@test/services/node-services";
import { measureDirectory } from "../storage-usage";

test("adds the files at every depth", async () => {
  const { files } = createNodeServices();
  mkdirSync(`${files.dataDirectory}/study/states`, { recursive: true });
  writeFileSync(`${files.dataDirectory}/study/volume`, Buffer.alloc(100));
  writeFileSync(`${files.dataDirectory}/study/states/state`, Buffer.alloc(23));

  expect(await measureDirectory(files, files.dataDirectory)).toBe(123);
});

test("stops when its signal is aborted", async () => {
  const { files } = createNodeServices();

  const result = measureDirectory(files, files.dataDirectory, AbortSignal.abort());

  await expect(result).rejects.toThrow(CanceledError);
});
