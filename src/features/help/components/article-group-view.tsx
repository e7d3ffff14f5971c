import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Illustration } from "@/components/illustrations/illustration";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { SectionHeading } from "@/components/section-heading";
import { useAppNavigation } from "@/components/use-app-navigation";
import { SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";
import type { Article, ArticleGroup } from "../domain/article";
import { ArticleTile } from "./article-tile";

/** A list of articles, or a grid of them on a tablet. */
export function ArticleGroupView({ title, articles }: ArticleGroup): ReactElement {
  const navigation = useAppNavigation();
  const { isTablet, isLandscape, isNarrow, hasTwoColumns } = useWindowLayout();
  const openArticle = ({ slug }: Article): void => navigation.navigate("Article", { slug });

  if (isTablet && hasTwoColumns) {
    return (
      <View>
        <SectionHeading title={title} />
        <View style={styles.grid}>
          {articles.map((article) => (
            <View
              key={article.slug}
              style={[styles.cell, { width: isLandscape ? "20%" : "33.3%" }]}
            >
              <ArticleTile article={article} onPress={() => openArticle(article)} />
            </View>
          ))}
        </View>
      </View>
    );
  }
  return (
    <ListGroup title={title}>
      {articles.map((article) => (
        <ListRow
          key={article.slug}
          leading={
            !isNarrow && <Illustration name={article.illustration} style={styles.thumbnail} />
          }
          title={article.title}
          subtitle={article.summary}
          hasChevron
          onPress={() => openArticle(article)}
        />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -SPACING.md / 2 },
  cell: { padding: SPACING.md / 2 },
  thumbnail: { width: 72, borderRadius: SPACING.sm },
});
