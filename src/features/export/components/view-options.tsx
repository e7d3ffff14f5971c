import type { ReactElement } from "react";
import { VIEW_NAMES } from "../domain/export-options";
import type { ExportForm } from "../hooks/use-export-form";
import { ViewChips } from "./view-chips";

export function ViewOptions({
  request: { scene, options },
  changeOptions,
}: ExportForm): ReactElement {
  const { views } = options;
  return (
    <ViewChips
      title="Views"
      role="checkbox"
      scene={scene}
      names={VIEW_NAMES}
      selectedNames={views}
      onPress={(name) =>
        changeOptions({
          views: views.includes(name) ? views.filter((other) => other !== name) : [...views, name],
        })
      }
    />
  );
}
