import { useEffect } from "react";
import { useServices } from "@/components/services-context";
import { useStableCallback } from "@/components/use-stable-callback";
import { removeImportLeftovers } from "@/core/dicom/importing/import-leftovers";
import type { Source } from "@/core/services";

/** Mount once. Deletes what a crashed import left, then reports each "Open in Lamina" file. */
export function useOpenedFiles(onOpen: (source: Source) => void): void {
  const { files, sources } = useServices();
  const openSource = useStableCallback(onOpen);
  useEffect(() => {
    // A failed cleanup must not block opening; it runs again at the next launch.
    const cleanup = removeImportLeftovers(files).catch(() => undefined);
    return sources.subscribeToOpenedFiles((source) => void cleanup.then(() => openSource(source)));
  }, [files, sources, openSource]);
}
