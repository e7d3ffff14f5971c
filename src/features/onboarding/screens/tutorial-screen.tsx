import FolderOpen from "lucide-react-native/icons/folder-open";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/button";
import { ButtonGroup } from "@/components/button-group";
import { Page } from "@/components/page";
import { useSettingsStore } from "@/components/settings-context";
import type { RootScreenProps } from "@/components/use-app-navigation";
import { useOpenSource } from "@/components/use-open-source";
import { SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";
import { PageDots } from "../components/page-dots";
import { TutorialPager, type TutorialPagerHandle } from "../components/tutorial-pager";
import { TUTORIAL_PAGES } from "../domain/tutorial-pages";

export function TutorialScreen({ navigation }: RootScreenProps<"Tutorial">): ReactElement {
  const settingsStore = useSettingsStore();
  const { isTablet } = useWindowLayout();
  const pagerRef = useRef<TutorialPagerHandle>(null);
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

  const isLastPage = pageIndex === TUTORIAL_PAGES.length - 1;
  const buttons = [
    isLastPage
      ? { label: "Open", icon: FolderOpen, onPress: openSourceSheet }
      : { label: "Next", onPress: () => pagerRef.current?.scrollToPage(pageIndex + 1) },
    { label: "Try the sample study", onPress: openSampleStudy },
  ];
  return (
    <Page isScrollable={false} footer={<ButtonGroup buttons={buttons} isRow={isTablet} />}>
      <View style={styles.topBar}>
        <PageDots pageIndex={pageIndex} pageCount={TUTORIAL_PAGES.length} />
        <Button
          label={isLastPage ? "Done" : "Skip"}
          variant="plain"
          size="medium"
          onPress={navigation.goBack}
        />
      </View>
      <TutorialPager ref={pagerRef} pageIndex={pageIndex} onPageChange={setPageIndex} />
      {sourceSheet}
    </Page>
  );
}

const styles = StyleSheet.create({
  topBar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    padding: SPACING.xs,
  },
});
