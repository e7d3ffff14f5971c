import { createContext, useContext } from "react";
import { COLORS, type ColorScheme, type ThemeColors } from "./tokens";

/** Follows the system at the root; the study screens provide "dark". */
export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useColors(): ThemeColors {
  return COLORS[useContext(ColorSchemeContext)];
}
