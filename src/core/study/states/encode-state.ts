import type { Mask } from "@/core/mask/mask";
import { encodeMask } from "@/core/mask/mask-encoding";
import type { Services } from "@/core/services";
import { encodeRecord } from "@/core/study/records/record-file";
import type { Study } from "@/core/study/records/study";
import type { CollectionName } from "@/core/study/review-document";
import { mapInSlices } from "@/core/tasks/map-in-slices";
import { COLLECTION_SCHEMAS } from "./collection-schemas";
import { computeSha256Hex } from "./content-hash";
import { computeStoredMask } from "./source-masks";
import {
  stateManifestSchema,
  type Review,
  type StateFiles,
  type StateManifest,
} from "./state-files";
import { convertSegmentMasks } from "./stored-segment";

export type StateIdentity = Pick<StateManifest, "id" | "name">;

/** Masks are immutable, so each is hashed once however often the recovery draft is written. */
const maskFileNameCache = new WeakMap<Mask, string>();

export async function encodeState(
  { codecs, device }: Services,
  study: Study,
  { id, name }: StateIdentity,
  { document, view }: Review,
): Promise<StateFiles> {
  const recordFiles = new Map<string, Uint8Array<ArrayBuffer>>();
  const masks = new Map<string, Mask>();

  async function addRecord(record: object): Promise<string> {
    const bytes = encodeRecord(record);
    const fileName = `${await computeSha256Hex(codecs, bytes)}.json`;
    recordFiles.set(fileName, bytes);
    return fileName;
  }

  async function addMask(mask: Mask): Promise<string> {
    const fileName =
      maskFileNameCache.get(mask) ?? `${await computeSha256Hex(codecs, encodeMask(mask))}.mask`;
    maskFileNameCache.set(mask, fileName);
    masks.set(fileName, mask);
    return fileName;
  }

  // Validating here keeps a state that could not be read back from replacing one that can.
  const addCollection = (
    collectionName: CollectionName,
    records: readonly object[],
  ): Promise<string[]> =>
    mapInSlices(records, (record) => addRecord(COLLECTION_SCHEMAS[collectionName].parse(record)));

  const storedSegments = await mapInSlices(document.segments, async (segment) => ({
    ...segment,
    ...(await convertSegmentMasks(segment, async (mask) => addMask(await computeStoredMask(mask)))),
  }));

  const manifest = stateManifestSchema.parse({
    id,
    name,
    savedAt: new Date().toISOString(),
    appVersion: device.appVersion,
    studyInstanceUid: study.studyInstanceUid,
    seriesInstanceUid: study.seriesInstanceUid,
    checksum: study.checksum,
    view,
    reportComments: document.reportComments,
    files: {
      annotations: await addCollection("annotations", document.annotations),
      arches: await addCollection("arches", document.arches),
      nerveTraces: await addCollection("nerveTraces", document.nerveTraces),
      segments: await addCollection("segments", storedSegments),
      teeth: await addCollection("teeth", document.teeth),
      canalTraces: await addCollection("canalTraces", document.canalTraces),
      masks: [...masks.keys()],
    },
  } satisfies StateManifest);

  return {
    manifest,
    async readEntityFile(fileName) {
      const mask = masks.get(fileName);
      const bytes = mask ? encodeMask(mask) : recordFiles.get(fileName);
      if (!bytes) throw new Error(`fileName ${fileName} is not in state ${id}`);
      return bytes;
    },
  };
}
