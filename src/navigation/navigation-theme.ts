import { DefaultTheme, type Theme } from "@react-navigation/native";
import { COLORS, type ColorScheme } from "@/theme/tokens";

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const { accent, background, surface, text, border, danger } = COLORS[colorScheme];
  return {
    ...DefaultTheme,
    dark: colorScheme === "dark",
    colors: { primary: accent, background, card: surface, text, border, notification: danger },
  };
}

export const NAVIGATION_THEMES: Readonly<Record<ColorScheme, Theme>> = {
  light: createNavigationTheme("light"),
  dark: createNavigationTheme("dark"),
};
