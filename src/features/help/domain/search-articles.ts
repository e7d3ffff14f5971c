import type { Article } from "./article";

function containsAllTerms(texts: readonly string[], terms: readonly string[]): boolean {
  const searchedText = texts.join(" ").toLowerCase();
  return terms.every((term) => searchedText.includes(term));
}

function listTexts({ title, keywords, summary, caution = "", sections }: Article): string[] {
  return [
    title,
    ...keywords,
    summary,
    caution,
    ...sections.flatMap(({ heading, text = "", steps = [] }) => [heading, text, ...steps]),
  ];
}

/** Returns the articles that contain every word of `query`; title and keyword matches come first. */
export function searchArticles(articles: readonly Article[], query: string): Article[] {
  const terms = query.toLowerCase().split(/\s+/);
  const matches = articles.filter((article) => containsAllTerms(listTexts(article), terms));
  const titleMatches = matches.filter(({ title, keywords }) =>
    containsAllTerms([title, ...keywords], terms),
  );
  return [...new Set([...titleMatches, ...matches])];
}
