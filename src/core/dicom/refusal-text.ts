import type { Refusal, RefusalReason, RefusalVariant } from "./dicom-error";
import { MAX_DIMENSION, MAX_FILE_COUNT, MAX_INFLATED_BYTE_LENGTH } from "./import-limits";
import { formatByteCount, formatCount } from "@/core/format/quantities";

export interface RefusalText {
  readonly title: string;
  /** What to do, or what to ask the imaging center for. */
  readonly advice: string;
}

const ASK_FOR_SLICES =
  "Ask the imaging center for the original axial slices as uncompressed DICOM, one file per slice.";
const COPY_AGAIN = "Copy or download the scan again, or ask the imaging center for a new export.";
const UNPACK_FIRST = "Unpack it in your Files app or on a computer, then choose the folder.";

const TEXTS: Record<RefusalReason | RefusalVariant, (formatName?: string) => RefusalText> = {
  "not-an-image": () => ({
    title: "No scan found",
    advice:
      "There are no DICOM images here. Choose the whole scan folder, or the ZIP from the imaging center.",
  }),
  "dicomdir-only": () => ({
    title: "This is only the disc’s index",
    advice: "DICOMDIR lists the images but doesn’t hold them. Choose the whole folder it came in.",
  }),
  "compressed-transfer-syntax": (formatName = "a scanner’s own compression") => ({
    title: "Compressed transfer syntax not supported",
    advice: `This series uses ${formatName}. Ask the imaging center for an uncompressed DICOM export.`,
  }),
  "color-image": () => ({
    title: "Color images not supported",
    advice: "This is a picture, not a scan. Lamina opens the scan’s grayscale slices.",
  }),
  "unsupported-bit-depth": (formatName) => ({
    title: "Bit depth not supported",
    advice: `This series has ${formatName} pixels. Ask the imaging center for a 16-bit DICOM export.`,
  }),
  "truncated-file": () => ({
    title: "A file is incomplete",
    advice: `It ends early, usually after an interrupted copy. ${COPY_AGAIN}`,
  }),
  "malformed-file": () => ({ title: "A file is damaged", advice: COPY_AGAIN }),
  "missing-geometry": () => ({
    title: "Position or spacing is missing",
    advice: `Without it, lengths and sides could be wrong. ${ASK_FOR_SLICES}`,
  }),
  "single-position": () => ({
    title: "Slice positions are missing",
    advice: `This file gives all its slices one position, and a guess could mirror the jaw or change lengths. ${ASK_FOR_SLICES}`,
  }),
  "no-slice-extent": () => ({
    title: "This is one slice with no thickness",
    advice: "Choose the whole folder to open the full scan.",
  }),
  "sheared-stack": () => ({
    title: "Tilted slices not supported",
    advice:
      "Each slice is shifted from the last, as with a tilted gantry. Ask the imaging center for axial slices without tilt.",
  }),
  "irregular-spacing": () => ({
    title: "Slices are unevenly spaced",
    advice: `Lengths across them would be wrong. ${ASK_FOR_SLICES}`,
  }),
  "missing-slices": () => ({
    title: "Some slices are missing",
    advice:
      "The scan has a gap. Choose the whole folder, or ask the imaging center for a complete export.",
  }),
  "repeated-slices": () => ({
    title: "Some slices are repeated",
    advice:
      "Different images share one position. Ask the imaging center to export each scan as its own series.",
  }),
  "exceeds-limits": () => ({
    title: "Too much to open at once",
    advice: `Lamina reads up to ${formatCount(MAX_FILE_COUNT, "file")}, ${formatByteCount(MAX_INFLATED_BYTE_LENGTH)} in a ZIP and ${formatCount(MAX_DIMENSION, "voxel")} a side. Choose the folder of a single scan.`,
  }),
  "exceeds-memory": () => ({
    title: "Exceeds available memory",
    advice:
      "Close other apps and try again, or ask the imaging center for a smaller field of view.",
  }),
  "unsupported-archive": (formatName) => ({
    title: formatName
      ? `${formatName} archives not supported`
      : "This kind of ZIP is not supported",
    advice: `${UNPACK_FIRST} Or ask the imaging center for a standard ZIP.`,
  }),
  "encrypted-archive": () => ({
    title: "This ZIP has a password",
    advice: `${UNPACK_FIRST} The imaging center can give you the password.`,
  }),
  "damaged-archive": () => ({ title: "This ZIP is damaged or incomplete", advice: COPY_AGAIN }),
  "unsafe-archive": () => ({
    title: "This ZIP isn’t safe to unpack",
    advice: "It names files outside its own folder. Ask the imaging center for a new ZIP.",
  }),
  "nested-archive": () => ({
    title: "This ZIP holds another ZIP",
    advice: "Unpack it in your Files app or on a computer, then choose the ZIP inside.",
  }),
  "vendor-project": () => ({
    title: "This is a scanner’s project file",
    advice: `Only the scanner’s own software opens it. ${ASK_FOR_SLICES}`,
  }),
  "state-file": () => ({
    title: "This is a saved state",
    advice:
      "It holds measurements and edits, but not the scan. Open it from its study’s menu in the Library.",
  }),
  "unreadable-source": () => ({
    title: "The files couldn’t be read",
    advice:
      "Check that the drive is connected, or that cloud files are downloaded, then choose them again.",
  }),
  "disk-full": () => ({
    title: "Not enough storage",
    advice: "Remove studies you no longer need, or free up space on this device, then try again.",
  }),
  "gpu-unavailable": () => ({
    title: "This device can’t display scans",
    advice: "Its graphics chip lacks features that Lamina needs. Update it, or use a newer device.",
  }),
  "different-study": () => ({
    title: "This is a different study",
    advice: "Choose the same scan that this study was first opened from.",
  }),
};

export function describeRefusal({ reason, variant, formatName }: Refusal): RefusalText {
  return TEXTS[variant ?? reason](formatName);
}

/** Stands in for `formatName` where no particular file is meant. */
const GENERIC_FORMAT_NAMES: Readonly<Record<string, string | undefined>> = {
  "compressed-transfer-syntax": "JPEG, JPEG 2000 or a similar compression",
  "unsupported-bit-depth": "1-bit, 32-bit or floating-point",
  "unsupported-archive": "RAR and 7z",
};

/** Returns the text of every refusal, for the guide. */
export function listRefusalTexts(): RefusalText[] {
  return Object.entries(TEXTS).map(([key, getText]) => getText(GENERIC_FORMAT_NAMES[key]));
}
