import { useImperativeHandle, useRef, type ComponentRef, type ReactElement, type Ref } from "react";
import { ScrollView, useWindowDimensions, type NativeScrollEvent } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { clampValue } from "@/core/geometry/scalar";
import { TUTORIAL_PAGES } from "../domain/tutorial-pages";
import { TutorialSlide } from "./tutorial-slide";

const SCROLL_EVENT_INTERVAL_MS = 32;

export interface TutorialPagerHandle {
  scrollToPage(pageIndex: number): void;
}

interface TutorialPagerProps {
  readonly ref: Ref<TutorialPagerHandle>;
  readonly pageIndex: number;
  readonly onPageChange: (pageIndex: number) => void;
}

export function TutorialPager({ ref, pageIndex, onPageChange }: TutorialPagerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const pageWidthPt = useWindowDimensions().width - insets.left - insets.right;
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function scrollToPage(index: number, animated = !isMotionReduced): void {
    scrollViewRef.current?.scrollTo({ x: index * pageWidthPt, animated });
  }
  useImperativeHandle(ref, () => ({ scrollToPage }));

  function handleScroll({ contentOffset }: NativeScrollEvent): void {
    const nearestIndex = Math.round(contentOffset.x / pageWidthPt);
    onPageChange(clampValue(nearestIndex, 0, TUTORIAL_PAGES.length - 1));
  }

  return (
    <ScrollView
      // After a rotation the old offset lies on another page, so a new view scrolls to `pageIndex`.
      key={pageWidthPt}
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      tabIndex={0}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onContentSizeChange={() => scrollToPage(pageIndex, false)}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
    >
      {TUTORIAL_PAGES.map((page, index) => (
        <TutorialSlide
          key={page.title}
          page={page}
          widthPt={pageWidthPt}
          isCurrent={index === pageIndex}
        />
      ))}
    </ScrollView>
  );
}
