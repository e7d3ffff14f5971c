import type { ReactElement } from "react";
import type { ExportForm } from "../hooks/use-export-form";
import { DicomOptions } from "./dicom-options";
import { OverlayOptions } from "./overlay-options";
import { ReportOptions } from "./report-options";
import { StlOptions } from "./stl-options";
import { VideoOptions } from "./video-options";
import { ViewOptions } from "./view-options";

/** The choices of the current type. */
export function OptionFields(form: ExportForm): ReactElement {
  const { type } = form.request.options;
  if (type === "stl") return <StlOptions {...form} />;
  if (type === "dicomEnhanced") return <DicomOptions {...form} />;
  return (
    <>
      {type === "dicomSC" && <DicomOptions {...form} />}
      {type === "mp4" ? <VideoOptions {...form} /> : <ViewOptions {...form} />}
      {type === "pdf" && <ReportOptions {...form} />}
      <OverlayOptions {...form} />
    </>
  );
}
