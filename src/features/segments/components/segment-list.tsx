import { Fragment, type ReactElement } from "react";
import { View } from "react-native";
import { useStudyStore } from "@/workspace/session/session-context";
import { listCanalWarnings } from "../domain/canal-warnings";
import { useSegments } from "../hooks/use-segments";
import { CanalWarningRow } from "./canal-warning-row";
import { MissingStructuresRow } from "./missing-structures-row";
import { SegmentRow } from "./segment-row";

export function SegmentList(): ReactElement {
  const { segments, selectedSegment, missingNames } = useSegments();
  const decimalCount = useStudyStore((state) => state.decimalCount);
  return (
    <View role="radiogroup" aria-label="Segments">
      {missingNames.length > 0 && <MissingStructuresRow names={missingNames} />}
      {segments.map((segment) => (
        <Fragment key={segment.id}>
          <SegmentRow segment={segment} isSelected={segment === selectedSegment} />
          {listCanalWarnings(segment, decimalCount).map((warning, warningIndex) => (
            <CanalWarningRow key={warningIndex} {...warning} />
          ))}
        </Fragment>
      ))}
    </View>
  );
}
