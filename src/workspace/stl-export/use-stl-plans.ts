import { useCallback } from "react";
import { useLatestJob, type LatestJob } from "@/components/use-latest-job";
import type { NamedPlan } from "@/core/mesh/export-stl";
import { planSurface } from "@/core/mesh/plan-surface";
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
  const root = useStudyStore(({ renderer }) => renderer.volume.root);
  const planSurfaces = useCallback(
    async (options: JobOptions) => {
      const plannedSurfaces: PlannedSurface[] = [];
      for (const [index, { id, name, source }] of surfaces.entries()) {
        const stageOptions = createStageOptions(
          options,
          index / surfaces.length,
          (index + 1) / surfaces.length,
        );
        const plan = await planSurface(root, { ...source, ...stlOptions }, stageOptions);
        plannedSurfaces.push({ id, name, plan });
      }
      return plannedSurfaces;
    },
    [root, surfaces, stlOptions],
  );
  return useLatestJob(planSurfaces);
}
