import { useMemo } from "react";
import { useStore } from "zustand";
import { useLatestJob, type LatestJob } from "@/components/use-latest-job";
import type { SurfaceSource } from "@/core/mesh/surface-source";
import { getCropBox } from "@/core/scene/surface-content";
import type { JobOptions } from "@/core/tasks/job-options";
import { computeSurfaceSource } from "@/core/mesh/threshold-surface";
import { getSurfaceStore, getThresholdIntensity } from "@/features/surface/store/surface-store";
import { useSession, useStudyStore } from "@/workspace/session/session-context";

/** Computes the voxels of the current settings whenever they come to rest. */
export function useSurfaceSource(): LatestJob<SurfaceSource> {
  const isAdjusting = useStore(getSurfaceStore(useSession()), (state) => state.isAdjusting);
  const volume = useStudyStore(({ renderer }) => renderer.volume);
  // Selecting null during a drag keeps the screen from rendering at every step of it.
  const intensity = useStudyStore((state) => (isAdjusting ? null : getThresholdIntensity(state)));
  const cropRanges = useStudyStore(({ view }) => (isAdjusting ? null : view.surface.cropRanges));
  const removesSmallParts = useStudyStore(({ view }) => view.surface.removesSmallParts);
  const computeSource = useMemo(() => {
    if (intensity === null || cropRanges === null) return null;
    const region = { intensity, cropBox: getCropBox(volume.study, cropRanges) };
    return (options: JobOptions) =>
      computeSurfaceSource(volume, region, removesSmallParts, options);
  }, [volume, intensity, cropRanges, removesSmallParts]);
  return useLatestJob(computeSource);
}
