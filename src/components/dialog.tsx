import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { RADII, SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";
import { AppText } from "./app-text";
import type { ButtonProps } from "./button";
import { ButtonGroup } from "./button-group";
import { Card } from "./card";
import { ModalLayer } from "./modal-layer";
import { useKeyboardLayout } from "./use-keyboard-layout";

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
  const { isShort, hasLargeText } = useWindowLayout();
  const { scrollViewRef, hasRoomForFooter } = useKeyboardLayout();
  const buttonGroup = (
    <ButtonGroup
      buttons={[...actions, { label: closeLabel, variant: "secondary", onPress: onClose }]}
      size="medium"
      style={styles.actions}
    />
  );
  return (
    <ModalLayer title={title} onClose={onClose} placement="center">
      <Card
        role="alertdialog"
        aria-label={title}
        style={[styles.card, (isShort || hasLargeText) && styles.wideCard]}
      >
        <ScrollView
          ref={scrollViewRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={styles.scrollView}
        >
          <View style={styles.content}>
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
            {children}
          </View>
          {!hasRoomForFooter && buttonGroup}
        </ScrollView>
        {hasRoomForFooter && buttonGroup}
      </Card>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  card: {
    width: "100%",
    maxWidth: 360,
    flexShrink: 1,
    paddingHorizontal: 0,
    borderRadius: RADII.sheet,
  },
  wideCard: { maxWidth: 560 },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
  actions: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
