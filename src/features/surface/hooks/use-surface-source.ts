import { useMemo } from "react";
import { useStore } from "zustand";
import { useLatestJob, type LatestJob } from "@/components/use-latest-job";
import type { SurfaceSource } from "@/core/mesh/surface-source";
import { getCropBox } from "@/core/scene/surface-content";
import { createStageOptions, type JobOptions } from "@/core/tasks/job-options";
import { computeSurfaceSource } from "@/core/mesh/threshold-surface";
import { prepareCleanedMesh } from "@/features/surface/domain/cleaned-surface";
import { getSurfaceStore, getThresholdIntensity } from "@/features/surface/store/surface-store";
import { useSession, useStudyStore } from "@/workspace/session/session-context";

/** The share of the progress that comes before the cleaned result is meshed for the preview. */
const VOXEL_FRACTION = 0.85;

/** Computes the voxels of the current settings whenever they come to rest. */
export function useSurfaceSource(): LatestJob<SurfaceSource> {
  const session = useSession();
  const isAdjusting = useStore(getSurfaceStore(session), (state) => state.isAdjusting);
  const volume = useStudyStore(({ renderer }) => renderer.volume);
  // Selecting null during a drag keeps the screen from rendering at every step of it.
  const intensity = useStudyStore((state) => (isAdjusting ? null : getThresholdIntensity(state)));
  const cropRanges = useStudyStore(({ view }) => (isAdjusting ? null : view.surface.cropRanges));
  const removesSmallParts = useStudyStore(({ view }) => view.surface.removesSmallParts);
  const computeSource = useMemo(() => {
    if (intensity === null || cropRanges === null) return null;
    const region = { intensity, cropBox: getCropBox(volume.study, cropRanges) };
    return async (options: JobOptions): Promise<SurfaceSource> => {
      const voxelOptions = createStageOptions(options, 0, removesSmallParts ? VOXEL_FRACTION : 1);
      const source = await computeSurfaceSource(volume, region, removesSmallParts, voxelOptions);
      if (removesSmallParts) await prepareCleanedMesh(session.store.getState(), source.mask);
      return source;
    };
  }, [session, volume, intensity, cropRanges, removesSmallParts]);
  return useLatestJob(computeSource);
}
