import { v4 as createUuid } from "uuid";
import { concatenateBytes } from "@/core/files/byte-arrays";
import { FILE_PREFIX, PREAMBLE_BYTE_LENGTH } from "../dictionary";
import { EXPLICIT_LITTLE_ENDIAN, TRANSFER_SYNTAX_UIDS } from "../transfer-syntax";
import { encodeElements, type Attributes } from "./encode-data-set";

const IMPLEMENTATION_CLASS_UID = "2.25.304429425397532631358277309678881277260";
const UTF8_CHARACTER_SET = "ISO_IR 192";

/** Returns a new UID derived from a UUID, which needs no registered root (PS3.5, B.2). */
export function createDicomUid(): string {
  return `2.25.${BigInt(`0x${createUuid().replaceAll("-", "")}`)}`;
}

/** Encodes the preamble, prefix and file meta group that precede `attributes`. */
export function encodeFileMeta(attributes: Attributes, transferSyntaxUid: string): Uint8Array {
  const fileMeta: Attributes = {
    FileMetaInformationVersion: Uint8Array.of(0, 1),
    MediaStorageSOPClassUID: attributes.SOPClassUID,
    MediaStorageSOPInstanceUID: attributes.SOPInstanceUID,
    TransferSyntaxUID: transferSyntaxUid,
    ImplementationClassUID: IMPLEMENTATION_CLASS_UID,
  };
  const group = concatenateBytes(encodeElements(fileMeta, EXPLICIT_LITTLE_ENDIAN));
  return concatenateBytes([
    new Uint8Array(PREAMBLE_BYTE_LENGTH),
    new TextEncoder().encode(FILE_PREFIX),
    ...encodeElements({ FileMetaInformationGroupLength: group.length }, EXPLICIT_LITTLE_ENDIAN),
    group,
  ]);
}

/** Encodes a DICOM file in explicit VR little-endian, with UTF-8 text. */
export function encodeDicomFile(attributes: Attributes): Uint8Array {
  const dataSet = { ...attributes, SpecificCharacterSet: UTF8_CHARACTER_SET };
  return concatenateBytes([
    encodeFileMeta(attributes, TRANSFER_SYNTAX_UIDS.explicitLittleEndian),
    ...encodeElements(dataSet, EXPLICIT_LITTLE_ENDIAN),
  ]);
}
