import { useState, type ReactElement } from "react";
import { isMaskEmpty } from "@/core/mask/mask";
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
  const source = job.state.status === "ready" ? job.state.value : null;
  const canExport = source ? !isMaskEmpty(source.mask) : job.state.status !== "failed";
  if (isExportRequested && !canExport) setIsExportRequested(false);
  const cancelExport = (): void => setIsExportRequested(false);

  return (
    <StudyFrame
      controls={
        <SurfaceControls canExport={canExport} onExport={() => setIsExportRequested(true)} />
      }
    >
      <SurfacePanes cleanedMask={removesSmallParts && source ? source.mask : null} />
      <ResultNotice job={job} onCancelExport={isExportRequested ? cancelExport : null} />
      {isExportRequested && source && (
        <StlExportSheet
          surfaces={[{ id: "surface", name: "Surface", source }]}
          onClose={cancelExport}
        />
      )}
    </StudyFrame>
  );
}
