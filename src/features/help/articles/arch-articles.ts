import type { Article } from "../domain/article";

export const ARCH_ARTICLE: Article = {
  slug: "panorama",
  title: "Panorama and sections",
  summary: "Accept or draw an arch, then move along it",
  keywords: ["arch", "curve", "cross-section", "implant", "guides", "OPG"],
  illustration: "arch",
  caution: "The panorama is not to scale. Measure on a cross-section.",
  sections: [
    {
      heading: "Set the arch",
      steps: [
        "Open Arch and choose Upper or Lower. Lamina proposes an arch where it can find one.",
        "Drag its points on the axial slice while you watch the panorama. Tap a point to delete it or to add one beside it.",
        "Tap Accept arch.",
      ],
    },
    {
      heading: "Draw your own",
      text: "Tap Draw, set the height of the axial slice, and tap along the teeth in either direction. Then tap Done.",
    },
    {
      heading: "Move through the sections",
      text: "Slide the Section ruler, tap the panorama or swipe on a section. Each section names its jaw, its side and its distance from the midline, and labels its buccal and its lingual or palatal edge. An arch that stops short of the midline is measured from its mesial end.",
    },
    {
      heading: "Options",
      text: "A thick panorama looks like a radiograph. A thin one shows the mandibular canal and single roots more clearly. The button in the corner of each view opens the rest: offset and projection for the panorama, and interval, width, thickness, tilt and a series of five for sections.",
    },
    {
      heading: "Guides",
      text: "A guide marks each section that has a drawing. Tap it to reopen that exact section, even after you have changed the arch. A guide is not a ruler.",
    },
  ],
};

export const NERVE_ARTICLE: Article = {
  slug: "trace-the-nerve",
  title: "Trace the nerve",
  summary: "Mark the mandibular canal on each side",
  keywords: ["mandibular canal", "inferior alveolar", "IAN", "mental foramen"],
  illustration: "nerve",
  caution: "A point placed on the panorama has no certain depth until you check it on a section.",
  sections: [
    {
      heading: "Trace",
      steps: [
        "In Arch, tap Nerve. The panorama becomes thin and enlarges one side. Choose Right or Left.",
        "Tap the canal on the panorama. The section of that point opens.",
        "Tap the canal on the section, or tap Confirm if the ring is already on it.",
        "Repeat along the canal. Check opens any point that is still unconfirmed.",
      ],
    },
    {
      heading: "Where it appears",
      text: "The trace is a line on the panorama, a ring wherever it crosses a slice, and a tube in 3D. It is 3 mm wide unless you change it. Unconfirmed points stay marked, in exports too.",
    },
  ],
};
