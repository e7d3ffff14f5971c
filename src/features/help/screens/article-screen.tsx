import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { AppText } from "@/components/app-text";
import { Banner } from "@/components/banner";
import { Illustration } from "@/components/illustrations/illustration";
import { Page } from "@/components/page";
import { StackHeader } from "@/components/page-header";
import type { RootScreenProps } from "@/components/use-app-navigation";
import { findArticle } from "../articles/article-list";
import { ArticleSectionView } from "../components/article-section-view";

/** Of the window's height, so that the title stays in view on a phone in landscape. */
const MAX_ILLUSTRATION_WIDTH_FRACTION = 0.8;

export function ArticleScreen({ navigation, route }: RootScreenProps<"Article">): ReactElement {
  const maxWidth = useWindowDimensions().height * MAX_ILLUSTRATION_WIDTH_FRACTION;
  const article = findArticle(route.params.slug);
  if (!article) throw new Error(`No article has slug "${route.params.slug}"`);
  return (
    <Page key={article.slug} header={<StackHeader title="Help" onLeave={navigation.goBack} />}>
      <Illustration name={article.illustration} style={{ maxWidth }} />
      <AppText role="heading" variant="largeTitle">
        {article.title}
      </AppText>
      {article.caution !== undefined && (
        <Banner tone="warning" icon={TriangleAlert} message={article.caution} />
      )}
      {article.sections.map((section) => (
        <ArticleSectionView key={section.heading} {...section} />
      ))}
    </Page>
  );
}
