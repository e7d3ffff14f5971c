/** A state file is a ZIP of a state's directory, for another device that has the same study. */
import dayjs from "dayjs";
import { v4 as createUuid } from "uuid";
import { readZipEntries, type ZipLimits } from "@/core/archive/zip-directory";
import { openZipEntry } from "@/core/archive/zip-entry";
import { createZipWriter } from "@/core/archive/zip-writer";
import { writeFile } from "@/core/files/file-io";
import type { CodecService, FileReader, Services, SharedFile, Source } from "@/core/services";
import { decodeRecord, encodeRecord, RecordError } from "@/core/study/records/record-file";
import type { Study } from "@/core/study/records/study";
import { decodeState } from "./decode-state";
import { readStateDirectory, writeStateDirectory } from "./state-directory";
import {
  listEntityFileNames,
  MANIFEST_FILE_NAME,
  stateManifestSchema,
  type StateFiles,
} from "./state-files";
import { assertDocumentInRange } from "./state-limits";
import { enqueueStateOperation } from "./state-queue";
import { getStateDirectory } from "./state-repository";

const MEBIBYTE = 1024 * 1024;
const ARCHIVE_LIMITS: ZipLimits = { maxEntryCount: 20_000, maxUnpackedByteLength: 256 * MEBIBYTE };
const MAX_RECORD_BYTE_LENGTH = 2 * MEBIBYTE;

/** The file is named by date, because a state's name may identify a patient. */
async function writeStateArchive(
  { files, codecs }: Services,
  stateDirectory: string,
): Promise<SharedFile> {
  const { manifest, readEntityFile } = await readStateDirectory(files, stateDirectory);
  const outputDirectory = `${files.cacheDirectory}/state-file`;
  const path = `${outputDirectory}/Lamina state ${dayjs(manifest.savedAt).format("YYYY-MM-DD HHmm")}.lamina`;
  await files.remove(outputDirectory);
  await files.createDirectory(outputDirectory);
  await writeFile(files, path, async (output) => {
    const zipWriter = createZipWriter(codecs, output);
    await zipWriter.addEntry(MANIFEST_FILE_NAME, encodeRecord(manifest));
    for (const fileName of listEntityFileNames(manifest)) {
      await zipWriter.addEntry(fileName, await readEntityFile(fileName));
    }
    await zipWriter.finish();
  });
  return { path, mimeType: "application/octet-stream" };
}

export function exportStateArchive(
  services: Services,
  studyId: string,
  stateId: string,
): Promise<SharedFile> {
  const stateDirectory = getStateDirectory(services.files, studyId, stateId);
  return enqueueStateOperation(() => writeStateArchive(services, stateDirectory));
}

async function readStateArchive(codecs: CodecService, archive: FileReader): Promise<StateFiles> {
  const entries = new Map(
    (await readZipEntries(archive, ARCHIVE_LIMITS)).map((entry) => [entry.name, entry]),
  );

  async function readEntityFile(fileName: string): Promise<Uint8Array<ArrayBuffer>> {
    const entry = entries.get(fileName);
    if (!entry) throw new RecordError("damaged", `The archive has no entry ${fileName}`);
    if (fileName.endsWith(".json") && entry.byteLength > MAX_RECORD_BYTE_LENGTH) {
      throw new RecordError(
        "damaged",
        `${fileName} has ${entry.byteLength} bytes; limit is ${MAX_RECORD_BYTE_LENGTH}`,
      );
    }
    const reader = await openZipEntry(codecs, archive, entry);
    try {
      return new Uint8Array(await reader.read(0, entry.byteLength));
    } finally {
      await reader.close();
    }
  }

  return {
    manifest: decodeRecord(stateManifestSchema, await readEntityFile(MANIFEST_FILE_NAME)),
    readEntityFile,
  };
}

/**
 * Adds the state file at `source` to the study's states and returns its new id. The file is
 * untrusted: nothing is stored until all of it has decoded and matched `study`.
 */
export async function importStateArchive(
  { files, codecs, sources }: Services,
  study: Study,
  source: Source,
): Promise<string> {
  const [sourceFile] = await sources.listFiles(source, 1);
  const archive = await sources.openReader(sourceFile);
  try {
    const stateFiles = await readStateArchive(codecs, archive);
    const { document } = await decodeState(codecs, study, stateFiles);
    assertDocumentInRange(study, document);
    const manifest = { ...stateFiles.manifest, id: createUuid() };
    await writeStateDirectory(files, getStateDirectory(files, study.id, manifest.id), {
      ...stateFiles,
      manifest,
    });
    return manifest.id;
  } finally {
    await archive.close();
  }
}
