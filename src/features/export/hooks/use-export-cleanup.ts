import { useEffect } from "react";
import { useServices } from "@/components/services-context";
import { cleanUpExports } from "@/core/study/exports/export-jobs";

/** Mount once. Removes old exports, and what an export that was killed left behind. */
export function useExportCleanup(): void {
  const { files } = useServices();
  useEffect(() => {
    // A failed cleanup costs only storage, and it runs again at the next launch.
    cleanUpExports(files).catch(() => undefined);
  }, [files]);
}
