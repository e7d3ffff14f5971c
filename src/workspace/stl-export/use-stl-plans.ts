import { useCallback } from "react";
import { useLatestJob, type LatestJob } from "@/components/use-latest-job";
import type { NamedPlan } from "@/core/mesh/export-stl";
import { planStlSurface } from "@/core/mesh/plan-stl";
import type { SurfaceRequest } from "@/core/mesh/surface-source";
import { createStageOptions, type JobOptions } from "@/core/tasks/job-options";
import { useStudyStore } from "@/workspace/session/session-context";
import type { StlSurface } from "./stl-surface";

export type StlOptions = Pick<SurfaceRequest, "style" | "stride">;

interface PlannedSurface extends NamedPlan {
  readonly id: string;
}

/** Counts the triangles of every surface, again whenever an argument changes. */
export function useStlPlans(
  surfaces: readonly StlSurface[],
  stlOptions: StlOptions,
): LatestJob<PlannedSurface[]> {
  const volume = useStudyStore(({ renderer }) => renderer.volume);
  const planSurfaces = useCallback(
    async (options: JobOptions) => {
      const plannedSurfaces: PlannedSurface[] = [];
      for (const [index, { id, name, source }] of surfaces.entries()) {
        const stageOptions = createStageOptions(
          options,
          index / surfaces.length,
          (index + 1) / surfaces.length,
        );
        // A source's own volume is destroyed when the GPU device is lost.
        const threshold = source.threshold && { ...source.threshold, volume };
        const plan = await planStlSurface(
          volume.root,
          { ...source, threshold, ...stlOptions },
          stageOptions,
        );
        plannedSurfaces.push({ id, name, plan });
      }
      return plannedSurfaces;
    },
    [volume, surfaces, stlOptions],
  );
  return useLatestJob(planSurfaces);
}
