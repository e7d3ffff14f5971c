import type { IllustrationName } from "@/components/illustrations/illustration";

export interface TutorialPage {
  readonly illustration: IllustrationName;
  readonly title: string;
  readonly message: string;
}

export const TUTORIAL_PAGES: readonly TutorialPage[] = [
  {
    illustration: "slices",
    title: "Read every plane at once",
    message:
      "Tap any slice and the others follow, along with 3D. Two fingers zoom and pan everywhere.",
  },
  {
    illustration: "nerve",
    title: "Follow the arch",
    message:
      "Lamina proposes both arches, then gives you a panorama, cross-sections and nerve tracing.",
  },
  {
    illustration: "measure",
    title: "Measure in true millimeters",
    message:
      "Lengths, angles and areas use the scan’s own geometry. Save a state to come back to them.",
  },
  {
    illustration: "segments",
    title: "Review, then export",
    message: "Correct proposed jaws, teeth and canals, and send STL files, images or a PDF report.",
  },
  {
    illustration: "import",
    title: "Start with a scan",
    message:
      "Open a folder or ZIP from the imaging center, or look around in a synthetic sample first.",
  },
];
