import type { ReactElement } from "react";
import { Page } from "@/components/page";
import { StackHeader } from "@/components/page-header";
import type { RootScreenProps } from "@/components/use-app-navigation";
import { ArticleBrowser } from "../components/article-browser";

/** The articles on top of a study, which stays open underneath. */
export function GuideScreen({ navigation }: RootScreenProps<"Guide">): ReactElement {
  return (
    <Page
      isWide
      header={<StackHeader title="Help" leaveAction="close" onLeave={navigation.goBack} />}
    >
      <ArticleBrowser />
    </Page>
  );
}
