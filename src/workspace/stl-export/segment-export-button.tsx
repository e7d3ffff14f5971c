import Box from "lucide-react-native/icons/box";
import { useState, type ReactElement } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Button } from "@/components/button";
import type { Segment } from "@/core/study/records/segment";
import { SegmentExportSheet } from "./segment-export-sheet";

interface SegmentExportButtonProps {
  readonly segments: readonly Segment[];
  readonly style: StyleProp<ViewStyle>;
}

export function SegmentExportButton({ segments, style }: SegmentExportButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label="Export STL"
        icon={Box}
        size="medium"
        isCompact
        onPress={() => setIsSheetOpen(true)}
        style={style}
      />
      {isSheetOpen && (
        <SegmentExportSheet segments={segments} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
