import type { IllustrationName } from "@/components/illustrations/illustration";
import type { HelpIndexEntry } from "@/core/services";

export interface ArticleSection {
  readonly heading: string;
  readonly text?: string;
  readonly steps?: readonly string[];
}

export interface Article extends HelpIndexEntry {
  readonly illustration: IllustrationName;
  /** A limit that the reader must not miss. */
  readonly caution?: string;
  readonly sections: readonly ArticleSection[];
}

export interface ArticleGroup {
  readonly title: string;
  readonly articles: readonly Article[];
}
