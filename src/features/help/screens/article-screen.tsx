import type { ReactElement } from "react";
import { Banner } from "@/components/banner";
import { Page } from "@/components/page";
import { StackHeader } from "@/components/page-header";
import type { RootScreenProps } from "@/components/use-app-navigation";
import { findArticle } from "../articles/article-list";
import { ArticleHeader } from "../components/article-header";
import { ArticleSectionView } from "../components/article-section-view";

export function ArticleScreen({ navigation, route }: RootScreenProps<"Article">): ReactElement {
  const article = findArticle(route.params.slug);
  if (!article) throw new Error(`No article has slug "${route.params.slug}"`);
  return (
    <Page key={article.slug} header={<StackHeader title="Help" onLeave={navigation.goBack} />}>
      <ArticleHeader article={article} />
      {article.caution !== undefined && <Banner tone="warning" message={article.caution} />}
      {article.sections.map((section) => (
        <ArticleSectionView key={section.heading} {...section} />
      ))}
    </Page>
  );
}
