import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { OPACITY, SPACING } from "@/theme/tokens";

interface LockableViewProps {
  readonly isLocked: boolean;
  readonly children: ReactNode;
}

/** A column of controls that takes no input while a file is being written from their values. */
export function LockableView({ isLocked, children }: LockableViewProps): ReactElement {
  return (
    <View
      aria-hidden={isLocked}
      aria-disabled={isLocked}
      style={[styles.column, isLocked && styles.locked]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.lg },
  locked: { opacity: OPACITY.disabled, pointerEvents: "none" },
});
