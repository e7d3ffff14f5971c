import type { ReactElement } from "react";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { RulerSlider } from "@/components/ruler-slider";
import { useSetting, useSettingsStore } from "@/components/settings-context";
import { useMemoryBudget } from "@/components/use-memory-budget";
import { formatDimensions } from "@/core/format/grid-size";
import { formatByteCount } from "@/core/format/quantities";
import { MAX_MEMORY_PERCENT, MIN_MEMORY_PERCENT } from "@/core/settings/settings-store";
import { computeLargestScanEdge } from "../domain/largest-scan";

export function MemoryGroup(): ReactElement {
  const settingsStore = useSettingsStore();
  const memoryPercent = useSetting("memoryPercent");
  const memoryBudgetBytes = useMemoryBudget();
  const edgeVoxelCount = computeLargestScanEdge(memoryBudgetBytes);
  return (
    <ListGroup
      title="Memory"
      footnote="The share of this device’s memory that a scan may use. A larger scan is offered at reduced resolution."
    >
      <RulerSlider
        label="Threshold"
        value={memoryPercent}
        valueText={`${memoryPercent}%`}
        minimum={MIN_MEMORY_PERCENT}
        maximum={MAX_MEMORY_PERCENT}
        step={1}
        onChange={(value) => settingsStore.setState({ memoryPercent: value })}
      />
      <ListRow
        title="Largest scan"
        subtitle={`About ${formatDimensions([edgeVoxelCount, edgeVoxelCount, edgeVoxelCount])} voxels`}
        value={formatByteCount(memoryBudgetBytes)}
      />
    </ListGroup>
  );
}
