import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/color-scheme";
import { RADII, SPACING, TONES, type Tone } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";
import { AppText } from "./app-text";
import type { ButtonProps } from "./button";
import { ButtonGroup } from "./button-group";
import { Icon, type IconComponent } from "./icon";

const MAX_WIDTH_PT = 420;

export interface EmptyStateProps {
  readonly title: string;
  /** Says what to do next. */
  readonly message: string;
  readonly icon?: IconComponent;
  readonly tone?: Tone;
  readonly illustration?: ReactNode;
  /** The first is primary and the rest are secondary, unless they name a variant. */
  readonly actions?: readonly ButtonProps[];
}

/** Centers itself in the free space. Put it in a scroll view where that space can be short. */
export function EmptyState({
  title,
  message,
  icon,
  tone = "accent",
  illustration,
  actions = [],
}: EmptyStateProps): ReactElement {
  const colors = useColors();
  const { isShort, isNarrow, hasLargeText } = useWindowLayout();
  return (
    <View
      style={[styles.container, (isShort || hasLargeText) && styles.wide, isShort && styles.short]}
    >
      {illustration}
      {icon && (
        <View style={[styles.iconCircle, { backgroundColor: colors[TONES[tone].background] }]}>
          <Icon icon={icon} size={30} color={TONES[tone].foreground} />
        </View>
      )}
      <View role={tone === "danger" ? "alert" : undefined} style={styles.text}>
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        <AppText color="textSecondary" align="center" style={!isNarrow && styles.message}>
          {message}
        </AppText>
      </View>
      {actions.length > 0 && (
        <ButtonGroup
          buttons={actions}
          style={[styles.actions, actions.length === 1 && styles.singleAction]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: "100%",
    maxWidth: MAX_WIDTH_PT,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
    paddingVertical: SPACING.xl,
  },
  wide: { maxWidth: 620 },
  short: { gap: SPACING.md, paddingVertical: 0 },
  iconCircle: { padding: SPACING.xl, borderRadius: RADII.pill },
  text: { alignSelf: "stretch", gap: SPACING.sm },
  message: { paddingHorizontal: SPACING.lg },
  singleAction: { width: "100%", maxWidth: MAX_WIDTH_PT, alignSelf: "center" },
  actions: { marginTop: SPACING.xs },
});
