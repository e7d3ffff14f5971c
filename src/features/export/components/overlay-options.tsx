import type { ReactElement } from "react";
import { ListGroup } from "@/components/list-group";
import { SwitchRow } from "@/components/switch-row";
import { OVERLAY_LABELS, OVERLAY_NAMES } from "../domain/export-options";
import type { ExportForm } from "../hooks/use-export-form";

const REPORT_FOOTNOTE =
  "Overlays change the images. A report always lists your measurements, segments, traces and teeth.";

export function OverlayOptions({ request, changeOptions }: ExportForm): ReactElement {
  const { type, overlays } = request.options;
  return (
    <ListGroup title="Overlays" footnote={type === "pdf" ? REPORT_FOOTNOTE : undefined}>
      {OVERLAY_NAMES.map((name) => (
        <SwitchRow
          key={name}
          title={OVERLAY_LABELS[name]}
          isOn={overlays.includes(name)}
          onChange={(isOn) =>
            changeOptions({
              overlays: isOn ? [...overlays, name] : overlays.filter((other) => other !== name),
            })
          }
        />
      ))}
    </ListGroup>
  );
}
