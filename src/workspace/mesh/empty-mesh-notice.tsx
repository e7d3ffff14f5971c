import Box from "lucide-react-native/icons/box";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { SPACING } from "@/theme/tokens";

/** The child of a `MeshPane` that has nothing to draw yet. */
export function EmptyMeshNotice({ message }: { readonly message: string }): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.notice]}>
      <Icon icon={Box} color="textSecondary" />
      <AppText
        variant="caption"
        color="textSecondary"
        align="center"
        isCompact
        numberOfLines={3}
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    pointerEvents: "none",
  },
  // Clears the orientation axes in the corner of a small pane.
  message: { maxWidth: 112 },
});
