import type { Source } from "@/core/services";

export type StudyScreenName = "Slices" | "Arch" | "Segments" | "Endo" | "Surface";

export type TabName = "Library" | "Help" | "Settings";

/** Parameters of every route, so that a feature can navigate without importing another. */
export type RootStackParamList = {
  Tabs: { screen: TabName } | undefined;
  /** With `reselectedStudyId`, the series must match that study, whose source it replaces. */
  Import: { sources: readonly Source[]; reselectedStudyId?: string };
  Study: { studyId: string; stateId?: string };
  Export: { sourceScreen: StudyScreenName; isEnhancedDicom?: boolean };
  /** The article list on top of a study, which stays open underneath. */
  Guide: undefined;
  Article: { slug: string };
  Tutorial: undefined;
  Licenses: undefined;
  License: { name: string };
  Feedback: undefined;
  About: undefined;
};
