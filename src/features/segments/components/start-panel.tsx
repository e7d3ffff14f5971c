import Sparkles from "lucide-react-native/icons/sparkles";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { SPACING } from "@/theme/tokens";
import { AddSegmentSheet } from "./add-segment-sheet";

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
  const [isAdding, setIsAdding] = useState(false);
  const { title, message } = hasFoundNothing ? NOTHING_FOUND : INTRODUCTION;
  return (
    <View style={styles.panel}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{message}</AppText>
      <View style={styles.actions}>
        <Button
          label="Propose segments"
          icon={Sparkles}
          size="medium"
          onPress={onRun}
          style={styles.primary}
        />
        <Button label="Add" variant="secondary" size="medium" onPress={() => setIsAdding(true)} />
      </View>
      {isAdding && <AddSegmentSheet onClose={() => setIsAdding(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, padding: SPACING.xs },
  actions: { flexDirection: "row", gap: SPACING.sm, marginTop: SPACING.sm },
  primary: { flex: 1 },
});
