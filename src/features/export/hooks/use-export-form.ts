import { useMemo, useState } from "react";
import type { RootStackParamList } from "@/core/routes";
import type { Scene } from "@/core/scene/scene";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { defineSessionStore } from "@/workspace/session/study-session";
import type { ExportRequest } from "../data/export-context";
import { createDefaultOptions, type ExportOptions } from "../domain/export-options";

/** The choices that last until the study closes, so that leaving the screen loses no typed text. */
const getReportStore = defineSessionStore(
  (): Partial<Pick<ExportOptions, "comments" | "paperSize">> => ({}),
);

export interface ExportForm {
  readonly request: ExportRequest;
  readonly changeOptions: (change: Partial<ExportOptions>) => void;
}

/** Holds the scene as it was when the screen opened, and the user's choices. */
export function useExportForm(params: RootStackParamList["Export"]): ExportForm {
  const session = useSession();
  const reportStore = getReportStore(session);
  const renderer = useStudyStore((state) => state.renderer);
  const [scene] = useState<Scene>(session.store.getState);
  const [options, setOptions] = useState(() => ({
    ...createDefaultOptions(scene, params),
    ...reportStore.getState(),
  }));

  function changeOptions(change: Partial<ExportOptions>): void {
    setOptions((current) => ({ ...current, ...change }));
    if (change.comments !== undefined) reportStore.setState({ comments: change.comments });
    if (change.paperSize !== undefined) reportStore.setState({ paperSize: change.paperSize });
  }

  return {
    request: useMemo(() => ({ renderer, scene, options }), [renderer, scene, options]),
    changeOptions,
  };
}
