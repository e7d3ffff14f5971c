import {
  describeTooth,
  formatTraceLength,
  TRACE_LENGTH_CAVEAT,
  TRACE_LENGTH_LABEL,
} from "@/core/endo/endo-text";
import { listToothSegments, listToothTraces } from "@/core/endo/tooth-records";
import { getTraceColor } from "@/core/endo/trace-shapes";
import type { EndoTooth } from "@/core/study/records/endo";
import type { LayoutContext } from "../export-scene";
import { labelFigure } from "../figure-labels";
import { ASPECT_RATIOS } from "../figure-rows";
import { listToothViews } from "../view-figures";
import {
  BLOCK_GAP_PT,
  layOutFigureRow,
  layOutHeading,
  layOutParagraph,
  type Block,
} from "./blocks";
import { TEXT_STYLES } from "./report-style";
import { layOutSegmentTable } from "./segment-blocks";
import { layOutTable, type TableColumn } from "./table";

/** The caveat is in the header, which is on every page that has a length. */
const TRACE_COLUMNS: readonly TableColumn[] = [
  { title: "", widthFraction: 0.035 },
  { title: "Trace", widthFraction: 0.135 },
  {
    title: `${TRACE_LENGTH_LABEL} · ${TRACE_LENGTH_CAVEAT}`,
    widthFraction: 0.41,
    style: TEXT_STYLES.value,
  },
  { title: "Note", widthFraction: 0.42 },
];

export function* layOutTooth(context: LayoutContext, tooth: EndoTooth): Generator<Block> {
  const { scene, options } = context;
  const segments = listToothSegments(scene.document, tooth);
  const traceRows = listToothTraces(scene.document, tooth).map((trace, index) => [
    { swatchColor: getTraceColor(index) },
    trace.name,
    formatTraceLength(trace, scene.decimalCount),
    trace.note,
  ]);
  yield* layOutHeading(context, describeTooth(tooth), "Experimental tooth review.");
  if (options.views.includes("tooth")) {
    yield layOutFigureRow(context, {
      figures: listToothViews(scene, tooth).map((view) => labelFigure(scene, view)),
      aspectRatio: ASPECT_RATIOS.tooth,
    });
  }
  yield* layOutParagraph(context, tooth.note.trim() || "No notes.", TEXT_STYLES.body, {
    gapBeforePt: BLOCK_GAP_PT,
  });
  if (traceRows.length > 0) yield* layOutTable(context, TRACE_COLUMNS, traceRows);
  if (segments.length > 0) yield* layOutSegmentTable(context, segments);
}
