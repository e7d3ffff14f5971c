import { useIsFocused } from "@react-navigation/native";
import { useContext, type ReactElement, type ReactNode } from "react";
import { StatusBar } from "react-native";
import { OverlayHost } from "@/components/overlay-host";
import { ColorSchemeContext } from "@/theme/color-scheme";

interface RouteLayoutProps {
  /** The study screens are dark whatever the system's color scheme. */
  readonly isAlwaysDark: boolean;
  readonly children: ReactNode;
}

/** Gives a route of the root stack its color scheme, status bar and overlay host. */
export function RouteLayout({ isAlwaysDark, children }: RouteLayoutProps): ReactElement {
  const systemScheme = useContext(ColorSchemeContext);
  const isFocused = useIsFocused();
  const colorScheme = isAlwaysDark ? "dark" : systemScheme;
  return (
    <ColorSchemeContext value={colorScheme}>
      {isFocused && (
        <StatusBar barStyle={colorScheme === "dark" ? "light-content" : "dark-content"} />
      )}
      <OverlayHost>{children}</OverlayHost>
    </ColorSchemeContext>
  );
}
