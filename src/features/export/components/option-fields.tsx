import type { ReactElement } from "react";
import { STL_VIEW_NAMES } from "../domain/export-options";
import type { ExportForm } from "../hooks/use-export-form";
import { DicomOptions } from "./dicom-options";
import { OverlayOptions } from "./overlay-options";
import { ReportOptions } from "./report-options";
import { VideoOptions } from "./video-options";
import { ViewChips } from "./view-chips";
import { ViewOptions } from "./view-options";

/** The choices of the current type. */
export function OptionFields(form: ExportForm): ReactElement {
  const { scene, options } = form.request;
  const { type } = options;
  if (type === "stl") {
    return (
      <ViewChips
        title="Surfaces"
        role="radio"
        scene={scene}
        names={STL_VIEW_NAMES}
        selectedNames={[options.stlView]}
        onPress={(stlView) => form.changeOptions({ stlView })}
      />
    );
  }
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
