import { defineSessionStore } from "@/workspace/session/study-session";
import type { Arch } from "@/core/study/records/arch";
import type { ArchEditor } from "../domain/axial-slice";

export type OptionsPanel = "panorama" | "axial" | "section";

interface ArchState extends ArchEditor {
  /** The options that replace the usual controls. */
  readonly openPanel: OptionsPanel | null;
  /** The document's arches when Draw began, which Cancel restores. */
  readonly archesBeforeDrawing: readonly Arch[];
  /** True once this use of Measure has explained why the panorama cannot be measured. */
  readonly hasExplainedPanorama: boolean;
}

export const getArchStore = defineSessionStore<ArchState>(() => ({
  selectedPointMm: null,
  draftArch: null,
  followsBitePlane: true,
  openPanel: null,
  archesBeforeDrawing: [],
  hasExplainedPanorama: false,
}));
