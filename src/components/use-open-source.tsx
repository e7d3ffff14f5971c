import FileArchive from "lucide-react-native/icons/file-archive";
import FolderOpen from "lucide-react-native/icons/folder-open";
import { useState, type ReactElement } from "react";
import type { Source } from "@/core/services";
import { ListGroup } from "./list-group";
import { ListRow } from "./list-row";
import { useServices } from "./services-context";
import { Sheet } from "./sheet";
import { useShowToast } from "./toast";

const SAMPLE_STUDY_ASSET_NAME = "sample/sample-study.zip";

interface SourceOpener {
  readonly openSourceSheet: () => void;
  readonly openSampleStudy: () => void;
  /** The caller renders this. */
  readonly sourceSheet: ReactElement | null;
}

/** "Open" and "Try the sample study". The system picks either files or a directory, so a sheet asks. */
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

  async function locateSampleStudy(): Promise<Source[]> {
    return [{ uri: await services.getAssetPath(SAMPLE_STUDY_ASSET_NAME), isDirectory: false }];
  }

  return {
    openSourceSheet: () => setIsSheetOpen(true),
    openSampleStudy: () => void openSources(locateSampleStudy()),
    sourceSheet: isSheetOpen ? (
      <Sheet title="Where is the scan?" onClose={() => setIsSheetOpen(false)}>
        <ListGroup footnote="Lamina makes its own copy. Your files are never changed or uploaded.">
          <ListRow
            icon={FolderOpen}
            title="Choose a folder"
            subtitle="A scan folder, or a whole disc or drive"
            hasChevron
            onPress={() => void openSources(services.sources.pickDirectory())}
          />
          <ListRow
            icon={FileArchive}
            title="Choose files"
            subtitle="A ZIP from the imaging center, or DICOM files"
            hasChevron
            onPress={() => void openSources(services.sources.pickFiles())}
          />
        </ListGroup>
      </Sheet>
    ) : null,
  };
}
