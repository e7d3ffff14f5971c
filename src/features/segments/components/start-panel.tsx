import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";
import { useSession } from "@/workspace/session/session-context";
import { showSheet } from "../store/segments-store";
import { StructureLegend } from "./structure-legend";

const INTRODUCTION = {
  title: "Outline jaws, teeth and canal",
  message:
    "A model on this device proposes them in seconds. It can be wrong: check each outline on the slices, correct it, then accept it.",
};

const NOTHING_FOUND = {
  title: "No jaws or teeth found",
  message:
    "The model recognized no dental anatomy in this scan. You can add a segment and paint it yourself.",
};

interface StartPanelProps {
  readonly hasFoundNothing: boolean;
  readonly onRun: () => void;
}

export function StartPanel({ hasFoundNothing, onRun }: StartPanelProps): ReactElement {
  const session = useSession();
  const { hasLargeText, isLandscape } = useWindowLayout();
  const { title, message } = hasFoundNothing ? NOTHING_FOUND : INTRODUCTION;
  // Large text would push the buttons out of view, so it follows them.
  const explanation = <AppText color="textSecondary">{message}</AppText>;
  return (
    <View style={styles.panel}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {!hasLargeText && explanation}
      <View style={styles.actions}>
        <Button
          label="Propose segments"
          icon={Sparkles}
          variant={hasFoundNothing ? "secondary" : "primary"}
          size="medium"
          onPress={onRun}
          style={styles.primary}
        />
        <Button
          label="Add"
          variant={hasFoundNothing ? "primary" : "secondary"}
          size="medium"
          onPress={() => showSheet(session, { kind: "add" })}
          style={styles.secondary}
        />
      </View>
      {hasLargeText && explanation}
      {isLandscape && !hasFoundNothing && <StructureLegend />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, padding: SPACING.xs },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm, marginTop: SPACING.sm },
  primary: { flexGrow: 4, flexShrink: 1 },
  secondary: { flexGrow: 1 },
});
