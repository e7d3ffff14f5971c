/** A color means the same thing in every pane and export. */
export const OVERLAY_COLORS = {
  axial: "#FB923C",
  coronal: "#4ADE80",
  sagittal: "#60A5FA",
  arch: "#22D3EE",
  measurement: "#FDE047",
  invalidMeasurement: "#FCA5A5",
  nerve: "#FF5D5D",
  text: "#EAF7FA",
  paneBackground: "#000000",
  labelBackground: "#081820D9",
  /** Under a thin line, so that it stays visible on enamel. */
  outline: "#000000A6",
} as const;
