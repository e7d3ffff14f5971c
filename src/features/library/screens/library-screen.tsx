import { useRef, useState, type ReactElement } from "react";
import { ErrorState } from "@/components/error-state";
import { LoadingState } from "@/components/loading-state";
import { Page } from "@/components/page";
import { TabHeader } from "@/components/page-header";
import { useServices } from "@/components/services-context";
import { useAppNavigation } from "@/components/use-app-navigation";
import { useOpenSource } from "@/components/use-open-source";
import { useStableCallback } from "@/components/use-stable-callback";
import { hasIntactVolume } from "@/core/study/library/study-repository";
import type { Study } from "@/core/study/records/study";
import { EmptyLibrary } from "../components/empty-library";
import { StudyActionOverlay } from "../components/study-action-overlay";
import { StudyList } from "../components/study-list";
import type { StudyAction } from "../domain/study-action";
import { useLibrary } from "../hooks/use-library";

export function LibraryScreen(): ReactElement {
  const { files } = useServices();
  const navigation = useAppNavigation();
  const { listing, storedByteCount, reloadLibrary } = useLibrary();
  const [action, setAction] = useState<StudyAction | null>(null);
  const reselectedStudyIdRef = useRef<string>(undefined);
  const newSource = useOpenSource((sources) => navigation.navigate("Import", { sources }));
  const reselectedSource = useOpenSource((sources) =>
    navigation.navigate("Import", { sources, reselectedStudyId: reselectedStudyIdRef.current }),
  );

  const openStudy = useStableCallback((study: Study, stateId?: string) => {
    const handleCheck = (isCopyIntact: boolean): void => {
      setAction(isCopyIntact ? null : { kind: "damaged-copy", study });
      if (isCopyIntact) navigation.navigate("Study", { studyId: study.id, stateId });
    };
    hasIntactVolume(files, study).then(handleCheck, () => handleCheck(false));
  });

  function reselectSource(study: Study): void {
    reselectedStudyIdRef.current = study.id;
    setAction(null);
    if (study.isSynthetic) reselectedSource.openSampleStudy();
    else reselectedSource.openSourceSheet();
  }

  function handleChanged(): void {
    setAction(null);
    reloadLibrary();
  }

  const isLoaded = typeof listing !== "string";
  if (!isLoaded || listing.studies.length + listing.unreadableStudies.length === 0) {
    return (
      <Page isWide>
        <TabHeader title="Library" />
        {listing === "loading" && <LoadingState message="Loading studies" />}
        {listing === "failed" && (
          <ErrorState
            title="The Library couldn’t be read"
            message="Nothing was deleted. Try again, or restart Lamina."
            actions={[{ label: "Try again", onPress: reloadLibrary }]}
          />
        )}
        {isLoaded && (
          <EmptyLibrary
            onOpenSource={newSource.openSourceSheet}
            onOpenSample={newSource.openSampleStudy}
          />
        )}
        {newSource.sourceSheet}
      </Page>
    );
  }
  return (
    <Page isScrollable={false}>
      <StudyList
        listing={listing}
        storedByteCount={storedByteCount}
        onOpenSource={newSource.openSourceSheet}
        onOpen={openStudy}
        onAction={setAction}
      />
      {action && (
        <StudyActionOverlay
          action={action}
          onOpen={openStudy}
          onAction={setAction}
          onReselectSource={reselectSource}
          onChanged={handleChanged}
          onClose={() => setAction(null)}
        />
      )}
      {newSource.sourceSheet}
      {reselectedSource.sourceSheet}
    </Page>
  );
}
