import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { revealAnnotation } from "@/core/scene/reveal-annotation";
import type { Annotation } from "@/core/study/records/annotation";
import { SPACING } from "@/theme/tokens";
import { useSession } from "@/workspace/session/session-context";
import { ANNOTATION_ICONS } from "./annotation-icons";
import { DeleteAnnotationButton } from "./delete-annotation-button";
import { selectAnnotation } from "./measure-store";
import { useAnnotationDescription } from "./use-annotation-description";

const MAX_NOTE_LINE_COUNT = 4;

interface AnnotationRowProps {
  readonly annotation: Annotation;
  readonly onReveal?: () => void;
}

/** Pressing the row opens the slice plane and slab on which the annotation was made. */
export function AnnotationRow({ annotation, onReveal }: AnnotationRowProps): ReactElement {
  const session = useSession();
  const { name, value, details, location, isValid } = useAnnotationDescription(annotation);
  const showAnnotation = (): void => {
    session.updateView((scene) => revealAnnotation(scene, annotation));
    selectAnnotation(session, annotation.id);
    onReveal?.();
  };
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={[name, value, ...details, location].join(", ")}
        onPress={showAnnotation}
        style={styles.summary}
      >
        <Icon icon={ANNOTATION_ICONS[annotation.kind]} color="warning" />
        <View style={styles.text}>
          <AppText
            variant={isValid && annotation.kind !== "note" ? "largeValue" : "bodyStrong"}
            color={isValid ? "text" : "danger"}
            numberOfLines={MAX_NOTE_LINE_COUNT}
          >
            {value}
          </AppText>
          {details.length > 0 && <AppText variant="caption">{details.join(" · ")}</AppText>}
          <AppText variant="caption" color="textSecondary">{`${name} · ${location}`}</AppText>
        </View>
      </Touchable>
      <DeleteAnnotationButton annotation={annotation} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  text: { flex: 1 },
});
