import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Icon } from "@/components/icon";
import { POINT_COUNTS, type AnnotationKind } from "@/core/study/records/annotation";
import { SPACING } from "@/theme/tokens";
import { ToolRow } from "@/workspace/frame/tool-row";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { ANNOTATION_ICONS } from "./annotation-icons";
import { saveAnnotation, setDraft } from "./measure-store";

/** What to do after the first point, the second, and so on. The last hint stays. */
const HINTS: Record<AnnotationKind, readonly string[]> = {
  distance: ["Tap or drag to the other end"],
  angle: ["Tap or drag to the vertex", "Tap the end of the second side"],
  ellipse: ["Tap or drag to the opposite corner"],
  polygon: ["Tap each corner"],
  note: ["Lift to place the note"],
};

/** Guides the placement of an annotation that still lacks points. */
export function DraftBar({ kind }: { readonly kind: AnnotationKind }): ReactElement {
  const session = useSession();
  const pointCount = useStudyStore(({ draftAnnotation }) => draftAnnotation?.pointsMm.length ?? 0);
  const finishPolygon = (): void => {
    const { draftAnnotation } = session.store.getState();
    if (draftAnnotation) saveAnnotation(session, draftAnnotation);
  };
  return (
    <ToolRow>
      <Icon icon={ANNOTATION_ICONS[kind]} color="accent" />
      <AppText variant="caption" aria-live="polite" isCompact numberOfLines={2} style={styles.hint}>
        {HINTS[kind].slice(0, pointCount).at(-1)}
      </AppText>
      <Button
        label="Cancel"
        variant="plain"
        size="medium"
        isCompact
        onPress={() => setDraft(session, null)}
      />
      {kind === "polygon" && (
        <Button
          label="Done"
          size="medium"
          isCompact
          isDisabled={pointCount < POINT_COUNTS.polygon.min}
          onPress={finishPolygon}
        />
      )}
    </ToolRow>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1, marginLeft: SPACING.sm },
});
