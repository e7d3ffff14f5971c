import type { ReactElement } from "react";
import { Columns } from "@/components/columns";
import { Page } from "@/components/page";
import { TabHeader } from "@/components/page-header";
import { AppInfoGroup } from "../components/app-info-group";
import { ArticleBrowser } from "../components/article-browser";
import { LearningGroup } from "../components/learning-group";

export function HelpScreen(): ReactElement {
  return (
    <Page isWide>
      <TabHeader title="Help" />
      <ArticleBrowser>
        <Columns left={<LearningGroup />} right={<AppInfoGroup />} />
      </ArticleBrowser>
    </Page>
  );
}
