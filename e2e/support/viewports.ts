export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 640 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
  "tablet-portrait": { width: 820, height: 1180 },
};

export type SizeName = keyof typeof VIEWPORTS;

/** The status bar, camera cutout and home bar of a typical device of each size, in points. */
export const SAFE_AREA_INSETS = {
  phone: { top: 47, right: 0, bottom: 34, left: 0 },
  small: { top: 24, right: 0, bottom: 16, left: 0 },
  landscape: { top: 0, right: 47, bottom: 21, left: 47 },
  tablet: { top: 24, right: 0, bottom: 20, left: 0 },
  "tablet-portrait": { top: 24, right: 0, bottom: 20, left: 0 },
} satisfies Record<SizeName, unknown>;
