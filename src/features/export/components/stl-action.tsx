import Box from "lucide-react-native/icons/box";
import { useState, type ReactElement } from "react";
import { Button } from "@/components/button";
import { ProgressState } from "@/components/progress-state";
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
import { DeliveryNotice } from "./delivery-notice";

interface StlActionProps {
  readonly request: ExportRequest;
  readonly job: Job;
}

/** Opens the STL sheet of the Segments, Endo or Surface screen. */
export function StlAction({
  request: { renderer, scene, options },
  job,
}: StlActionProps): ReactElement {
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

  if (job.state.status === "running") {
    return (
      <ProgressState
        stage="Finding the surface"
        fraction={job.state.fraction}
        onCancel={job.cancel}
      />
    );
  }
  const tooth = options.stlView === "tooth" ? getExportedTooth(scene) : undefined;
  const segments = tooth
    ? listToothSegments(scene.document, tooth)
    : listAnatomySegments(scene.document);
  const hasSurface = options.stlView === "surface" || segments.length > 0;
  return (
    <>
      <DeliveryNotice job={job} readyFile={null} />
      <Button label="Export STL" icon={Box} isDisabled={!hasSurface} onPress={openSheet} />
      {isSegmentSheetOpen && (
        <SegmentExportSheet
          segments={segments}
          namePrefix={tooth?.toothNumber ? `Tooth ${tooth.toothNumber}` : undefined}
          onClose={() => setIsSegmentSheetOpen(false)}
        />
      )}
      {surfaceSource && (
        <StlExportSheet
          surfaces={[{ id: "surface", name: "Surface", source: surfaceSource }]}
          onClose={() => setSurfaceSource(null)}
        />
      )}
    </>
  );
}
