import { useState, type ReactElement } from "react";
import type { Job } from "@/components/use-job";
import { listToothSegments } from "@/core/endo/tooth-records";
import type { SurfaceSource } from "@/core/mesh/surface-source";
import { computeSurfaceSource } from "@/core/mesh/threshold-surface";
import { listAnatomySegments } from "@/core/scene/segments-content";
import { getSurfaceRegion } from "@/core/scene/surface-content";
import type { JobOptions } from "@/core/tasks/job-options";
import { SegmentExportSheet } from "@/workspace/stl-export/segment-export-sheet";
import { StlExportSheet } from "@/workspace/stl-export/stl-export-sheet";
import type { ExportRequest } from "../data/export-context";
import { getExportedTooth } from "../domain/view-figures";

export interface StlSheet {
  readonly hasSurface: boolean;
  readonly open: () => void;
  /** Unmounting it cancels a running export. */
  readonly element: ReactElement;
}

/** The STL sheet of the Segments, Endo or Surface screen. `job` computes a threshold surface. */
export function useStlSheet({ renderer, scene, options }: ExportRequest, job: Job): StlSheet {
  const [isSegmentSheetOpen, setIsSegmentSheetOpen] = useState(false);
  const [surfaceSource, setSurfaceSource] = useState<SurfaceSource | null>(null);

  async function prepareSurface(jobOptions: JobOptions): Promise<void> {
    const { volume } = renderer;
    const region = getSurfaceRegion(scene, volume.levels);
    setSurfaceSource(
      await computeSurfaceSource(volume, region, scene.view.surface.removesSmallParts, jobOptions),
    );
  }

  function openSheet(): void {
    if (options.stlView === "surface") void job.start(prepareSurface);
    else setIsSegmentSheetOpen(true);
  }

  const tooth = options.stlView === "tooth" ? getExportedTooth(scene) : undefined;
  const segments = tooth
    ? listToothSegments(scene.document, tooth)
    : listAnatomySegments(scene.document);
  const element = (
    <>
      {isSegmentSheetOpen && (
        <SegmentExportSheet segments={segments} onClose={() => setIsSegmentSheetOpen(false)} />
      )}
      {surfaceSource && (
        <StlExportSheet
          surfaces={[{ id: "surface", name: "Surface", source: surfaceSource }]}
          onClose={() => setSurfaceSource(null)}
        />
      )}
    </>
  );
  const hasSurface = options.stlView === "surface" || segments.length > 0;
  return { hasSurface, open: openSheet, element };
}
