import type { Article, ArticleGroup } from "../domain/article";
import { ARCH_ARTICLE, NERVE_ARTICLE } from "./arch-articles";
import {
  DICOM_EXPORT_ARTICLE,
  IMPORT_PROBLEMS_ARTICLE,
  OPEN_SCAN_ARTICLE,
} from "./opening-articles";
import { PRIVACY_ARTICLE } from "./privacy-article";
import {
  ENHANCE_ARTICLE,
  GESTURES_ARTICLE,
  GRAY_VALUES_ARTICLE,
  MEASURE_ARTICLE,
  SLICES_ARTICLE,
} from "./reading-articles";
import { ENDO_ARTICLE, SEGMENTS_ARTICLE, SURFACE_ARTICLE } from "./review-articles";
import { EXPORT_ARTICLE, STATES_ARTICLE } from "./saving-articles";

/** The first four articles are also the Android app shortcuts. */
export const ARTICLE_GROUPS: readonly ArticleGroup[] = [
  {
    title: "Basics",
    articles: [
      OPEN_SCAN_ARTICLE,
      SLICES_ARTICLE,
      GESTURES_ARTICLE,
      MEASURE_ARTICLE,
      STATES_ARTICLE,
    ],
  },
  {
    title: "Workflows",
    articles: [
      ARCH_ARTICLE,
      NERVE_ARTICLE,
      SEGMENTS_ARTICLE,
      ENDO_ARTICLE,
      SURFACE_ARTICLE,
      ENHANCE_ARTICLE,
      EXPORT_ARTICLE,
    ],
  },
  {
    title: "Problems and limits",
    articles: [IMPORT_PROBLEMS_ARTICLE, DICOM_EXPORT_ARTICLE, GRAY_VALUES_ARTICLE],
  },
];

export const ARTICLES: readonly Article[] = [
  ...ARTICLE_GROUPS.flatMap(({ articles }) => articles),
  PRIVACY_ARTICLE,
];

export function findArticle(slug: string): Article | undefined {
  return ARTICLES.find((article) => article.slug === slug);
}
