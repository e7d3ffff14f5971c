import { findArticle } from "../articles/article-list";

type HelpLink = { readonly kind: "article"; readonly slug: string } | { readonly kind: "help" };

/** Returns null for a URL of another scheme, such as a file that was opened in Lamina. */
export function parseHelpLink(url: string): HelpLink | null {
  const lowercaseUrl = url.toLowerCase();
  if (!lowercaseUrl.startsWith("lamina:")) return null;
  const slug = /^lamina:\/\/help\/([^/?#]+)/.exec(lowercaseUrl)?.[1];
  return slug && findArticle(slug) ? { kind: "article", slug } : { kind: "help" };
}
