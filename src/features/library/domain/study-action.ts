import type { Study } from "@/core/study/records/study";

/** The sheet or dialog that is open over the Library. */
export type StudyAction =
  | { readonly kind: "menu" | "rename" | "details" | "damaged-copy"; readonly study: Study }
  | { readonly kind: "remove"; readonly study: Pick<Study, "id" | "label" | "sources"> };
