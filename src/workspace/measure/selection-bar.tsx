import Check from "lucide-react-native/icons/check";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { IconButton } from "@/components/icon-button";
import type { Annotation } from "@/core/study/records/annotation";
import { ToolRow } from "@/workspace/frame/tool-row";
import { useSession } from "@/workspace/session/session-context";
import { DeleteAnnotationButton } from "./delete-annotation-button";
import { promptForText, selectAnnotation } from "./measure-store";
import { useAnnotationDescription } from "./use-annotation-description";

export function SelectionBar({ annotation }: { readonly annotation: Annotation }): ReactElement {
  const session = useSession();
  const { name, value, location, projection, isValid } = useAnnotationDescription(annotation);
  const isNote = annotation.kind === "note";
  return (
    <ToolRow>
      <View accessible style={styles.text}>
        <AppText
          variant={isValid && !isNote ? "largeValue" : "bodyStrong"}
          color={isValid ? "text" : "danger"}
          isCompact
        >
          {value}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCompact>
          {projection ?? `${name} · ${location}`}
        </AppText>
      </View>
      <IconButton
        icon={Pencil}
        iconSize={20}
        label={isNote ? "Edit note" : "Rename"}
        onPress={() => promptForText(session, annotation)}
      />
      <DeleteAnnotationButton annotation={annotation} />
      <IconButton
        icon={Check}
        color="accent"
        label="Deselect"
        onPress={() => selectAnnotation(session, null)}
      />
    </ToolRow>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
