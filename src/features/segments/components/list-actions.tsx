import CheckCheck from "lucide-react-native/icons/check-check";
import Palette from "lucide-react-native/icons/palette";
import Plus from "lucide-react-native/icons/plus";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { ToolButton } from "@/components/tool-button";
import { canAcceptSegment } from "@/core/study/segments/segment-review";
import { ToolRow } from "@/workspace/frame/tool-row";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { acceptAnatomySegments, hasModelSegments } from "../domain/segment-edits";
import { useSegments } from "../hooks/use-segments";
import { showSheet } from "../store/segments-store";

/** The actions that apply to the whole list. */
export function ListActions({ onRun }: { readonly onRun: () => void }): ReactElement {
  const session = useSession();
  const { segments } = useSegments();
  const hasRun = useStudyStore(({ document }) => hasModelSegments(document));
  return (
    <ToolRow>
      <ToolButton icon={Plus} label="Add" onPress={() => showSheet(session, { kind: "add" })} />
      <ToolButton
        icon={Palette}
        label="Colors"
        onPress={() => showSheet(session, { kind: "colors" })}
      />
      <ToolButton icon={Sparkles} label={hasRun ? "Run again" : "Propose"} onPress={onRun} />
      <ToolButton
        icon={CheckCheck}
        label="Accept all"
        isDisabled={!segments.some(canAcceptSegment)}
        onPress={() => session.editDocument(acceptAnatomySegments)}
      />
    </ToolRow>
  );
}
