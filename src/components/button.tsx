import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import { useColors } from "@/theme/color-scheme";
import { RADII, SIZES, SPACING, type ColorName } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";
import { AppText } from "./app-text";
import { Icon, type IconComponent } from "./icon";
import { Touchable } from "./touchable";

type ButtonVariant = "primary" | "secondary" | "danger" | "plain";

const VARIANT_COLORS: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName; border?: ColorName }
> = {
  primary: { foreground: "onAccent", background: "accent" },
  secondary: { foreground: "text", background: "surface", border: "border" },
  danger: { foreground: "danger", background: "dangerSurface" },
  plain: { foreground: "accent" },
};

export interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  readonly variant?: ButtonVariant;
  readonly size?: "large" | "medium";
  /** Left out where large text needs its room. */
  readonly icon?: IconComponent;
  readonly isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  readonly isBusy?: boolean;
  /** For a row of study controls: one line, with limited font scaling. */
  readonly isCompact?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  isDisabled = false,
  isBusy = false,
  isCompact = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { isNarrow } = useWindowLayout();
  const { foreground, background, border } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        size === "large" && styles.large,
        background && { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && !isNarrow && (
        <Icon icon={icon} size={size === "large" ? 20 : 18} color={foreground} />
      )}
      <AppText
        variant={size === "large" ? "heading" : "value"}
        color={foreground}
        align="center"
        isCompact={isCompact}
        adjustsFontSizeToFit={isCompact}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  large: { minHeight: SIZES.largeButton, paddingVertical: SPACING.sm },
  label: { flexShrink: 1 },
});
