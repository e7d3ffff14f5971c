/** A color means the same thing in every pane and export. */
export const OVERLAY_COLORS = {
  paneBackground: "#000000",
  axial: "#FB923C",
  coronal: "#4ADE80",
  sagittal: "#60A5FA",
  arch: "#22D3EE",
  measurement: "#FDE047",
  nerve: "#FF5D5D",
  warning: "#FCD34D",
  text: "#EAF7FA",
  pill: "#081820E0",
} as const;
