import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useServices } from "@/components/services-context";
import { listStates, type StateListing } from "@/core/study/states/state-repository";
import { getStudyDirectory } from "@/core/study/study-paths";

interface StateListingResult {
  readonly listing: StateListing | "loading" | "failed";
  readonly reloadListing: () => void;
}

/**
 * The last listing of each study directory. A Library card that scrolls back into view must mount
 * at its final height, or the list jumps.
 */
const cachedListings = new Map<string, StateListing>();

/** Reloads whenever the screen gains focus. */
export function useStateListing(studyId: string): StateListingResult {
  const { files } = useServices();
  const cacheKey = getStudyDirectory(files, studyId);
  const [listing, setListing] = useState<StateListingResult["listing"]>(
    cachedListings.get(cacheKey) ?? "loading",
  );
  const reloadListing = useCallback(() => {
    const applyListing = (loadedListing: StateListing): void => {
      cachedListings.set(cacheKey, loadedListing);
      setListing(loadedListing);
    };
    listStates(files, studyId).then(applyListing, () => setListing("failed"));
  }, [files, studyId, cacheKey]);
  useFocusEffect(reloadListing);
  return { listing, reloadListing };
}
