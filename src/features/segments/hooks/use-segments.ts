import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { listAnatomySegments } from "@/core/scene/segments-content";
import type { Segment } from "@/core/study/records/segment";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { getSegmentsStore } from "../store/segments-store";

interface SegmentSelection {
  /** The topmost layer first. */
  readonly segments: readonly Segment[];
  /** Undefined only when there are no segments. */
  readonly selectedSegment: Segment | undefined;
  readonly missingNames: readonly string[];
}

/** Returns the segments as last committed, so that a stroke in progress renders no component. */
export function useSegments(): SegmentSelection {
  const segments = useStudyStore(
    useShallow(({ previewBase, document }) =>
      listAnatomySegments(previewBase ?? document).reverse(),
    ),
  );
  const { selectedSegmentId, missingNames } = useStore(getSegmentsStore(useSession()));
  const selectedSegment = segments.find(({ id }) => id === selectedSegmentId) ?? segments.at(0);
  return { segments, selectedSegment, missingNames };
}
