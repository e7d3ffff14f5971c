/**
 * Publishes the public help articles to the system: Core Spotlight and App Intents in Swift,
 * launcher shortcuts in Kotlin. Choosing one opens `lamina://help/<slug>`.
 */
import { TurboModuleRegistry, type TurboModule } from "react-native";

type NativeHelpArticle = {
  slug: string;
  title: string;
  summary: string;
  keywords: ReadonlyArray<string>;
};

export interface Spec extends TurboModule {
  /** Replaces all published articles. Android has shortcuts for the first four only. */
  replaceArticles(articles: ReadonlyArray<NativeHelpArticle>): Promise<void>;
}

export const NativeHelpIndex = TurboModuleRegistry.getEnforcing<Spec>("HelpIndex");
