import { useMemo, useState } from "react";
import { useSettingsStore } from "@/components/settings-context";
import type { RootStackParamList } from "@/core/routes";
import type { Scene } from "@/core/scene/scene";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import type { ExportRequest } from "../data/export-context";
import { createDefaultOptions, type ExportOptions } from "../domain/export-options";

export interface ExportForm {
  readonly request: ExportRequest;
  readonly changeOptions: (change: Partial<ExportOptions>) => void;
}

/**
 * Holds the scene as it was when the screen opened, and the user's choices. Two choices outlast the
 * screen: the comments go into the review document, and the paper size into the settings.
 */
export function useExportForm(params: RootStackParamList["Export"]): ExportForm {
  const { store, editDocument, amendDocument } = useSession();
  const settingsStore = useSettingsStore();
  const renderer = useStudyStore((state) => state.renderer);
  const [scene] = useState<Scene>(store.getState);
  const [options, setOptions] = useState(() => ({
    ...createDefaultOptions(scene, params),
    paperSize: settingsStore.getState().paperSize,
  }));

  function storeComments(reportComments: string): void {
    const isFirstEdit = options.comments === scene.document.reportComments;
    const updateDocument = isFirstEdit ? editDocument : amendDocument;
    updateDocument((document) => ({ ...document, reportComments }));
  }

  function changeOptions(change: Partial<ExportOptions>): void {
    setOptions((current) => ({ ...current, ...change }));
    if (change.comments !== undefined) storeComments(change.comments);
    if (change.paperSize !== undefined) settingsStore.setState({ paperSize: change.paperSize });
  }

  return {
    request: useMemo(() => ({ renderer, scene, options }), [renderer, scene, options]),
    changeOptions,
  };
}
