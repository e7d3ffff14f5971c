import { defineSessionStore } from "@/workspace/session/study-session";
import type { Arch } from "@/core/study/records/arch";
import type { ArchEditor } from "../domain/axial-slice";

export type OptionsPanel = "panorama" | "axial" | "section";

interface ArchState extends ArchEditor {
  /** The options that replace the usual controls. */
  readonly openPanel: OptionsPanel | null;
  /** The document's arches when Draw began, which Cancel restores. */
  readonly archesBeforeDrawing: readonly Arch[];
  /** The points that this use of Measure would have placed on the panorama, if it allowed any. */
  readonly panoramaPointCount: number;
}

export const getArchStore = defineSessionStore<ArchState>(() => ({
  selectedPointMm: null,
  draftArch: null,
  followsBitePlane: true,
  openPanel: null,
  archesBeforeDrawing: [],
  panoramaPointCount: 0,
}));
