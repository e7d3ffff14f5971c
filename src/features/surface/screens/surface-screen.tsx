import { useState, type ReactElement } from "react";
import { isMaskEmpty } from "@/core/mask/mask";
import type { SurfaceSource } from "@/core/mesh/surface-source";
import { ResultNotice } from "@/features/surface/components/result-notice";
import { SurfaceControls } from "@/features/surface/components/surface-controls";
import { SurfacePanes } from "@/features/surface/components/surface-panes";
import { useSurfaceSource } from "@/features/surface/hooks/use-surface-source";
import { StudyFrame } from "@/workspace/frame/study-frame";
import { useStudyStore } from "@/workspace/session/session-context";
import { StlExportSheet } from "@/workspace/stl-export/stl-export-sheet";

export function SurfaceScreen(): ReactElement {
  const job = useSurfaceSource();
  const removesSmallParts = useStudyStore(({ view }) => view.surface.removesSmallParts);
  // The sheet opens as soon as the surface is ready, which takes a moment on a large study.
  const [isExportRequested, setIsExportRequested] = useState(false);
  // The sheet keeps its source while a lost GPU computes another, so that it can report a failure.
  const [exportedSource, setExportedSource] = useState<SurfaceSource | null>(null);
  const source = job.state.status === "ready" ? job.state.value : null;
  const canExport = source ? !isMaskEmpty(source.mask) : job.state.status !== "failed";
  if (isExportRequested && (source || !canExport)) {
    setIsExportRequested(false);
    if (canExport) setExportedSource(source);
  }
  const cancelExport = (): void => setIsExportRequested(false);

  return (
    <StudyFrame
      controls={
        <SurfaceControls canExport={canExport} onExport={() => setIsExportRequested(true)} />
      }
    >
      <SurfacePanes cleanedMask={removesSmallParts && source ? source.mask : null} />
      <ResultNotice job={job} onCancelExport={isExportRequested ? cancelExport : null} />
      {exportedSource && (
        <StlExportSheet
          surfaces={[{ id: "surface", name: "Surface", source: exportedSource }]}
          onClose={() => setExportedSource(null)}
        />
      )}
    </StudyFrame>
  );
}
