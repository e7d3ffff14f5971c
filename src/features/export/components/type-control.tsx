import type { ReactElement } from "react";
import { SegmentedControl } from "@/components/segmented-control";
import type { ExportForm } from "../hooks/use-export-form";

const TYPE_OPTIONS = [
  { value: "png", label: "Image" },
  { value: "mp4", label: "Video" },
  { value: "pdf", label: "PDF" },
  { value: "dicomSC", label: "DICOM" },
  { value: "stl", label: "STL" },
] as const;

/** The two DICOM types share a segment. Leaving it turns patient details off again. */
export function TypeControl({ request: { options }, changeOptions }: ExportForm): ReactElement {
  const value = options.type === "dicomEnhanced" ? "dicomSC" : options.type;
  return (
    <SegmentedControl
      label="Export type"
      options={TYPE_OPTIONS}
      value={value}
      onChange={(type) => type !== value && changeOptions({ type, includesPatientDetails: false })}
    />
  );
}
