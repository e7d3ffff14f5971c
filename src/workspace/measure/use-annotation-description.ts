import { useShallow } from "zustand/react/shallow";
import { describeAnnotation, type AnnotationDescription } from "@/core/measurement/annotation-text";
import type { Annotation } from "@/core/study/records/annotation";
import { useStudyStore } from "@/workspace/session/session-context";

export function useAnnotationDescription(annotation: Annotation): AnnotationDescription {
  const context = useStudyStore(
    useShallow(({ study, decimalCount, roiStatistics }) => ({
      study,
      decimalCount,
      roiStatistics,
    })),
  );
  return describeAnnotation(context, annotation);
}
