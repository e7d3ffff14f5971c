import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { useServices } from "@/components/services-context";
import { listStates, type StateListing } from "@/core/study/states/state-repository";

export interface StateListingResult {
  readonly listing: StateListing | "loading" | "failed";
  readonly reloadListing: () => void;
}

/** Reloads whenever the screen gains focus. */
export function useStateListing(studyId: string): StateListingResult {
  const { files } = useServices();
  const [listing, setListing] = useState<StateListingResult["listing"]>("loading");
  const reloadListing = useCallback(() => {
    listStates(files, studyId).then(setListing, () => setListing("failed"));
  }, [files, studyId]);
  useFocusEffect(reloadListing);
  return { listing, reloadListing };
}
