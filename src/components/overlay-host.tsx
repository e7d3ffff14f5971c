import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from "react";
import { StyleSheet, View } from "react-native";
import { ColorSchemeContext } from "@/theme/color-scheme";

type Overlays = ReadonlyMap<string, ReactNode>;

const OverlayContext = createContext<Dispatch<SetStateAction<Overlays>> | null>(null);

/**
 * Draws the sheets and dialogs of its subtree above that subtree. It stands in for `Modal`, whose
 * iOS view controller cannot close while a picker, a share sheet or another `Modal` opens.
 * An overlay receives the contexts that are provided above its nearest host.
 */
export function OverlayHost({ children }: { readonly children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<Overlays>(new Map());
  return (
    <OverlayContext value={setOverlays}>
      <View style={styles.fill}>
        <View aria-hidden={overlays.size > 0} collapsable={false} style={styles.fill}>
          {children}
        </View>
        {[...overlays].map(([id, overlay], index) => {
          const isTopmost = index === overlays.size - 1;
          return (
            <View
              key={id}
              accessibilityViewIsModal={isTopmost}
              aria-hidden={!isTopmost}
              collapsable={false}
              style={StyleSheet.absoluteFill}
            >
              {overlay}
            </View>
          );
        })}
      </View>
    </OverlayContext>
  );
}

export function OverlayPortal({ children }: { readonly children: ReactNode }): null {
  const setOverlays = useContext(OverlayContext);
  if (!setOverlays) throw new Error("OverlayPortal was rendered outside OverlayHost");
  const colorScheme = useContext(ColorSchemeContext);
  const id = useId();

  useLayoutEffect(() => {
    const overlay = <ColorSchemeContext value={colorScheme}>{children}</ColorSchemeContext>;
    setOverlays((overlays) => new Map(overlays).set(id, overlay));
  }, [setOverlays, id, colorScheme, children]);

  useLayoutEffect(
    () => () =>
      setOverlays((overlays) => new Map([...overlays].filter(([overlayId]) => overlayId !== id))),
    [setOverlays, id],
  );
  return null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
