import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactElement } from "react";
import { Icon } from "@/components/icon";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { ColorSwatch } from "@/workspace/segments/color-swatch";
import type { StlSurface } from "./stl-surface";

interface SurfaceChecklistProps {
  readonly surfaces: readonly StlSurface[];
  readonly footnote: string | undefined;
  readonly excludedIds: readonly string[];
  readonly onChange: (excludedIds: readonly string[]) => void;
  readonly isDisabled: boolean;
}

export function SurfaceChecklist({
  surfaces,
  footnote,
  excludedIds,
  onChange,
  isDisabled,
}: SurfaceChecklistProps): ReactElement {
  return (
    <ListGroup title="Surfaces" footnote={footnote}>
      {surfaces.map(({ id, name, color }) => {
        const isChecked = !excludedIds.includes(id);
        return (
          <ListRow
            key={id}
            role="checkbox"
            title={name}
            trailing={color !== undefined && <ColorSwatch color={color} />}
            leading={
              <Icon
                icon={isChecked ? SquareCheck : Square}
                color={isChecked ? "accent" : "textSecondary"}
              />
            }
            isChecked={isChecked}
            isDisabled={isDisabled}
            onPress={() =>
              onChange(
                isChecked ? [...excludedIds, id] : excludedIds.filter((other) => other !== id),
              )
            }
          />
        );
      })}
    </ListGroup>
  );
}
