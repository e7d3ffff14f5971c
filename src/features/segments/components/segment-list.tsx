import { Fragment, useState, type ReactElement } from "react";
import { View } from "react-native";
import { useSession } from "@/workspace/session/session-context";
import { useSegments } from "../hooks/use-segments";
import { saveSegment, selectSegment } from "../store/segments-store";
import { BridgeRow } from "./bridge-row";
import { MissingStructuresRow, SegmentRow } from "./segment-row";
import { SegmentSheet } from "./segment-sheet";

export function SegmentList(): ReactElement {
  const session = useSession();
  const { segments, selectedSegment, missingNames } = useSegments();
  const [openSegmentId, setOpenSegmentId] = useState<string | null>(null);
  return (
    <View role="radiogroup" aria-label="Segments">
      {missingNames.length > 0 && <MissingStructuresRow names={missingNames} />}
      {segments.map((segment) => (
        <Fragment key={segment.id}>
          <SegmentRow
            segment={segment}
            isSelected={segment === selectedSegment}
            onSelect={() => selectSegment(session, segment)}
            onToggleVisibility={() =>
              saveSegment(session, { ...segment, isVisible: !segment.isVisible })
            }
            onOpenOptions={() => setOpenSegmentId(segment.id)}
          />
          {segment.bridges?.map((bridge, bridgeIndex) => (
            <BridgeRow key={bridgeIndex} bridge={bridge} />
          ))}
        </Fragment>
      ))}
      {openSegmentId !== null && (
        <SegmentSheet segmentId={openSegmentId} onClose={() => setOpenSegmentId(null)} />
      )}
    </View>
  );
}
