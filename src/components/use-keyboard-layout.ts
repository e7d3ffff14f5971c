import { useEffect, useRef, useState, type ComponentRef, type RefObject } from "react";
import { Keyboard, TextInput, useWindowDimensions, type ScrollView } from "react-native";
import { SPACING } from "@/theme/tokens";

/** Of the window above the keyboard. In less, a header and a footer would leave a field no room. */
const MIN_HEIGHT_WITH_FOOTER_PT = 320;

type ScrollViewElement = ComponentRef<typeof ScrollView>;

interface KeyboardLayout {
  /** For the scroll view that holds the text fields. */
  readonly scrollViewRef: RefObject<ScrollViewElement | null>;
  readonly hasRoomForFooter: boolean;
}

/** iOS leaves a focused field where it is when its scroll view shrinks above the keyboard. */
function revealFocusedField(scrollView: ScrollViewElement | null): void {
  const field = TextInput.State.currentlyFocusedInput();
  if (!field || !scrollView?.contains(field)) return;
  const fieldRect = field.getBoundingClientRect();
  const viewRect = scrollView.getBoundingClientRect();
  const distancePt = Math.min(
    fieldRect.bottom + SPACING.sm - viewRect.bottom,
    fieldRect.top - viewRect.top,
  );
  if (distancePt > 0) scrollView.scrollTo({ y: scrollView.scrollTop + distancePt });
}

/** Keeps the focused field of a form in view. Use it inside a `KeyboardAvoidingView`. */
export function useKeyboardLayout(): KeyboardLayout {
  const scrollViewRef = useRef<ScrollViewElement>(null);
  const { height: windowHeightPt } = useWindowDimensions();
  const [keyboardHeightPt, setKeyboardHeightPt] = useState(0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener("keyboardDidShow", ({ endCoordinates }) =>
        setKeyboardHeightPt(endCoordinates.height),
      ),
      Keyboard.addListener("keyboardDidHide", () => setKeyboardHeightPt(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  useEffect(() => {
    if (keyboardHeightPt > 0) revealFocusedField(scrollViewRef.current);
  }, [keyboardHeightPt]);

  return {
    scrollViewRef,
    hasRoomForFooter:
      keyboardHeightPt === 0 || windowHeightPt - keyboardHeightPt >= MIN_HEIGHT_WITH_FOOTER_PT,
  };
}
