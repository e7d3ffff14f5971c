const MIME_TYPES = {
  png: "image/png",
  mp4: "video/mp4",
  pdf: "application/pdf",
  dcm: "application/dicom",
  stl: "model/stl",
  zip: "application/zip",
};

const DEFAULT_MIME_TYPE = "application/octet-stream";
const DEFAULT_BASE_NAME = "Lamina export";
/** In characters. At four bytes each, a name stays under the 255 bytes that file systems allow. */
const MAX_BASE_NAME_LENGTH = 60;
/** Control, invisible and unpaired characters, and those that a path or a URI interprets. */
const UNSAFE_CHARACTERS = /[\p{Cc}\p{Cf}\p{Cs}/\\:*?"<>|%#]|\.{2,}/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

function sanitizePart(part: string): string {
  return part
    .replace(UNSAFE_CHARACTERS, " ")
    .replace(/\s+/g, " ")
    .replace(/^[ .]+|[ .]+$/g, "");
}

/** Shortens the longest parts first, so that a long label never displaces the parts after it. */
function truncateParts(parts: readonly string[]): string[] {
  const characters = parts.map((part) => Array.from(part).slice(0, MAX_BASE_NAME_LENGTH));
  while (characters.flat().length + parts.length - 1 > MAX_BASE_NAME_LENGTH) {
    characters.reduce((longest, part) => (part.length > longest.length ? part : longest)).pop();
  }
  return characters.map((part) => part.join(""));
}

/** Joins a few `parts`, which may be the user's text, into a name that every file system accepts. */
export function createFileName(parts: readonly string[], extension: string): string {
  const baseName = sanitizePart(truncateParts(parts.map(sanitizePart)).join(" "));
  const isUsable = baseName !== "" && !WINDOWS_DEVICE_NAME.test(baseName);
  return `${isUsable ? baseName : DEFAULT_BASE_NAME}.${extension}`;
}

export function getMimeType(path: string): string {
  const entry = Object.entries(MIME_TYPES).find(([extension]) => path.endsWith(`.${extension}`));
  return entry?.[1] ?? DEFAULT_MIME_TYPE;
}
