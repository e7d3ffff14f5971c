import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { RADII, SPACING } from "@/theme/tokens";
import { AppText } from "./app-text";
import { Button, type ButtonProps } from "./button";
import { Card } from "./card";
import { ModalLayer } from "./modal-layer";

interface DialogProps {
  readonly title: string;
  readonly message?: string;
  /** Listed above the button that closes the dialog. */
  readonly actions?: readonly ButtonProps[];
  readonly closeLabel?: string;
  readonly onClose: () => void;
  readonly children?: ReactNode;
}

/** A question that needs an answer: a tap outside does not close it. Open while rendered. */
export function Dialog({
  title,
  message,
  actions = [],
  closeLabel = "Cancel",
  onClose,
  children,
}: DialogProps): ReactElement {
  return (
    <ModalLayer onClose={onClose} contentStyle={styles.layer}>
      <Card role="alertdialog" aria-label={title} style={styles.card}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
          {children}
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.label} size="medium" {...action} />
            ))}
            <Button label={closeLabel} variant="secondary" size="medium" onPress={onClose} />
          </View>
        </ScrollView>
      </Card>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: {
    justifyContent: "center",
    alignItems: "center",
    paddingHorizontal: SPACING.xxl,
    paddingBottom: SPACING.lg,
  },
  card: { width: "100%", maxWidth: 380, flexShrink: 1, padding: 0, borderRadius: RADII.sheet },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, padding: SPACING.xl },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
});
