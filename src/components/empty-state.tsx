import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/color-scheme";
import { RADII, SPACING, TONES, type Tone } from "@/theme/tokens";
import { AppText } from "./app-text";
import { Button, type ButtonProps } from "./button";
import { Icon, type IconComponent } from "./icon";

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
  return (
    <View style={styles.container}>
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
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action, actionIndex) => (
            <Button
              key={action.label}
              variant={actionIndex === 0 ? "primary" : "secondary"}
              {...action}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 420,
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
    paddingVertical: SPACING.xl,
  },
  iconCircle: { padding: SPACING.xl, borderRadius: RADII.pill },
  text: { alignSelf: "stretch", gap: SPACING.sm },
  message: { paddingHorizontal: SPACING.lg },
  actions: { alignSelf: "stretch", gap: SPACING.md, marginTop: SPACING.xs },
});
