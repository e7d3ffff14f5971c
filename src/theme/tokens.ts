import type { TextStyle } from "react-native";

const LIGHT_COLORS = {
  background: "#F0FBFD",
  surface: "#FFFFFF",
  surfaceMuted: "#E3F3F7",
  border: "#BFE6EF",
  text: "#123F50",
  textSecondary: "#46707F",
  accent: "#0E7490",
  onAccent: "#FFFFFF",
  accentSurface: "#D7F5FA",
  warning: "#92510A",
  warningSurface: "#FDF0DC",
  success: "#047857",
  successSurface: "#D9F2E5",
  danger: "#B91C1C",
  dangerSurface: "#FEE2E2",
  scrim: "#06222B80",
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Readonly<Record<ColorName, string>>;
export type ColorScheme = "light" | "dark";

const DARK_COLORS: ThemeColors = {
  background: "#081820",
  surface: "#0E2A35",
  surfaceMuted: "#163846",
  border: "#24495A",
  text: "#EAF7FA",
  textSecondary: "#9DBBC6",
  accent: "#22D3EE",
  onAccent: "#06222B",
  accentSurface: "#124656",
  warning: "#FCD34D",
  warningSurface: "#453413",
  success: "#6EE7B7",
  successSurface: "#12402F",
  danger: "#FCA5A5",
  dangerSurface: "#4C1D1D",
  scrim: "#000000A6",
};

export const COLORS: Readonly<Record<ColorScheme, ThemeColors>> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

/** The foreground and background color of each status tone. */
export const TONES = {
  neutral: { foreground: "textSecondary", background: "surfaceMuted" },
  accent: { foreground: "accent", background: "accentSurface" },
  warning: { foreground: "warning", background: "warningSurface" },
  success: { foreground: "success", background: "successSurface" },
  danger: { foreground: "danger", background: "dangerSurface" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const RADII = { field: 12, button: 14, card: 16, sheet: 24, pill: 999 } as const;

export const SIZES = {
  touchTarget: 44,
  largeButton: 52,
  /** The widest column of text and cards, on a tablet. */
  maxContentWidth: 680,
  maxTwoColumnWidth: 1080,
} as const;

export const OPACITY = { pressed: 0.65, disabled: 0.4 } as const;

/** Each is both the PostScript name (iOS) and the file name (Android) of a font in assets/fonts. */
export const FONT_FAMILIES = {
  displayMedium: "Lexend-Medium",
  displaySemiBold: "Lexend-SemiBold",
  body: "SourceSans3-Regular",
  bodySemiBold: "SourceSans3-SemiBold",
} as const;

export const TYPOGRAPHY = {
  largeTitle: { fontFamily: FONT_FAMILIES.displaySemiBold, fontSize: 28, lineHeight: 35 },
  title: { fontFamily: FONT_FAMILIES.displaySemiBold, fontSize: 21, lineHeight: 27 },
  heading: { fontFamily: FONT_FAMILIES.displaySemiBold, fontSize: 16, lineHeight: 21 },
  value: {
    fontFamily: FONT_FAMILIES.displaySemiBold,
    fontSize: 15,
    lineHeight: 20,
    fontVariant: ["tabular-nums"],
  },
  largeValue: {
    fontFamily: FONT_FAMILIES.displaySemiBold,
    fontSize: 21,
    lineHeight: 27,
    fontVariant: ["tabular-nums"],
  },
  label: { fontFamily: FONT_FAMILIES.displayMedium, fontSize: 13, lineHeight: 17 },
  smallLabel: { fontFamily: FONT_FAMILIES.displayMedium, fontSize: 11.5, lineHeight: 15 },
  body: { fontFamily: FONT_FAMILIES.body, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.bodySemiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONT_FAMILIES.body, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

/** As in the system's own styles, large type grows less than body text, so that words stay whole. */
export const MAX_FONT_SCALES: Readonly<Partial<Record<TextVariant, number>>> = {
  largeTitle: 1.3,
  title: 1.5,
  largeValue: 1.5,
  heading: 1.75,
  value: 1.75,
};

/** Text in a fixed-height bar grows this much at most, so that the image keeps its space. */
export const MAX_BAR_FONT_SCALE = 1.25;
