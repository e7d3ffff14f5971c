import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { EmptyState } from "@/components/empty-state";
import { Illustration } from "@/components/illustrations/illustration";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { SearchField } from "@/components/search-field";
import { useAppNavigation } from "@/components/use-app-navigation";
import { formatCount } from "@/core/format/quantities";
import { SPACING } from "@/theme/tokens";
import { ARTICLE_GROUPS, ARTICLES } from "../articles/article-list";
import type { ArticleGroup } from "../domain/article";
import { searchArticles } from "../domain/search-articles";

function ArticleRows({ title, articles }: ArticleGroup): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListGroup title={title}>
      {articles.map((article) => (
        <ListRow
          key={article.slug}
          leading={<Illustration name={article.illustration} style={styles.thumbnail} />}
          title={article.title}
          subtitle={article.summary}
          hasChevron
          onPress={() => navigation.navigate("Article", { slug: article.slug })}
        />
      ))}
    </ListGroup>
  );
}

function SearchResults({ query }: { readonly query: string }): ReactElement {
  const articles = searchArticles(ARTICLES, query);
  if (articles.length === 0)
    return (
      <EmptyState
        icon={SearchX}
        title="No articles found"
        message="Try a shorter word, such as “nerve”, “STL” or “ZIP”."
      />
    );
  return <ArticleRows title={formatCount(articles.length, "article")} articles={articles} />;
}

/** A search field over the article groups. `children` follows the groups while nothing is searched. */
export function ArticleBrowser({ children }: { readonly children?: ReactNode }): ReactElement {
  const [query, setQuery] = useState("");
  return (
    <>
      <SearchField label="Search help" query={query} onChange={setQuery} />
      {query.trim() === "" ? (
        <>
          {ARTICLE_GROUPS.map((group) => (
            <ArticleRows key={group.title} {...group} />
          ))}
          {children}
        </>
      ) : (
        <SearchResults query={query} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 72, borderRadius: SPACING.sm },
});
