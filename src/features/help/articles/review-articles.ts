import type { Article } from "../domain/article";

export const SEGMENTS_ARTICLE: Article = {
  slug: "segments",
  title: "Jaws, teeth and canal",
  summary: "Review and correct proposed segments",
  keywords: ["segment", "segmentation", "proposal", "brush", "paint", "erase", "STL"],
  illustration: "segments",
  caution:
    "A proposal can look plausible and be wrong. Check it against the slices, above all the canal.",
  sections: [
    {
      heading: "Review a proposal",
      steps: [
        "Open Segments and tap Propose segments.",
        "Select a segment and scroll through the slices. Plane changes their direction.",
        "Paint or erase where it is wrong. Each stroke can be undone.",
        "Tap Accept, or Discard to drop your edits.",
      ],
    },
    {
      heading: "Limits of proposals",
      text: "The model learned from a small number of scans. Expect errors near metal, in thin bone, in children and at the edge of the scan. A structure that is absent or uncertain is listed as not found. A yellow ring marks where a canal stops early, or where a dashed, straight stretch only joins two parts that were found. A canal can also stop short without a warning.",
    },
    {
      heading: "Save and export",
      text: "Only accepted segments are stored in a state, shown in Slices and Arch, and exported as STL.",
    },
  ],
};

export const ENDO_ARTICLE: Article = {
  slug: "endo",
  title: "Review one tooth",
  summary: "Tooth, pulp and manual canal traces",
  keywords: ["endo", "root canal", "pulp", "trace", "MB2"],
  illustration: "endo",
  caution: "Endo is experimental. A manual trace length is not a clinical working length.",
  sections: [
    {
      heading: "Find the tooth",
      steps: [
        "Open Endo and tap the tooth on a slice or in 3D.",
        "Tap Find tooth. The panes align to the tooth’s long axis.",
        "Use Rotate to turn about that axis, and Depth to move from crown to apex.",
      ],
    },
    {
      heading: "Check the masks",
      text: "To compare, turn off Masks, or turn off Align to see the acquired slices. Correct the masks with the brush, then accept them. Narrow canals are often missing from the proposal.",
    },
    {
      heading: "Trace canals",
      text: "Choose Trace, pick the canal’s name and tap point by point, across slices and panes. On a phone, Plane changes the slider between Rotate and Depth. Tap New trace for the next canal. Traces, notes and measurements also work without the model.",
    },
  ],
};

export const SURFACE_ARTICLE: Article = {
  slug: "surface",
  title: "Make an STL surface",
  summary: "A threshold surface for the lab",
  keywords: ["STL", "print", "threshold", "mesh", "smooth", "exact", "crop"],
  illustration: "surface",
  caution:
    "The threshold changes a surface’s size, and thin bone can vanish. Check it on the slice.",
  sections: [
    {
      heading: "Make the surface",
      steps: [
        "Open Surface and start from Soft tissue, Bone or Teeth.",
        "Drag along the histogram until the tinted slice follows the anatomy.",
        "Crop to the region you need, and remove small parts.",
        "Tap Export STL.",
      ],
    },
    {
      heading: "Smooth or Exact",
      text: "Smooth suits printing. Exact keeps the faces of the voxels themselves. Both are closed surfaces in millimeters and in the scan’s coordinates, so separate files line up in other software.",
    },
  ],
};
