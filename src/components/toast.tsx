import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ColorSchemeContext } from "@/theme/color-scheme";
import { COLORS, SIZES, SPACING, TONES, type Tone } from "@/theme/tokens";
import { AppText } from "./app-text";
import { Button } from "./button";
import { Card } from "./card";
import { Icon } from "./icon";
import { TONE_ICONS } from "./tone-icons";

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
/** Keeps the toast under the header, clear of every control. */
const TOP_OFFSET_PT = 60;

interface Toast {
  readonly message: string;
  readonly tone?: Tone;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

const ToastContext = createContext<((toast: Toast) => void) | null>(null);

export function useShowToast(): (toast: Toast) => void {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error("useShowToast was called outside ToastProvider");
  return showToast;
}

export function ToastProvider({ children }: { readonly children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs =
      toast.tone === "success" && !toast.action ? SHORT_DURATION_MS : LONG_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <ToastCard toast={toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

interface ToastCardProps {
  readonly toast: Toast;
  readonly onDismiss: () => void;
}

function ToastCard({ toast, onDismiss }: ToastCardProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { message, tone = "accent", action } = toast;
  const toneStyle = {
    backgroundColor: COLORS.dark[TONES[tone].background],
    borderColor: COLORS.dark[TONES[tone].foreground],
  };
  return (
    <ColorSchemeContext value="dark">
      <View
        style={[
          styles.layer,
          action ? styles.interactive : styles.inert,
          { top: insets.top + TOP_OFFSET_PT },
        ]}
      >
        <Card role="status" style={[styles.card, toneStyle]}>
          <Icon icon={TONE_ICONS[tone]} color={TONES[tone].foreground} />
          <AppText style={styles.message}>{message}</AppText>
          {action && (
            <Button
              label={action.label}
              variant="plain"
              size="medium"
              onPress={() => {
                onDismiss();
                action.onPress();
              }}
            />
          )}
        </Card>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: "row",
    justifyContent: "center",
  },
  interactive: { pointerEvents: "box-none" },
  inert: { pointerEvents: "none" },
  card: {
    maxWidth: 480,
    minHeight: SIZES.touchTarget,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: 0,
  },
  message: { flexShrink: 1, paddingVertical: 10 },
});
