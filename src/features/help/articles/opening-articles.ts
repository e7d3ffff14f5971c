import { listRefusalTexts } from "@/core/dicom/refusal-text";
import type { Article } from "../domain/article";

export const OPEN_SCAN_ARTICLE: Article = {
  slug: "open-a-scan",
  title: "Open a scan",
  summary: "From a disc, drive, folder or ZIP",
  keywords: ["import", "DICOM", "ZIP", "library", "rename", "remove", "memory"],
  illustration: "import",
  sections: [
    {
      heading: "Add it to the Library",
      steps: [
        "In the Library, tap Open.",
        "Tap Choose a folder for a scan folder or a whole disc, or Choose files for the ZIP from the imaging center. Lamina finds the images among viewers and other files.",
        "Check the patient’s name, birth date and scan date, then tap Open series. The original volume is recommended over reformats.",
      ],
    },
    {
      heading: "Tell studies apart",
      text: "Lamina does not store patient names, so a new study is called “Study 1”, “Study 2” and so on. Rename it from its menu. Study details can read the patient’s details from the original files again.",
    },
    {
      heading: "Very large scans",
      text: "A scan that needs more memory than Settings allows can open at reduced resolution. It stays true to scale, with coarser voxels, and is marked everywhere it appears.",
    },
    {
      heading: "Reselect source",
      text: "This appears when the original files can no longer be reached, or when Lamina’s copy is damaged. An intact copy still opens. Choose the same scan again to reconnect it.",
    },
    {
      heading: "Remove a study",
      text: "Swipe its card to the left, or use its menu. This deletes Lamina’s copy and its saved states, never the original files.",
    },
  ],
};

export const DICOM_EXPORT_ARTICLE: Article = {
  slug: "uncompressed-dicom",
  title: "Get an uncompressed export",
  summary: "What to ask the imaging center for",
  keywords: ["DICOM", "compressed", "JPEG", "imaging center", "scanner"],
  illustration: "sliceStack",
  sections: [
    {
      heading: "What to ask for",
      text: "“Please export the original axial slices as uncompressed 16-bit DICOM, one file per slice, at full resolution, in a ZIP.”",
    },
    {
      heading: "From your own scanner",
      steps: [
        "Open the volume in the scanner’s software and choose its DICOM export. An export “with viewer” often holds only the vendor’s own format.",
        "Turn compression off. Lossless JPEG is compression too. If a transfer syntax is offered, choose Explicit VR Little Endian.",
        "Choose single-frame or multi-file output, and the original voxel size.",
        "Copy the whole folder to this device or to a drive.",
      ],
    },
  ],
};

export const IMPORT_PROBLEMS_ARTICLE: Article = {
  slug: "import-problems",
  title: "When a scan won’t open",
  summary: "Each message, and what to do",
  keywords: ["error", "not supported", "import", "refused", "damaged"],
  illustration: "refusal",
  sections: [
    {
      heading: "Why Lamina refuses some scans",
      text: "A guess about slice position or spacing could mirror the jaw or change a length, so Lamina opens only what it can place exactly. A refusal never changes your files.",
    },
    ...listRefusalTexts().map(({ title, advice }) => ({ heading: title, text: advice })),
  ],
};
