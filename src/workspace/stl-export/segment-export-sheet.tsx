import type { ReactElement } from "react";
import { isMaskEmpty } from "@/core/mask/mask";
import type { Segment } from "@/core/study/records/segment";
import { useStudyStore } from "@/workspace/session/session-context";
import { StlExportSheet } from "./stl-export-sheet";

interface SegmentExportSheetProps {
  /** Those of the Segments screen, or those of one tooth. */
  readonly segments: readonly Segment[];
  readonly onClose: () => void;
}

function describeUnaccepted(segments: readonly Segment[]): string | undefined {
  const names = segments.filter(({ status }) => status !== "accepted").map(({ name }) => name);
  return names.length > 0 ? `Not accepted yet: ${names.join(", ")}.` : undefined;
}

/** Exports the accepted `segments`. The names of a tooth's files end with its number. */
export function SegmentExportSheet({ segments, onClose }: SegmentExportSheetProps): ReactElement {
  const tooth = useStudyStore(({ document }) =>
    document.teeth.find(({ id }) => id === segments.at(0)?.toothId),
  );
  const appendToothNumber = (name: string): string => `${name} ${tooth?.toothNumber ?? ""}`.trim();
  const filledSegments = segments.filter(({ mask }) => !isMaskEmpty(mask));
  const surfaces = filledSegments
    .filter(({ status }) => status === "accepted")
    .map(({ id, name, color, mask }) => ({
      id,
      name: appendToothNumber(name),
      color,
      source: { mask },
    }));
  return (
    <StlExportSheet
      surfaces={surfaces}
      footnote={describeUnaccepted(filledSegments)}
      archiveName={tooth && appendToothNumber("Tooth")}
      onClose={onClose}
    />
  );
}
