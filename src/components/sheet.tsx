import X from "lucide-react-native/icons/x";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { useColors } from "@/theme/color-scheme";
import { RADII, SPACING } from "@/theme/tokens";
import { AppText } from "./app-text";
import { IconButton } from "./icon-button";
import { ModalLayer } from "./modal-layer";

const ENTRY_OFFSET_PT = 64;
const DISMISS_DISTANCE_PT = 80;
const DRAG_THRESHOLD_PT = 8;
const SETTLE_DURATION_MS = 180;

interface SheetProps {
  readonly title: string;
  readonly onClose: () => void;
  /** Stays in view under the scrolling content. */
  readonly footer?: ReactNode;
  /** Pass false when `children` is a list that scrolls by itself. */
  readonly isScrollable?: boolean;
  readonly children: ReactNode;
}

/** A modal bottom sheet. It is open for as long as it is rendered. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <ModalLayer
      onClose={props.onClose}
      onScrimPress={() => props.onClose()}
      contentStyle={styles.layer}
    >
      <SheetPanel {...props} />
    </ModalLayer>
  );
}

function SheetPanel({
  title,
  onClose,
  footer,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const offsetPt = useSharedValue(ENTRY_OFFSET_PT);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetPt.get() }] }));

  useEffect(() => offsetPt.set(withTiming(0, { duration: SETTLE_DURATION_MS })), [offsetPt]);

  const dragGesture = usePanGesture({
    activeOffsetY: DRAG_THRESHOLD_PT,
    onUpdate: ({ translationY }) => {
      "worklet";
      offsetPt.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY }) => {
      "worklet";
      offsetPt.set(withTiming(0, { duration: SETTLE_DURATION_MS }));
      if (translationY > DISMISS_DISTANCE_PT) scheduleOnRN(onClose);
    },
  });

  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      style={[
        styles.panel,
        {
          backgroundColor: colors.background,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
        offsetStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={[styles.handle, { backgroundColor: colors.border }]} />
          <View style={styles.header}>
            <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton icon={X} label="Close" color="textSecondary" onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, styles.content]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.content, styles.footer, { borderColor: colors.border }]}>
          {footer}
        </View>
      ) : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: "flex-end", alignItems: "center" },
  panel: {
    width: "100%",
    maxWidth: 560,
    flexShrink: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  title: { flex: 1 },
  body: { flexGrow: 0, flexShrink: 1 },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1 },
});
