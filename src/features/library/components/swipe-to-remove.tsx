import Trash from "lucide-react-native/icons/trash";
import { useRef, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { useColors } from "@/theme/color-scheme";
import { RADII, SPACING } from "@/theme/tokens";

interface SwipeToRemoveProps {
  /** Asks for confirmation; the row slides back meanwhile. */
  readonly onRemove: () => void;
  readonly children: ReactNode;
}

/** A swipe to the left. Screen readers reach the same action through the study's menu. */
export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactElement {
  const colors = useColors();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const renderAction = (): ReactElement => (
    <View aria-hidden style={[styles.action, { backgroundColor: colors.dangerSurface }]}>
      <Icon icon={Trash} color="danger" />
      <AppText variant="label" color="danger" isCompact>
        Remove
      </AppText>
    </View>
  );
  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderAction}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onRemove();
      }}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: 104,
    marginLeft: SPACING.sm,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    borderRadius: RADII.card,
  },
});
