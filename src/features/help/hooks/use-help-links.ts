import { useEffect, useEffectEvent } from "react";
import { Linking } from "react-native";
import { useServices } from "@/components/services-context";
import { useAppNavigation } from "@/components/use-app-navigation";
import { ARTICLES } from "../articles/article-list";
import { parseHelpLink } from "../domain/help-link";

/**
 * Publishes the articles to system search and follows `lamina://help/<slug>` links. Mount it once,
 * in the Tabs route. A link opens on top of the current screen, so it never closes a study.
 */
export function useHelpLinks(): void {
  const services = useServices();
  const navigation = useAppNavigation();

  const followLink = useEffectEvent((url: string | null) => {
    const link = url === null ? null : parseHelpLink(url);
    if (!link) return;
    if (link.kind === "article") navigation.navigate("Article", { slug: link.slug });
    else if (navigation.isFocused()) navigation.navigate("Tabs", { screen: "Help" });
    else navigation.navigate("Guide");
  });

  useEffect(() => {
    const subscription = Linking.addEventListener("url", ({ url }) => followLink(url));
    void Linking.getInitialURL().then((url) => followLink(url ?? null));
    const entries = ARTICLES.map(({ slug, title, summary, keywords }) => ({
      slug,
      title,
      summary,
      keywords,
    }));
    // Help works without system search, and indexing runs again at the next launch.
    services.indexHelpArticles(entries).catch(() => undefined);
    return () => subscription.remove();
  }, [services]);
}
