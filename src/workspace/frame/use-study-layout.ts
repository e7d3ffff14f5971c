import { useWindowDimensions } from "react-native";
import { useWindowLayout } from "@/theme/window-layout";

const MIN_TALL_HEIGHT_PT = 700;

interface StudyLayout {
  /** In landscape the toolbar is a rail, and the controls are a panel beside the panes. */
  readonly hasSidePanel: boolean;
  readonly isTablet: boolean;
  /** A small phone in portrait, where panes and controls compete for height. */
  readonly isShortPortrait: boolean;
  /** A small phone in portrait, or any phone in landscape. */
  readonly isShort: boolean;
}

export function useStudyLayout(): StudyLayout {
  const { isLandscape: hasSidePanel, isTablet } = useWindowLayout();
  const isShort = useWindowDimensions().height < MIN_TALL_HEIGHT_PT;
  return {
    hasSidePanel,
    isTablet,
    isShortPortrait: !hasSidePanel && isShort,
    isShort,
  };
}
