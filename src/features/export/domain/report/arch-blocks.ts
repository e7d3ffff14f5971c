import { countUnconfirmedPoints } from "@/core/arch/panorama-nerves";
import { formatSectionLocation, formatSectionTitle, JAW_NAMES } from "@/core/arch/section-text";
import { formatCount, formatLengthMm } from "@/core/format/quantities";
import type { Section } from "@/core/study/records/arch-view";
import type { NerveTrace } from "@/core/study/records/nerve-trace";
import {
  createFixedWidthSectionFigure,
  createPanoramaFigure,
  getExportedArch,
  listSeriesSections,
} from "../arch-figures";
import type { LayoutContext } from "../export-scene";
import { ASPECT_RATIOS, getColumnWidthPt } from "../figure-rows";
import { createRectangle } from "../page";
import { layOutLine } from "../text-layout";
import {
  BLOCK_GAP_PT,
  layOutFigureGrid,
  layOutFigureRow,
  layOutHeading,
  type Block,
} from "./blocks";
import {
  getContentWidthPt,
  MARGINS_PT,
  PT_PER_MM,
  REPORT_COLORS,
  RULE_WIDTH_PT,
  TEXT_STYLES,
} from "./report-style";
import { layOutTable, type TableColumn } from "./table";

const SECTION_GRID = { columnCount: 5, aspectRatio: 0.76 };
const CALIBRATION_LENGTH_MM = 50;
const CALIBRATION_STEP_MM = 10;
const CALIBRATION_TICK_HEIGHT_PT = 6;
const CALIBRATION_BOTTOM_PT = 9;

const NERVE_COLUMNS: readonly TableColumn[] = [
  { title: "Side", widthFraction: 0.17, style: TEXT_STYLES.value },
  { title: "Drawn diameter", widthFraction: 0.25 },
  { title: "Points", widthFraction: 0.58 },
];

function describeArch({ scene }: LayoutContext): string {
  const { jaw, isProposed } = getExportedArch(scene);
  return `${JAW_NAMES[jaw]} arch${isProposed ? " (proposed, not accepted)" : ""}`;
}

function layOutCalibrationBar({ measureText }: LayoutContext): Block {
  const leftPt = MARGINS_PT.side;
  const widthPt = CALIBRATION_LENGTH_MM * PT_PER_MM;
  const ticks = Array.from(
    { length: CALIBRATION_LENGTH_MM / CALIBRATION_STEP_MM + 1 },
    (_, index) => ({
      leftPt: leftPt + index * CALIBRATION_STEP_MM * PT_PER_MM - RULE_WIDTH_PT / 2,
      topPt: CALIBRATION_BOTTOM_PT - CALIBRATION_TICK_HEIGHT_PT,
      widthPt: RULE_WIDTH_PT,
      heightPt: CALIBRATION_TICK_HEIGHT_PT,
    }),
  );
  const bar = {
    leftPt,
    topPt: CALIBRATION_BOTTOM_PT - RULE_WIDTH_PT,
    widthPt,
    heightPt: RULE_WIDTH_PT,
  };
  const text = `Scale 1:1. Print at 100%, and check that this bar is ${CALIBRATION_LENGTH_MM} mm long.`;
  const line = layOutLine(measureText, text, TEXT_STYLES.caption, {
    leftPt: leftPt + widthPt + 2 * BLOCK_GAP_PT,
    topPt: 0,
  });
  const elements = [
    ...[bar, ...ticks].map((frame) => createRectangle(frame, REPORT_COLORS.text)),
    line,
  ];
  return { heightPt: line.heightPt, elements, gapBeforePt: BLOCK_GAP_PT, keepsWithNext: true };
}

/** Every page that has sections has the calibration bar too. */
function* layOutSections(context: LayoutContext, sections: readonly Section[]): Generator<Block> {
  const widthMm =
    getColumnWidthPt(getContentWidthPt(context), SECTION_GRID.columnCount) / PT_PER_MM;
  const figures = sections.map((section, index) => ({
    number: index + 1,
    caption: formatSectionTitle(section.location),
    figure: createFixedWidthSectionFigure(context.scene, section, widthMm),
  }));
  const [first, last] = [0, sections.length - 1].map((index) =>
    formatSectionLocation(sections[index].location),
  );
  const calibrationBar = layOutCalibrationBar(context);
  yield* layOutHeading(
    context,
    `Cross-sections · ${describeArch(context)}`,
    `One every ${context.options.sectionIntervalMm} mm. First: ${first}. Last: ${last}.`,
  );
  yield calibrationBar;
  for (const row of layOutFigureGrid(context, figures, SECTION_GRID))
    yield { ...row, continuationHeader: calibrationBar };
}

/** The panorama and the sections, where they are chosen. */
export function* layOutArch(context: LayoutContext): Generator<Block> {
  const { scene, options } = context;
  const sections = options.views.includes("sections")
    ? listSeriesSections(scene, options.sectionCount, options.sectionIntervalMm)
    : [];
  if (options.views.includes("panorama")) {
    const ticksNote = sections.length > 0 ? " The numbered ticks locate the cross-sections." : "";
    yield* layOutHeading(
      context,
      `Panorama · ${describeArch(context)}`,
      `Not to scale: do not measure on this image.${ticksNote}`,
    );
    yield layOutFigureRow(context, {
      figures: [createPanoramaFigure(scene, sections)],
      aspectRatio: ASPECT_RATIOS.panorama,
    });
  }
  if (sections.length > 0) yield* layOutSections(context, sections);
}

function describeNerveTrace(trace: NerveTrace): string[] {
  const unconfirmedCount = countUnconfirmedPoints([trace]);
  const depthStatus =
    unconfirmedCount === 0 ? "depth confirmed" : `${unconfirmedCount} with unconfirmed depth`;
  return [
    trace.side === "right" ? "Right" : "Left",
    formatLengthMm(trace.diameterMm, 1),
    `${formatCount(trace.points.length, "point")}, ${depthStatus}`,
  ];
}

export function* layOutNerveTraces(context: LayoutContext): Generator<Block> {
  const traces = context.scene.document.nerveTraces.filter(({ points }) => points.length > 0);
  if (traces.length === 0) return;
  yield* layOutHeading(context, "Mandibular canal traces");
  yield* layOutTable(context, NERVE_COLUMNS, traces.map(describeNerveTrace));
}
