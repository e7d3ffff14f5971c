import type { ReactElement } from "react";
import { ListGroup } from "@/components/list-group";
import {
  isViewAvailable,
  STL_VIEW_NAMES,
  VIEW_LABELS,
  type StlViewName,
} from "../domain/export-options";
import type { ExportForm } from "../hooks/use-export-form";
import { RadioRow } from "./radio-row";

const DESCRIPTIONS: Readonly<Record<StlViewName, string>> = {
  segments: "Jaws, teeth and canals accepted in Segments",
  tooth: "The tooth and pulp accepted in Endo",
  surface: "Everything above the threshold set in Surface",
};

export function StlOptions({
  request: { scene, options },
  changeOptions,
}: ExportForm): ReactElement {
  return (
    <ListGroup title="Model" footnote="You choose the style and the detail next.">
      {STL_VIEW_NAMES.map((stlView) => (
        <RadioRow
          key={stlView}
          title={VIEW_LABELS[stlView]}
          subtitle={DESCRIPTIONS[stlView]}
          isSelected={stlView === options.stlView}
          isDisabled={!isViewAvailable(scene, stlView)}
          onPress={() => changeOptions({ stlView })}
        />
      ))}
    </ListGroup>
  );
}
