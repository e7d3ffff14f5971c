import type { z } from "zod";
import type { Mask } from "@/core/mask/mask";
import { decodeMask } from "@/core/mask/mask-encoding";
import type { CodecService } from "@/core/services";
import { decodeRecord, RecordError } from "@/core/study/records/record-file";
import type { Study } from "@/core/study/records/study";
import type { ReviewDocument } from "@/core/study/review-document";
import { mapInSlices } from "@/core/tasks/map-in-slices";
import { COLLECTION_SCHEMAS } from "./collection-schemas";
import { computeSha256Hex } from "./content-hash";
import { isEndoCompatible } from "./endo-compatibility";
import { migrateView } from "./migrate-view";
import { repairView } from "./repair-view";
import { resampleSourceMask } from "./source-masks";
import type { Review, StateFiles, StateManifest } from "./state-files";
import { convertSegmentMasks } from "./stored-segment";

export class StateMismatchError extends Error {
  constructor(fieldName: string) {
    super(`The state's ${fieldName} differs from the study's`);
    this.name = "StateMismatchError";
  }
}

export interface DecodedState extends Review {
  readonly manifest: StateManifest;
  readonly hasDroppedEndoLayers: boolean;
}

const MATCHED_FIELD_NAMES = ["studyInstanceUid", "seriesInstanceUid", "checksum"] as const;

/** Rejects with `StateMismatchError` for another study's state, and `RecordError` for a bad file. */
export async function decodeState(
  codecs: CodecService,
  study: Study,
  { manifest, readEntityFile }: StateFiles,
): Promise<DecodedState> {
  const mismatchedFieldName = MATCHED_FIELD_NAMES.find((name) => manifest[name] !== study[name]);
  if (mismatchedFieldName) throw new StateMismatchError(mismatchedFieldName);

  async function readVerifiedFile(fileName: string): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = await readEntityFile(fileName);
    const sha256Hex = await computeSha256Hex(codecs, bytes);
    if (!fileName.startsWith(sha256Hex))
      throw new RecordError("damaged", `SHA-256 of ${fileName} is ${sha256Hex}`);
    return bytes;
  }

  function readRecords<Value>(
    fileNames: readonly string[],
    schema: z.ZodType<Value>,
  ): Promise<Value[]> {
    return mapInSlices(fileNames, async (fileName) =>
      decodeRecord(schema, await readVerifiedFile(fileName)),
    );
  }

  const masks = new Map<string, Mask>();
  async function readMask(fileName: string): Promise<Mask> {
    if (!manifest.files.masks.includes(fileName))
      throw new RecordError("damaged", `files.masks does not list ${fileName}`);
    const mask =
      masks.get(fileName) ??
      (await resampleSourceMask(await decodeMask(await readVerifiedFile(fileName)), study));
    masks.set(fileName, mask);
    return mask;
  }

  const { files } = manifest;
  const canReadEndo = isEndoCompatible(manifest.appVersion);
  const storedSegments = await readRecords(files.segments, COLLECTION_SCHEMAS.segments);
  const document: ReviewDocument = {
    annotations: await readRecords(files.annotations, COLLECTION_SCHEMAS.annotations),
    arches: await readRecords(files.arches, COLLECTION_SCHEMAS.arches),
    nerveTraces: await readRecords(files.nerveTraces, COLLECTION_SCHEMAS.nerveTraces),
    segments: await mapInSlices(
      storedSegments.filter((segment) => canReadEndo || segment.toothId === undefined),
      async (segment) => ({ ...segment, ...(await convertSegmentMasks(segment, readMask)) }),
    ),
    teeth: canReadEndo ? await readRecords(files.teeth, COLLECTION_SCHEMAS.teeth) : [],
    canalTraces: canReadEndo
      ? await readRecords(files.canalTraces, COLLECTION_SCHEMAS.canalTraces)
      : [],
    reportComments: manifest.reportComments,
  };
  return {
    manifest,
    document,
    view: repairView(study, migrateView(manifest)),
    hasDroppedEndoLayers: !canReadEndo && files.teeth.length > 0,
  };
}
