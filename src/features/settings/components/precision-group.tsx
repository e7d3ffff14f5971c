import type { ReactElement } from "react";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { RadioIndicator } from "@/components/radio-indicator";
import { useSetting, useSettingsStore } from "@/components/settings-context";
import { formatLengthMm } from "@/core/format/quantities";

const EXAMPLE_LENGTH_MM = 11.84;
const OPTIONS = [
  { decimalCount: 1, title: "One decimal" },
  { decimalCount: 2, title: "Two decimals" },
] as const;

export function PrecisionGroup(): ReactElement {
  const settingsStore = useSettingsStore();
  const selectedCount = useSetting("decimalCount");
  return (
    <ListGroup title="Lengths in millimeters">
      {OPTIONS.map(({ decimalCount, title }) => (
        <ListRow
          key={decimalCount}
          role="radio"
          isChecked={decimalCount === selectedCount}
          title={title}
          value={formatLengthMm(EXAMPLE_LENGTH_MM, decimalCount)}
          trailing={<RadioIndicator isSelected={decimalCount === selectedCount} />}
          onPress={() => settingsStore.setState({ decimalCount })}
        />
      ))}
    </ListGroup>
  );
}
