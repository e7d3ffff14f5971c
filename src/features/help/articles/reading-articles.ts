import type { Article } from "../domain/article";

export const SLICES_ARTICLE: Article = {
  slug: "read-slices",
  title: "Read slices and 3D",
  summary: "Crosshair, window, slab and oblique planes",
  keywords: ["axial", "coronal", "sagittal", "MPR", "contrast", "brightness", "oblique", "slab"],
  illustration: "slices",
  sections: [
    {
      heading: "One crosshair, four panes",
      text: "Tap a slice or the 3D surface and the other panes move to that point. The patient’s right is on the left of the screen, and each slice labels its edges. The small panes can leave out the sides of a wide scan. The corner button maximizes a pane, which then shows the whole width.",
    },
    {
      heading: "Brightness and contrast",
      text: "In Window, drag up or down for brightness and sideways for contrast, or choose Auto, Bone, Teeth or Soft tissue. The presets come from this scan’s own gray values.",
    },
    {
      heading: "Oblique planes",
      text: "Drag a ring on the crosshair to rotate the other two planes, for example along a root or to level a tilted head. Reset rotation returns to the patient’s planes.",
    },
    {
      heading: "Slabs",
      text: "Slab combines up to 30 mm of depth. Average lowers noise, and Maximum shows the densest structure.",
    },
    {
      heading: "3D",
      text: "Touch the 3D pane to choose Bone, Teeth or X-ray. Cut removes what lies between you and the crosshair.",
    },
  ],
};

export const GESTURES_ARTICLE: Article = {
  slug: "gestures",
  title: "Gestures",
  summary: "What one and two fingers do",
  keywords: ["pinch", "zoom", "pan", "scroll", "ruler", "loupe", "screen reader"],
  illustration: "gestures",
  sections: [
    {
      heading: "Two fingers",
      text: "Pinch to zoom and drag to pan, in every pane and mode. A second finger also cancels a point or stroke that the first one began.",
    },
    {
      heading: "One finger",
      text: "One finger belongs to the mode. In Navigate, tap to move the crosshair, drag to scroll through slices and double tap to maximize. In 3D, drag to turn the view.",
    },
    {
      heading: "The loupe",
      text: "While you place or drag a point, a loupe shows what your finger covers. The point is set when you lift.",
    },
    {
      heading: "Rulers",
      text: "Slide or flick a ruler under its marker. Tap to the left or right of the marker to move one step.",
    },
    {
      heading: "Without gestures",
      text: "Slice, zoom, rotation and window also have rulers, and a maximized pane has buttons that zoom, move and reset it. With a screen reader, swipe up or down on a ruler, and use a pane’s actions to move, zoom, tap or drag it.",
    },
  ],
};

export const MEASURE_ARTICLE: Article = {
  slug: "measure",
  title: "Measure",
  summary: "Distances, angles, regions and notes",
  keywords: ["distance", "length", "angle", "ROI", "area", "note", "ridge"],
  illustration: "measure",
  caution:
    "A measurement is only as exact as the scan’s voxels and your points. Review it independently.",
  sections: [
    {
      heading: "Place a measurement",
      steps: [
        "Choose Measure, then a tool.",
        "Drag from one point to the other, or tap each point. For an angle, the second point is the vertex.",
        "Close a polygon by tapping its first point again.",
      ],
    },
    {
      heading: "Change it",
      text: "Drag a point or its label. Tap a shape to move, rename or delete it. Undo and Redo are in the header.",
    },
    {
      heading: "Find it again",
      text: "A measurement shows only on the plane where you made it. The ruler marks those slices, and List takes you back to each one.",
    },
    {
      heading: "Projections",
      text: "On a slab thicker than 1 mm, structures at different depths appear side by side, so a distance can be shorter than the true one. Such a measurement is labeled as a projection.",
    },
  ],
};

export const GRAY_VALUES_ARTICLE: Article = {
  slug: "gray-values",
  title: "Gray values are not HU",
  summary: "What a region’s numbers mean",
  keywords: ["Hounsfield", "density", "ROI", "mean", "SD"],
  illustration: "grayValues",
  caution: "Do not use gray values to grade bone density.",
  sections: [
    {
      heading: "Why they differ",
      text: "CBCT gray values change with the scanner, the exposure, the field of view, the position in the field and nearby metal. They cannot be compared between scans.",
    },
    {
      heading: "What Lamina reports",
      text: "An ellipse or polygon gives its area, and the mean and standard deviation of the values stored in the scan. Window, slab and enhancement never change them.",
    },
  ],
};

export const ENHANCE_ARTICLE: Article = {
  slug: "enhance",
  title: "Enhance slices",
  summary: "Super Resolution and Metal Artifact Reduction",
  keywords: ["sharpen", "streaks", "metal", "artifact", "original"],
  illustration: "enhance",
  caution:
    "An enhancement is an estimate. Confirm every finding on the original, above all next to metal.",
  sections: [
    {
      heading: "Compare",
      steps: [
        "In Slices, choose Enhance.",
        "Turn on either enhancement or both, and set the strength.",
        "Tap or hold Show Original to see the same cut without them.",
      ],
    },
    {
      heading: "What they can and cannot do",
      text: "Super Resolution undoes some of the scanner’s blur, but cannot show what the scanner did not record. Metal Artifact Reduction weakens streaks, but cannot restore what metal has hidden.",
    },
    {
      heading: "The study is untouched",
      text: "Measurements, gray values, proposals and surfaces always use the original. Export Enhanced writes a separate DICOM series that is marked as derived.",
    },
  ],
};
