import { useWindowDimensions } from "react-native";

const MIN_TABLET_SIDE_PT = 600;

interface StudyLayout {
  /** In landscape the toolbar is a rail, and the controls are a panel beside the panes. */
  readonly hasSidePanel: boolean;
  readonly isTablet: boolean;
}

export function useStudyLayout(): StudyLayout {
  const { width, height } = useWindowDimensions();
  return { hasSidePanel: width > height, isTablet: Math.min(width, height) >= MIN_TABLET_SIDE_PT };
}
