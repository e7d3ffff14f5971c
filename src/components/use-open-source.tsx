import { useState, type ReactElement } from "react";
import type { Source } from "@/core/services";
import { locateSampleSources } from "@/core/study/library/sample-source";
import { useServices } from "./services-context";
import { SourceSheet } from "./source-sheet";
import { useShowToast } from "./toast";

interface SourceOpener {
  readonly openSourceSheet: () => void;
  readonly openSampleStudy: () => void;
  /** The caller renders this. */
  readonly sourceSheet: ReactElement | null;
}

/** The actions behind "Open" and "Try the sample study". */
export function useOpenSource(onOpen: (sources: readonly Source[]) => void): SourceOpener {
  const services = useServices();
  const showToast = useShowToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  async function openSources(pendingSources: Promise<Source[]>): Promise<void> {
    setIsSheetOpen(false);
    try {
      const sources = await pendingSources;
      if (sources.length > 0) onOpen(sources);
    } catch {
      showToast({ tone: "danger", message: "Those files couldn’t be reached. Try again." });
    }
  }

  return {
    openSourceSheet: () => setIsSheetOpen(true),
    openSampleStudy: () => void openSources(locateSampleSources(services)),
    sourceSheet: isSheetOpen ? (
      <SourceSheet
        onPickDirectory={() => void openSources(services.sources.pickDirectory())}
        onPickFiles={() => void openSources(services.sources.pickFiles())}
        onClose={() => setIsSheetOpen(false)}
      />
    ) : null,
  };
}
