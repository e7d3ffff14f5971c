import CheckCheck from "lucide-react-native/icons/check-check";
import Palette from "lucide-react-native/icons/palette";
import Plus from "lucide-react-native/icons/plus";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useState, type ReactElement } from "react";
import { ToolButton } from "@/components/tool-button";
import { acceptSegment } from "@/core/study/segments/segment-review";
import { ToolRow } from "@/workspace/frame/tool-row";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { hasModelSegments, updateAnatomySegments } from "../domain/segment-edits";
import { useSegments } from "../hooks/use-segments";
import { AddSegmentSheet } from "./add-segment-sheet";
import { ColorPresetSheet } from "./color-preset-sheet";

/** The actions that apply to the whole list. */
export function ListActions({ onRun }: { readonly onRun: () => void }): ReactElement {
  const { editDocument } = useSession();
  const { segments } = useSegments();
  const hasRun = useStudyStore(({ document }) => hasModelSegments(document));
  const [openSheet, setOpenSheet] = useState<"add" | "colors" | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <ToolRow>
      <ToolButton icon={Plus} label="Add" onPress={() => setOpenSheet("add")} />
      <ToolButton icon={Palette} label="Colors" onPress={() => setOpenSheet("colors")} />
      <ToolButton icon={Sparkles} label={hasRun ? "Run again" : "Propose"} onPress={onRun} />
      <ToolButton
        icon={CheckCheck}
        label="Accept all"
        isDisabled={segments.every(({ status }) => status === "accepted")}
        onPress={() => editDocument((document) => updateAnatomySegments(document, acceptSegment))}
      />
      {openSheet === "add" && <AddSegmentSheet onClose={closeSheet} />}
      {openSheet === "colors" && <ColorPresetSheet onClose={closeSheet} />}
    </ToolRow>
  );
}
