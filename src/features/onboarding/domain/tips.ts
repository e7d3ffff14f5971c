import type { StudyScreenName } from "@/core/routes";

export interface Tip {
  /** Stored once the tip was seen. */
  readonly id: string;
  /** The accessibility label of the control that the tip points at. */
  readonly anchorLabel: string;
  readonly title: string;
  readonly message: string;
}

/** A screen shows its tips in order, each as soon as its control is on screen. */
export const TIPS: Readonly<Record<StudyScreenName, readonly Tip[]>> = {
  Slices: [
    {
      id: "slices-modes",
      anchorLabel: "Mode",
      title: "One finger follows the mode",
      message:
        "In Navigate, tap to move the crosshair and drag to scroll. Two fingers always zoom and pan.",
    },
    {
      id: "slices-ruler",
      anchorLabel: "Axial",
      title: "Slide the ruler",
      message: "Flick to travel through the scan, or tap beside the marker to move one slice.",
    },
    {
      id: "slices-measure",
      anchorLabel: "Measure",
      title: "Measure with the loupe",
      message: "Drag from one point to the other. The loupe shows what your finger covers.",
    },
  ],
  Arch: [
    {
      id: "arch-accept",
      anchorLabel: "Accept arch",
      title: "Check the proposed arch",
      message: "Drag its points on the axial slice until the panorama is sharp, then accept it.",
    },
    {
      id: "arch-section",
      anchorLabel: "Section",
      title: "Move along the arch",
      message: "Slide the ruler or tap the panorama to move the cross-section.",
    },
  ],
  Segments: [
    {
      id: "segments-propose",
      anchorLabel: "Propose segments",
      title: "Start with a proposal",
      message: "Lamina outlines the jaws, teeth and canal on this device for you to review.",
    },
    {
      id: "segments-brush",
      anchorLabel: "Erase",
      title: "Correct with the brush",
      message: "Select a segment, then paint or erase on the slice. Each stroke can be undone.",
    },
    {
      id: "segments-accept",
      anchorLabel: "Accept",
      title: "Accept what you reviewed",
      message: "Only accepted segments are saved in a state and can be exported.",
    },
  ],
  Endo: [
    {
      id: "endo-find",
      anchorLabel: "Find tooth",
      title: "Tap a tooth first",
      message: "Put the target inside the tooth, on a slice or in 3D, then run the model.",
    },
    {
      id: "endo-trace",
      anchorLabel: "Trace",
      title: "Trace a canal",
      message: "Tap point by point from the orifice to the apex, in any of the three panes.",
    },
  ],
  Surface: [
    {
      id: "surface-threshold",
      anchorLabel: "Suggested threshold",
      title: "Choose what becomes surface",
      message:
        "Start from a suggestion, then drag along the histogram while you watch the preview.",
    },
    {
      id: "surface-crop",
      anchorLabel: "Crop",
      title: "Keep only what the lab needs",
      message: "Cropping and removing small parts make a smaller, cleaner STL file.",
    },
  ],
};
