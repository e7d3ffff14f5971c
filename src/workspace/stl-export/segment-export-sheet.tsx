import type { ReactElement } from "react";
import { isMaskEmpty } from "@/core/mask/mask";
import type { Segment } from "@/core/study/records/segment";
import { StlExportSheet } from "./stl-export-sheet";

interface SegmentExportSheetProps {
  readonly segments: readonly Segment[];
  /** Starts every surface's name, such as "Tooth 46". */
  readonly namePrefix?: string;
  readonly onClose: () => void;
}

function getUnavailableReason({ status, mask }: Segment): string | undefined {
  if (isMaskEmpty(mask)) return "Empty";
  return status === "accepted" ? undefined : "Not accepted";
}

/** Lists all of `segments`, and exports only the accepted ones. */
export function SegmentExportSheet({
  segments,
  namePrefix,
  onClose,
}: SegmentExportSheetProps): ReactElement {
  const surfaces = segments.map((segment) => ({
    id: segment.id,
    name: namePrefix === undefined ? segment.name : `${namePrefix} ${segment.name}`,
    source: { mask: segment.mask },
    unavailableReason: getUnavailableReason(segment),
  }));
  return <StlExportSheet surfaces={surfaces} archiveName={namePrefix} onClose={onClose} />;
}
