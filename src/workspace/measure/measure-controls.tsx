import { useFocusEffect, useIsFocused } from "@react-navigation/native";
import List from "lucide-react-native/icons/list";
import { useCallback, useEffect, useState, type ReactElement } from "react";
import { useStore } from "zustand";
import { ToolButton } from "@/components/tool-button";
import { ANNOTATION_KIND_NAMES } from "@/core/measurement/annotation-text";
import { ANNOTATION_KINDS } from "@/core/study/records/annotation";
import { ToolRow } from "@/workspace/frame/tool-row";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { ANNOTATION_ICONS } from "./annotation-icons";
import { AnnotationListSheet } from "./annotation-list-sheet";
import { AnnotationTextDialog } from "./annotation-text-dialog";
import { DraftBar } from "./draft-bar";
import { getMeasureStore, selectAnnotation, setDraft } from "./measure-store";
import { SelectionBar } from "./selection-bar";

function MeasureBar({ onOpenList }: { readonly onOpenList: () => void }): ReactElement {
  const measureStore = getMeasureStore(useSession());
  const toolKind = useStore(measureStore, (state) => state.toolKind);
  const draftKind = useStudyStore(({ draftAnnotation }) => draftAnnotation?.kind);
  const selectedAnnotation = useStudyStore(({ document, selectedAnnotationId }) =>
    document.annotations.find(({ id }) => id === selectedAnnotationId),
  );
  if (draftKind) return <DraftBar kind={draftKind} />;
  if (selectedAnnotation) return <SelectionBar annotation={selectedAnnotation} />;
  return (
    <ToolRow>
      {ANNOTATION_KINDS.map((kind) => (
        <ToolButton
          key={kind}
          icon={ANNOTATION_ICONS[kind]}
          label={ANNOTATION_KIND_NAMES[kind]}
          isSelected={kind === toolKind}
          onPress={() => measureStore.setState({ toolKind: kind })}
        />
      ))}
      <ToolButton icon={List} label="List" onPress={onOpenList} />
    </ToolRow>
  );
}

/** One row: the measure tools, or the actions on the annotation being placed or selected. */
export function MeasureControls(): ReactElement {
  const session = useSession();
  const isFocused = useIsFocused();
  const prompted = useStore(getMeasureStore(session), (state) => state.promptedAnnotation);
  const [isListOpen, setIsListOpen] = useState(false);
  // An unfinished annotation is dropped when the mode or the screen changes.
  useFocusEffect(useCallback(() => () => setDraft(session, null), [session]));
  useEffect(() => () => selectAnnotation(session, null), [session]);
  return (
    <>
      <MeasureBar onOpenList={() => setIsListOpen(true)} />
      {isListOpen && <AnnotationListSheet onClose={() => setIsListOpen(false)} />}
      {isFocused && prompted && <AnnotationTextDialog annotation={prompted} />}
    </>
  );
}
