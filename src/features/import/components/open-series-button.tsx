import { useState, type ReactElement } from "react";
import { Button } from "@/components/button";
import { Dialog } from "@/components/dialog";
import { useMemoryBudget } from "@/components/use-memory-budget";
import { findDownsampleFactor } from "@/core/dicom/importing/memory-estimate";
import { downsampleGrid } from "@/core/dicom/pixels/downsample";
import type { AcceptedSeries } from "@/core/dicom/scanning/series";
import { formatVoxelSize } from "@/core/format/grid-size";
import type { SeriesChoice } from "../hooks/use-import-flow";

interface OpenSeriesButtonProps {
  readonly series: AcceptedSeries | null;
  readonly onOpen: (choice: SeriesChoice) => void;
}

function describePreview({ series: { grid }, downsampleFactor }: SeriesChoice): string {
  const previewGrid = downsampleGrid(grid, downsampleFactor);
  return [
    "This scan is too large to open in full on this device.",
    `A preview has ${formatVoxelSize(previewGrid.spacingMm)} voxels instead of ${formatVoxelSize(grid.spacingMm)}.`,
    "It stays true to scale, but fine detail is lost. Your original files are not changed.",
  ].join(" ");
}

/** Opens the selected series. One that exceeds memory opens only as a preview that the user accepts. */
export function OpenSeriesButton({ series, onOpen }: OpenSeriesButtonProps): ReactElement {
  const memoryBudgetBytes = useMemoryBudget();
  const [offeredPreview, setOfferedPreview] = useState<SeriesChoice | null>(null);
  const downsampleFactor = series && findDownsampleFactor(series.grid, memoryBudgetBytes);
  const choice = series && downsampleFactor !== null ? { series, downsampleFactor } : null;
  const needsPreview = choice !== null && choice.downsampleFactor > 1;

  function handlePress(): void {
    if (needsPreview) setOfferedPreview(choice);
    else if (choice) onOpen(choice);
  }

  return (
    <>
      <Button
        label={needsPreview ? "Open at reduced resolution" : "Open series"}
        isDisabled={choice === null}
        onPress={handlePress}
      />
      {offeredPreview && (
        <Dialog
          title="Open a reduced-resolution preview?"
          message={describePreview(offeredPreview)}
          actions={[{ label: "Open preview", onPress: () => onOpen(offeredPreview) }]}
          onClose={() => setOfferedPreview(null)}
        />
      )}
    </>
  );
}
