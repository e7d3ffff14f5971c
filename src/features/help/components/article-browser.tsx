import SearchX from "lucide-react-native/icons/search-x";
import { useState, type ReactElement, type ReactNode } from "react";
import { EmptyState } from "@/components/empty-state";
import { SearchField } from "@/components/search-field";
import { formatCount } from "@/core/format/quantities";
import { ARTICLE_GROUPS, ARTICLES } from "../articles/article-list";
import { searchArticles } from "../domain/search-articles";
import { ArticleGroupView } from "./article-group-view";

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
  return <ArticleGroupView title={formatCount(articles.length, "article")} articles={articles} />;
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
            <ArticleGroupView key={group.title} {...group} />
          ))}
          {children}
        </>
      ) : (
        <SearchResults query={query} />
      )}
    </>
  );
}
