import type { ReactElement } from "react";
import { View } from "react-native";
import { AppText } from "@/components/app-text";
import { SectionHeading } from "@/components/section-heading";
import { AnnotationRow } from "@/workspace/measure/annotation-row";
import { useStudyStore } from "@/workspace/session/session-context";
import { getCommittedAnnotations } from "@/workspace/session/study-store";

/** The List sheet has them all. */
const MAX_ROW_COUNT = 8;

/** The newest annotations, for the side panel. */
export function RecentAnnotations(): ReactElement {
  const annotations = useStudyStore(getCommittedAnnotations).slice(-MAX_ROW_COUNT).reverse();
  if (annotations.length === 0) {
    return (
      <AppText variant="caption" color="textSecondary" align="center">
        Drag or tap on a slice to measure.
      </AppText>
    );
  }
  return (
    <View>
      <SectionHeading title="Recent" />
      {annotations.map((annotation) => (
        <AnnotationRow key={annotation.id} annotation={annotation} />
      ))}
    </View>
  );
}
