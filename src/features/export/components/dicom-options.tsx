import type { ReactElement } from "react";
import { ListGroup } from "@/components/list-group";
import { SwitchRow } from "@/components/switch-row";
import { describeEnhancement } from "@/core/enhancement/series/enhanced-attributes";
import { estimateEnhancedSeriesByteLength } from "@/core/enhancement/series/write-enhanced-series";
import { formatByteCount } from "@/core/format/quantities";
import type { Scene } from "@/core/scene/scene";
import type { ExportForm } from "../hooks/use-export-form";
import { RadioRow } from "./radio-row";

function describeEnhancedCopy({ study, view }: Scene): string {
  const enhancements = describeEnhancement(view.enhancement);
  if (enhancements.length === 0) return "Every slice with your enhancements, as a new series";
  const size = formatByteCount(estimateEnhancedSeriesByteLength(study, view.enhancement));
  return `About ${size}. A ZIP of every slice with ${enhancements.join(" and ")}, as a new series`;
}

export function DicomOptions({
  request: { scene, options },
  changeOptions,
}: ExportForm): ReactElement {
  const choices = [
    {
      type: "dicomSC",
      title: "Secondary capture",
      subtitle: "One picture of the chosen views, filed with the scan",
    },
    { type: "dicomEnhanced", title: "Enhanced copy", subtitle: describeEnhancedCopy(scene) },
  ] as const;
  return (
    <>
      <ListGroup title="Contents">
        {choices.map(({ type, title, subtitle }) => (
          <RadioRow
            key={type}
            title={title}
            subtitle={subtitle}
            isSelected={type === options.type}
            onPress={() => changeOptions({ type })}
          />
        ))}
      </ListGroup>
      <ListGroup
        title="Privacy"
        footnote="Adds the name, ID and birth date, read from the original files when you export."
      >
        <SwitchRow
          title="Include patient details"
          isOn={options.includesPatientDetails}
          onChange={(includesPatientDetails) => changeOptions({ includesPatientDetails })}
        />
      </ListGroup>
    </>
  );
}
