import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef, useState } from "react";
import { useServices } from "@/components/services-context";
import { measureDirectory } from "@/core/study/library/storage-usage";
import { listStudies, type StudyListing } from "@/core/study/library/study-repository";
import { STUDIES_DIRECTORY_NAME } from "@/core/study/study-paths";

interface Library {
  readonly listing: StudyListing | "loading" | "failed";
  /** Measured after `listing`, so that it never delays the list. */
  readonly storedByteCount: number | null;
  readonly reloadLibrary: () => void;
}

/** Lists the studies each time the screen gains focus. */
export function useLibrary(): Library {
  const { files } = useServices();
  const [listing, setListing] = useState<Library["listing"]>("loading");
  const [storedByteCount, setStoredByteCount] = useState<number | null>(null);
  const latestRequestIdRef = useRef(0);

  const reloadLibrary = useCallback(() => {
    const requestId = ++latestRequestIdRef.current;
    const applyListing = (result: Library["listing"]): void => {
      if (requestId === latestRequestIdRef.current) setListing(result);
    };
    listStudies(files).then(applyListing, () => applyListing("failed"));
  }, [files]);
  useFocusEffect(reloadLibrary);

  useFocusEffect(
    useCallback(() => {
      if (typeof listing === "string") return undefined;
      const controller = new AbortController();
      const directory = `${files.dataDirectory}/${STUDIES_DIRECTORY_NAME}`;
      // A failed or canceled measurement leaves the previous figure.
      measureDirectory(files, directory, controller.signal).then(
        setStoredByteCount,
        () => undefined,
      );
      // Measuring a large Library must not slow down the study that opens.
      return () => controller.abort();
    }, [files, listing]),
  );
  return { listing, storedByteCount, reloadLibrary };
}
