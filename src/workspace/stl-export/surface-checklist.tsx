import Square from "lucide-react-native/icons/square";
import SquareCheck from "lucide-react-native/icons/square-check";
import type { ReactElement } from "react";
import { Icon } from "@/components/icon";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import type { StlSurface } from "./stl-surface";

interface SurfaceChecklistProps {
  readonly surfaces: readonly StlSurface[];
  readonly excludedIds: readonly string[];
  readonly onChange: (excludedIds: readonly string[]) => void;
  readonly isDisabled: boolean;
}

export function SurfaceChecklist({
  surfaces,
  excludedIds,
  onChange,
  isDisabled,
}: SurfaceChecklistProps): ReactElement {
  return (
    <ListGroup title="Surfaces">
      {surfaces.map(({ id, name, unavailableReason }) => {
        const isAvailable = unavailableReason === undefined;
        const isChecked = isAvailable && !excludedIds.includes(id);
        return (
          <ListRow
            key={id}
            role="checkbox"
            title={name}
            value={unavailableReason}
            leading={
              <Icon
                icon={isChecked ? SquareCheck : Square}
                color={isChecked ? "accent" : "textSecondary"}
              />
            }
            isChecked={isChecked}
            isDisabled={isDisabled || !isAvailable}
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
