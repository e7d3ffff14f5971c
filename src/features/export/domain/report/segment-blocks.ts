import { listAnatomySegments } from "@/core/scene/segments-content";
import type { Segment } from "@/core/study/records/segment";
import type { LayoutContext } from "../export-scene";
import { layOutHeading, type Block } from "./blocks";
import { layOutTable, type TableColumn } from "./table";

const COLUMNS: readonly TableColumn[] = [
  { title: "", widthFraction: 0.035 },
  { title: "Segment", widthFraction: 0.385 },
  { title: "Status", widthFraction: 0.58 },
];

/** Spelled out, because the reader of a report has not seen the app. */
const STATUS_DESCRIPTIONS: Readonly<Record<Segment["status"], string>> = {
  proposed: "Proposed automatically, not accepted",
  edited: "Edited, not accepted",
  accepted: "Accepted",
};

function describeStatus({ status, openEnds = [], bridges = [] }: Segment): string {
  const caveats = [
    ...openEnds.map(({ side }) => `The ${side} canal may continue beyond its outline.`),
    ...bridges.map(({ side }) => `A stretch of the ${side} canal was not seen, and is bridged.`),
  ];
  return [STATUS_DESCRIPTIONS[status], ...new Set(caveats)].join("\n");
}

export function layOutSegmentTable(
  context: LayoutContext,
  segments: readonly Segment[],
): Generator<Block> {
  const rows = segments.map((segment) => [
    { swatchColor: segment.color },
    segment.name,
    describeStatus(segment),
  ]);
  return layOutTable(context, COLUMNS, rows);
}

export function* layOutSegments(context: LayoutContext): Generator<Block> {
  const segments = listAnatomySegments(context.scene.document);
  if (segments.length === 0) return;
  yield* layOutHeading(context, "Segments");
  yield* layOutSegmentTable(context, segments);
}
