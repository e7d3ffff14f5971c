import CircleOff from "lucide-react-native/icons/circle-off";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { SPACING } from "@/theme/tokens";

interface MissingStructuresRowProps {
  readonly names: readonly string[];
}

export function MissingStructuresRow({ names }: MissingStructuresRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon icon={CircleOff} size={16} color="textSecondary" />
      <AppText
        variant="caption"
        color="textSecondary"
        isCompact
        numberOfLines={4}
        style={styles.text}
      >
        {`Not found: ${names.join(", ")}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg - 1,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
});
