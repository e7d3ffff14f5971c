import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SIZES, SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";
import { AppText } from "./app-text";
import { Icon, type IconComponent } from "./icon";
import { Touchable } from "./touchable";

export interface ListRowProps {
  readonly title: string;
  readonly subtitle?: string;
  /** Left out where large text needs its room. */
  readonly icon?: IconComponent;
  readonly leading?: ReactNode;
  /** Secondary text at the row's end, or under the title when the text is large. */
  readonly value?: string;
  /** Not interactive when the row has `onPress`. */
  readonly trailing?: ReactNode;
  readonly hasChevron?: boolean;
  readonly isDestructive?: boolean;
  readonly isDisabled?: boolean;
  readonly onPress?: () => void;
  readonly role?: "button" | "switch" | "radio" | "checkbox";
  readonly isChecked?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  hasChevron,
  isDestructive,
  isDisabled,
  onPress,
  role = "button",
  isChecked,
}: ListRowProps): ReactElement {
  const { isNarrow, hasLargeText } = useWindowLayout();
  const content = (
    <>
      {leading}
      {icon && !isNarrow && <Icon icon={icon} color={isDestructive ? "danger" : "accent"} />}
      <View style={styles.text}>
        <AppText
          variant={subtitle === undefined ? "body" : "bodyStrong"}
          color={isDestructive ? "danger" : "text"}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {value !== undefined && hasLargeText && <AppText color="textSecondary">{value}</AppText>}
      </View>
      {value !== undefined && !hasLargeText && (
        <AppText color="textSecondary" align="right" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget + SPACING.xs,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  value: { maxWidth: "70%" },
});
