import { useWindowDimensions } from "react-native";

const MIN_TABLET_SIDE_PT = 600;
const MIN_REGULAR_HEIGHT_PT = 500;
const MIN_LARGE_FONT_SCALE = 1.5;
/** These two apply at the default text size, and grow with the text. */
const MIN_REGULAR_WIDTH_PT = 270;
const MIN_TWO_COLUMN_WIDTH_PT = 740;

interface WindowLayout {
  readonly isTablet: boolean;
  readonly isLandscape: boolean;
  /** A phone in landscape, where parts that are otherwise stacked sit side by side. */
  readonly isShort: boolean;
  /** A line holds so few characters that no picture fits beside the text. */
  readonly isNarrow: boolean;
  readonly hasTwoColumns: boolean;
  readonly hasLargeText: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  const unscaledWidthPt = width / Math.max(fontScale, 1);
  return {
    isTablet: Math.min(width, height) >= MIN_TABLET_SIDE_PT,
    isLandscape: width > height,
    isShort: height < MIN_REGULAR_HEIGHT_PT && width > height,
    isNarrow: unscaledWidthPt < MIN_REGULAR_WIDTH_PT,
    hasTwoColumns: unscaledWidthPt >= MIN_TWO_COLUMN_WIDTH_PT,
    hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
  };
}
