import type { Services } from "@/core/services";
import type { ReviewDocument } from "@/core/study/review-document";
import { removeDraft, saveDraft } from "@/core/study/states/recovery-draft";
import type { StudySession } from "@/workspace/session/study-session";

const DRAFT_DELAY_MS = 400;

export interface DraftAutosave {
  /** Brings the draft up to date now. Never rejects. */
  flush(): Promise<void>;
  /** Flushes, then stops following the session. */
  stop(): Promise<void>;
}

/** Keeps a recovery draft for as long as the session has unsaved edits. */
export function startDraftAutosave(
  services: Services,
  { study, store }: Pick<StudySession, "study" | "store">,
  onError: () => void,
): DraftAutosave {
  let timer: ReturnType<typeof setTimeout> | undefined;
  /** What the draft holds: null when there is none, and undefined when that is unknown. */
  let draftDocument: ReviewDocument | null | undefined;

  /** Leaves out a drag or stroke in progress. */
  function getUnsavedDocument(): ReviewDocument | null {
    const { document, previewBase, savedDocument } = store.getState();
    const committedDocument = previewBase ?? document;
    return committedDocument === savedDocument ? null : committedDocument;
  }

  async function flush(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    const document = getUnsavedDocument();
    if (document === draftDocument) return;
    draftDocument = document;
    try {
      if (document) await saveDraft(services, study, { document, view: store.getState().view });
      else await removeDraft(services.files, study);
    } catch {
      draftDocument = undefined;
      onError();
    }
  }

  let observedDocument = getUnsavedDocument();
  const unsubscribe = store.subscribe(() => {
    if (getUnsavedDocument() === observedDocument) return;
    observedDocument = getUnsavedDocument();
    timer ??= setTimeout(flush, DRAFT_DELAY_MS);
  });

  return {
    flush,
    stop() {
      unsubscribe();
      return flush();
    },
  };
}
