import { useMemo, useState } from "react";
import { useServices } from "@/components/services-context";
import { useLatestJob } from "@/components/use-latest-job";
import { throwIfAborted } from "@/core/tasks/cancellation";
import type { JobOptions } from "@/core/tasks/job-options";
import type { ExportRequest } from "../data/export-context";
import { renderPreview, type PreviewImage } from "../data/render-preview";
import type { ExportType } from "../domain/export-options";
import { findPrerequisite } from "../domain/prerequisite";
import { getInitialPageIndex } from "../domain/preview-pages";

/** Typing or dragging a slider draws one preview, at its end. */
const DEBOUNCE_DELAY_MS = 200;

export interface Preview {
  /** The latest image of the current type. While `isUpdating`, it shows earlier choices. */
  readonly image: PreviewImage | null;
  readonly pageName: "page" | "frame";
  readonly isUpdating: boolean;
  readonly hasFailed: boolean;
  readonly showPage: (pageIndex: number) => void;
  readonly retry: () => void;
}

export function usePreview(request: ExportRequest): Preview {
  const services = useServices();
  const { type } = request.options;
  const [pageIndices, setPageIndices] = useState<Partial<Record<ExportType, number>>>({});
  const [latest, setLatest] = useState<{ type: ExportType; image: PreviewImage }>();
  const pageIndex = pageIndices[type] ?? getInitialPageIndex(request.options);

  const updateImage = useMemo(() => {
    if (findPrerequisite(request.scene, request.options)) return null;
    return async ({ signal }: JobOptions) => {
      await new Promise<void>((resolve) => setTimeout(resolve, DEBOUNCE_DELAY_MS));
      throwIfAborted(signal);
      const image = await renderPreview(services, request, pageIndex, signal);
      throwIfAborted(signal);
      setLatest({ type: request.options.type, image });
    };
  }, [services, request, pageIndex]);
  const { state, retry } = useLatestJob(updateImage);

  return {
    image: latest?.type === type ? latest.image : null,
    pageName: type === "mp4" ? "frame" : "page",
    isUpdating: state.status === "running",
    hasFailed: state.status === "failed",
    showPage: (index) => setPageIndices({ ...pageIndices, [type]: index }),
    retry,
  };
}
