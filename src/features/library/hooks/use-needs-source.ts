import { useCallback } from "react";
import { useServices } from "@/components/services-context";
import { useAsyncValue } from "@/components/use-async-value";
import { hasSourceAccess } from "@/core/study/library/source-grants";
import { hasIntactVolume } from "@/core/study/library/study-repository";
import type { Study } from "@/core/study/records/study";

/** True when the source grant is revoked, or the app's copy is missing or damaged. */
export function useNeedsSource(study: Study): boolean {
  const { files, sources } = useServices();
  const checkSource = useCallback(async () => {
    if (!(await hasIntactVolume(files, study))) return true;
    // The sample's source is in the app bundle, whose path changes with each update.
    return !study.isSynthetic && !(await hasSourceAccess(sources, study));
  }, [files, sources, study]);
  return useAsyncValue(checkSource) ?? false;
}
