import X from "lucide-react-native/icons/x";
import { useEffect, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector, usePanGesture } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { scheduleOnRN } from "react-native-worklets";
import { useColors } from "@/theme/color-scheme";
import { RADII, SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";
import { AppText } from "./app-text";
import { IconButton } from "./icon-button";
import { ModalLayer } from "./modal-layer";
import { useKeyboardLayout } from "./use-keyboard-layout";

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

/** A modal bottom sheet, or a centered panel on a tablet. It is open for as long as it is rendered. */
export function Sheet(props: SheetProps): ReactElement {
  const { isTablet } = useWindowLayout();
  return (
    <ModalLayer
      title={props.title}
      placement={isTablet ? "center" : "bottom"}
      onClose={props.onClose}
      onScrimPress={props.onClose}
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
  const { isTablet } = useWindowLayout();
  const { scrollViewRef, hasRoomForFooter } = useKeyboardLayout();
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
        isTablet ? styles.centeredPanel : [styles.bottomPanel, { paddingBottom: insets.bottom }],
        { backgroundColor: colors.background, borderColor: colors.border },
        offsetStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          {!isTablet && <View style={[styles.handle, { backgroundColor: colors.border }]} />}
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
          ref={scrollViewRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.body, styles.content]}>{children}</View>
      )}
      {footer && hasRoomForFooter ? (
        <View style={[styles.content, styles.footer, { borderColor: colors.border }]}>
          {footer}
        </View>
      ) : null}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: { width: "100%", maxWidth: 560, flexShrink: 1, borderWidth: 1 },
  centeredPanel: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs, borderRadius: RADII.sheet },
  bottomPanel: {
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
  title: { flex: 1, paddingVertical: SPACING.xs },
  body: { flexGrow: 0, flexShrink: 1 },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  footer: { paddingTop: SPACING.md, borderTopWidth: 1 },
});
