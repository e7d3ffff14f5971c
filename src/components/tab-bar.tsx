import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/theme/color-scheme";
import { RADII, SPACING } from "@/theme/tokens";
import { AppText } from "./app-text";
import { Icon, type IconComponent } from "./icon";
import { Touchable } from "./touchable";

interface TabBarProps<Name> {
  readonly tabs: readonly { readonly name: Name; readonly icon: IconComponent }[];
  readonly selectedName: string;
  readonly onSelect: (name: Name) => void;
  /** A vertical rail at the left edge instead of a bar at the bottom. */
  readonly isRail?: boolean;
  /** A decoration before the first tab. */
  readonly leading?: ReactNode;
}

export function TabBar<Name extends string>({
  tabs,
  selectedName,
  onSelect,
  isRail = false,
  leading,
}: TabBarProps<Name>): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      style={[
        isRail ? styles.rail : [styles.bar, { paddingRight: insets.right }],
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingLeft: insets.left,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {leading}
      {tabs.map(({ name, icon }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? "accent" : "textSecondary";
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={[styles.tab, isRail && styles.railTab]}
          >
            <View
              style={[
                styles.indicator,
                { backgroundColor: isSelected ? colors.accentSurface : colors.surface },
              ]}
            >
              <Icon icon={icon} color={color} />
            </View>
            <AppText variant="smallLabel" color={color} isCompact adjustsFontSizeToFit>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", justifyContent: "center", borderTopWidth: 1 },
  rail: { paddingTop: SPACING.sm, borderRightWidth: 1 },
  tab: {
    flex: 1,
    maxWidth: 160,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    paddingVertical: 6,
  },
  railTab: { width: 80, maxHeight: 68, paddingVertical: 0 },
  indicator: {
    width: 52,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADII.button,
  },
});
