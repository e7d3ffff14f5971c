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
import { createImageInstance, type ImageInstance } from "./image-instance";
import { getInputPath, openInputFile, type ImportServices, type InputFile } from "./input-file";

export type FileContent =
  | { readonly kind: "image"; readonly instance: ImageInstance }
  | { readonly kind: "zip" }
  /** Empty, zero-filled, or cut off before its SOP class. */
  | { readonly kind: "blank" }
  | { readonly kind: "other"; readonly refusal: Refusal };

const ZIP_SIGNATURE = "PK\u0003\u0004";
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
  if (text.startsWith(ZIP_SIGNATURE)) {
    return file.zipEntry
      ? { kind: "other", refusal: { reason: "nested-archive" } }
      : { kind: "zip" };
  }
  const name = getInputPath(file);
  if (name === MANIFEST_FILE_NAME) return { kind: "other", refusal: { reason: "state-file" } };
  if (VENDOR_PROJECT_PATTERN.test(name)) {
    return { kind: "other", refusal: { reason: "vendor-project" } };
  }
  if (signatureBytes.every((byte) => byte === 0)) return { kind: "blank" };
  return { kind: "other", refusal: { reason: "not-an-image" } };
}

function identifyWithoutPixels({ fileMeta, dataSet }: DicomHeader): FileContent {
  if (fileMeta.MediaStorageSOPClassUID === DICOMDIR_SOP_CLASS_UID) {
    return { kind: "other", refusal: { reason: "not-an-image", variant: "dicomdir-only" } };
  }
  const isImage =
    dataSet.BitsAllocated !== undefined || CT_SOP_CLASS_PATTERN.test(dataSet.SOPClassUID ?? "");
  if (isImage) return { kind: "other", refusal: { reason: "truncated-file" } };
  // SOPInstanceUID follows SOPClassUID, so with it the class is known to be complete.
  if (dataSet.SOPInstanceUID === undefined) return { kind: "blank" };
  return { kind: "other", refusal: { reason: "not-an-image" } };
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
    return { kind: "other", refusal };
  }
}
