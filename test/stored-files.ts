import { readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import type { FileService } from "@/core/services";

/** The patient of every test scan. */
const CANARY_STRINGS = ["CANARY", "PLACEHOLDER", "19010203", "1901-02-03"];

/** Returns the path of every file in app storage. */
export function listStoredFiles({ dataDirectory, cacheDirectory }: FileService): string[] {
  return [dataDirectory, cacheDirectory]
    .flatMap((directory) =>
      readdirSync(directory, { recursive: true, encoding: "utf8" }).map((name) =>
        join(directory, name),
      ),
    )
    .filter((path) => statSync(path).isFile());
}

/** Returns the files in app storage whose name or content identifies the test patient. */
export function findCanaryLeaks(files: FileService): string[] {
  return listStoredFiles(files).filter((path) => {
    const content = readFileSync(path);
    return CANARY_STRINGS.some((canary) => path.includes(canary) || content.includes(canary));
  });
}
