import ChevronLeft from "lucide-react-native/icons/chevron-left";
import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import Redo2 from "lucide-react-native/icons/redo-2";
import Share from "lucide-react-native/icons/share";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { IconButton } from "@/components/icon-button";
import { useAppNavigation } from "@/components/use-app-navigation";
import { useColors } from "@/theme/color-scheme";
import { SIZES, SPACING } from "@/theme/tokens";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { SaveStateButton } from "@/workspace/states/save-state-button";
import { StudyTitle } from "./study-title";

/** A narrower header has no side padding, and Help is only in the Overlays sheet. */
const MIN_WIDE_WIDTH_PT = 375;
const NARROW_BUTTONS_WIDTH_PT = 5 * SIZES.touchTarget;
const WIDE_BUTTONS_WIDTH_PT = 6 * SIZES.touchTarget + 2 * SPACING.xs;

export function StudyHeader(): ReactElement {
  const colors = useColors();
  const navigation = useAppNavigation();
  const { width } = useWindowDimensions();
  const isWide = width >= MIN_WIDE_WIDTH_PT;
  const { undo, redo } = useSession();
  const sourceScreen = useStudyStore(({ view }) => view.screen);
  const canUndo = useStudyStore(({ undoStack }) => undoStack.length > 0);
  const canRedo = useStudyStore(({ redoStack }) => redoStack.length > 0);
  return (
    <SafeAreaView
      edges={["top", "left", "right"]}
      style={[styles.header, isWide && styles.wide, { backgroundColor: colors.background }]}
    >
      <IconButton icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
      <StudyTitle widthPt={width - (isWide ? WIDE_BUTTONS_WIDTH_PT : NARROW_BUTTONS_WIDTH_PT)} />
      <IconButton icon={Undo2} label="Undo" isRepeatable isDisabled={!canUndo} onPress={undo} />
      <IconButton icon={Redo2} label="Redo" isRepeatable isDisabled={!canRedo} onPress={redo} />
      <SaveStateButton />
      <IconButton
        icon={Share}
        label="Export"
        onPress={() => navigation.navigate("Export", { sourceScreen })}
      />
      {isWide && (
        <IconButton
          icon={CircleQuestionMark}
          label="Help"
          color="textSecondary"
          onPress={() => navigation.navigate("Guide")}
        />
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", paddingVertical: SPACING.xs },
  wide: { paddingHorizontal: SPACING.xs },
});
