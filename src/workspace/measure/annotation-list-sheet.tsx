import type { ReactElement } from "react";
import { FlatList } from "react-native";
import { Divider } from "@/components/divider";
import { EmptyState } from "@/components/empty-state";
import { Sheet } from "@/components/sheet";
import { useStudyStore } from "@/workspace/session/session-context";
import { getCommittedAnnotations } from "@/workspace/session/study-store";
import { ANNOTATION_ICONS } from "./annotation-icons";
import { AnnotationRow } from "./annotation-row";

export function AnnotationListSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const annotations = useStudyStore(getCommittedAnnotations);
  return (
    <Sheet title="Measurements" isScrollable={false} onClose={onClose}>
      <FlatList
        data={annotations}
        renderItem={({ item }) => <AnnotationRow annotation={item} onReveal={onClose} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon={ANNOTATION_ICONS.distance}
            title="Nothing measured yet"
            message="Choose a tool, then drag or tap on a slice. Measurements and notes are listed here, and a tap takes you back to their slice."
          />
        }
      />
    </Sheet>
  );
}
