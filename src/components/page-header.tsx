import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SIZES, SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";
import { AppText } from "./app-text";
import { IconButton } from "./icon-button";

interface TabHeaderProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly trailing?: ReactNode;
}

/** The large title of a tab. It goes in the page's content and scrolls with it. */
export function TabHeader({ title, subtitle, trailing }: TabHeaderProps): ReactElement {
  const { isNarrow } = useWindowLayout();
  const subtitleText = subtitle !== undefined && (
    <AppText variant="caption" color="textSecondary">
      {subtitle}
    </AppText>
  );
  return (
    <View>
      <View style={styles.tabHeader}>
        <View style={styles.title}>
          <AppText role="heading" variant="largeTitle" isCompact>
            {title}
          </AppText>
          {!isNarrow && subtitleText}
        </View>
        {trailing}
      </View>
      {isNarrow && subtitleText}
    </View>
  );
}

interface StackHeaderProps {
  readonly title: string;
  /** "close" for a task such as Import; "back" for a page in a hierarchy. */
  readonly leaveAction?: "back" | "close";
  readonly onLeave: () => void;
}

/** The fixed bar of a pushed screen. */
export function StackHeader({
  title,
  leaveAction = "back",
  onLeave,
}: StackHeaderProps): ReactElement {
  const isBack = leaveAction === "back";
  return (
    <View style={styles.stackHeader}>
      <IconButton
        icon={isBack ? ChevronLeft : X}
        label={isBack ? "Back" : "Close"}
        onPress={onLeave}
      />
      <AppText role="heading" variant="heading" align="center" isCompact style={styles.title}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingTop: SPACING.sm,
  },
  stackHeader: {
    height: 52,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.xs + SIZES.touchTarget,
  },
  title: { flex: 1 },
});
