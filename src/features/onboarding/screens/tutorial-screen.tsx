import FolderOpen from "lucide-react-native/icons/folder-open";
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/button";
import { Page } from "@/components/page";
import { useSettingsStore } from "@/components/settings-context";
import type { RootScreenProps } from "@/components/use-app-navigation";
import { useOpenSource } from "@/components/use-open-source";
import { clampValue } from "@/core/geometry/scalar";
import { SPACING } from "@/theme/tokens";
import { PageDots } from "../components/page-dots";
import { TutorialSlide } from "../components/tutorial-slide";
import { TUTORIAL_PAGES } from "../domain/tutorial-pages";

const LAST_PAGE_INDEX = TUTORIAL_PAGES.length - 1;
const SCROLL_EVENT_INTERVAL_MS = 32;

export function TutorialScreen({ navigation }: RootScreenProps<"Tutorial">): ReactElement {
  const settingsStore = useSettingsStore();
  const insets = useSafeAreaInsets();
  const pageWidthPt = useWindowDimensions().width - insets.left - insets.right;
  const pagerRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const { openSourceSheet, openSampleStudy, sourceSheet } = useOpenSource((sources) =>
    navigation.replace("Import", { sources }),
  );

  useEffect(
    () =>
      navigation.addListener("beforeRemove", () =>
        settingsStore.setState({ hasSeenTutorial: true }),
      ),
    [navigation, settingsStore],
  );

  const footer =
    pageIndex === LAST_PAGE_INDEX ? (
      <>
        <Button label="Open" icon={FolderOpen} onPress={openSourceSheet} />
        <Button label="Try the sample study" variant="secondary" onPress={openSampleStudy} />
      </>
    ) : (
      <Button
        label="Next"
        onPress={() => pagerRef.current?.scrollTo({ x: (pageIndex + 1) * pageWidthPt })}
      />
    );

  return (
    <Page isScrollable={false} footer={footer}>
      <Button
        label={pageIndex === LAST_PAGE_INDEX ? "Done" : "Skip"}
        variant="plain"
        size="medium"
        onPress={() => navigation.goBack()}
        style={styles.skip}
      />
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        onScroll={({ nativeEvent }) =>
          setPageIndex(
            clampValue(Math.round(nativeEvent.contentOffset.x / pageWidthPt), 0, LAST_PAGE_INDEX),
          )
        }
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
      <PageDots pageIndex={pageIndex} pageCount={TUTORIAL_PAGES.length} />
      {sourceSheet}
    </Page>
  );
}

const styles = StyleSheet.create({
  skip: { alignSelf: "flex-end", margin: SPACING.xs },
});
