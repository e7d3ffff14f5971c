import { MANIFEST_FILE_NAME } from "@/core/study/states/state-files";
import { convertErrorToRefusal, type Refusal } from "../dicom-error";
import {
  findFirstElement,
  readHeader,
  SIGNATURE_BYTE_LENGTH,
  type DicomHeader,
} from "../parsing/read-header";
import { createReadWindow } from "../parsing/read-window";
import { convertBytesToString } from "../parsing/text-decoding";
import type { UnreadFile } from "./damaged-end-slices";
import { createImageInstance, type ImageInstance } from "./image-instance";
import { getInputPath, openInputFile, type ImportServices, type InputFile } from "./input-file";

export type FileContent =
  | { readonly kind: "image"; readonly instance: ImageInstance }
  | { readonly kind: "zip" }
  | { readonly kind: "other"; readonly refusal: Refusal }
  | ({ readonly kind: "unread"; readonly refusal: Refusal } & Omit<UnreadFile, "file">);

const NOT_AN_IMAGE: Refusal = { reason: "not-an-image" };
/** A local header, or the marker that comes before it in an archive that was allowed to split. */
const ZIP_SIGNATURES = ["PK\u0003\u0004", "PK\u0007\u0008", "PK00"];
/** A library of a disc's Java viewer: a ZIP of thousands of files, none of them an image. */
const JAVA_LIBRARY_PATTERN = /\/[^/]*\.jar$/i;
const UNSUPPORTED_ARCHIVES = [
  { formatName: "RAR", signature: "Rar!\u001a\u0007" },
  { formatName: "7z", signature: "7z\u00bc\u00af\u0027\u001c" },
];
const VENDOR_PROJECT_PATTERN = /\.(inv|vol)$|_vol_0_[^/]*$/i;
const DICOMDIR_SOP_CLASS_UID = "1.2.840.10008.1.3.10";
/** CT Image Storage and its enhanced forms. */
const CT_SOP_CLASS_PATTERN = /^1\.2\.840\.10008\.5\.1\.4\.1\.1\.2(\.|$)/;

function identifyOtherFormat(file: InputFile, signatureBytes: Uint8Array): FileContent {
  const text = convertBytesToString(signatureBytes);
  const archive = UNSUPPORTED_ARCHIVES.find(({ signature }) => text.startsWith(signature));
  if (archive) {
    const { formatName } = archive;
    return { kind: "other", refusal: { reason: "unsupported-archive", formatName } };
  }
  const path = getInputPath(file);
  if (JAVA_LIBRARY_PATTERN.test(path)) return { kind: "other", refusal: NOT_AN_IMAGE };
  if (ZIP_SIGNATURES.some((signature) => text.startsWith(signature))) {
    return file.zipEntry
      ? { kind: "other", refusal: { reason: "nested-archive" } }
      : { kind: "zip" };
  }
  if (path === MANIFEST_FILE_NAME) return { kind: "other", refusal: { reason: "state-file" } };
  if (VENDOR_PROJECT_PATTERN.test(path)) {
    return { kind: "other", refusal: { reason: "vendor-project" } };
  }
  const isBlank = signatureBytes.every((byte) => byte === 0);
  return { kind: "unread", refusal: NOT_AN_IMAGE, isDamaged: isBlank };
}

function identifyWithoutPixels({ fileMeta, dataSet }: DicomHeader): FileContent {
  if (fileMeta.MediaStorageSOPClassUID === DICOMDIR_SOP_CLASS_UID) {
    return { kind: "other", refusal: { reason: "not-an-image", variant: "dicomdir-only" } };
  }
  const isImage =
    dataSet.BitsAllocated !== undefined || CT_SOP_CLASS_PATTERN.test(dataSet.SOPClassUID ?? "");
  // SOPInstanceUID follows SOPClassUID, so with it the class is known to be complete.
  if (!isImage && dataSet.SOPInstanceUID !== undefined)
    return { kind: "other", refusal: NOT_AN_IMAGE };
  const refusal: Refusal = isImage ? { reason: "truncated-file" } : NOT_AN_IMAGE;
  return { kind: "unread", refusal, isDamaged: true, dataSet };
}

async function readFileContent(
  services: ImportServices,
  file: InputFile,
  signal?: AbortSignal,
): Promise<FileContent> {
  const input = createReadWindow(await openInputFile(services, file, signal));
  try {
    const signature = await input.peek(0, SIGNATURE_BYTE_LENGTH);
    const startOffset = findFirstElement(signature);
    if (startOffset === null) {
      return identifyOtherFormat(file, signature.subarray(0, SIGNATURE_BYTE_LENGTH));
    }
    const header = await readHeader(services.codecs, input, startOffset, signal);
    return header.pixelData
      ? { kind: "image", instance: createImageInstance(file, header, header.pixelData) }
      : identifyWithoutPixels(header);
  } finally {
    await input.close();
  }
}

/** Identifies a file by its content, reading no pixels. A bad file is a result, not an error. */
export async function identifyFile(
  services: ImportServices,
  file: InputFile,
  signal?: AbortSignal,
): Promise<FileContent> {
  try {
    return await readFileContent(services, file, signal);
  } catch (error) {
    const refusal = convertErrorToRefusal(error);
    if (!refusal) throw error;
    return { kind: "unread", refusal, isDamaged: true };
  }
}
