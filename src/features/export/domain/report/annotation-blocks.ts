import { describeTooth } from "@/core/endo/endo-text";
import { describeAnnotation } from "@/core/measurement/annotation-text";
import type { Scene } from "@/core/scene/scene";
import type { Annotation } from "@/core/study/records/annotation";
import type { LayoutContext } from "../export-scene";
import { splitIntoRows } from "../figure-rows";
import { createAnnotationFigure } from "./annotation-figure";
import { layOutFigureGrid, layOutHeading, type Block, type NumberedFigure } from "./blocks";
import { TEXT_STYLES } from "./report-style";
import { layOutTable, type TableColumn } from "./table";

const FIGURE_GRID = { columnCount: 3, aspectRatio: 1.1 };

const COLUMNS: readonly TableColumn[] = [
  {
    title: "No.",
    widthFraction: 0.06,
    style: { ...TEXT_STYLES.value, color: TEXT_STYLES.heading.color },
  },
  { title: "Name", widthFraction: 0.2 },
  { title: "Value", widthFraction: 0.16, style: TEXT_STYLES.value },
  { title: "Location", widthFraction: 0.32 },
  { title: "Details", widthFraction: 0.26 },
];

function* listTableRows(scene: Scene): Generator<string[]> {
  for (const [index, annotation] of scene.document.annotations.entries()) {
    const description = describeAnnotation(scene, annotation);
    const tooth = scene.document.teeth.find(({ id }) => id === annotation.toothId);
    const isNote = annotation.kind === "note";
    yield [
      `${index + 1}`,
      description.name,
      isNote ? "" : description.value,
      tooth ? describeTooth(tooth) : description.location,
      (isNote ? [description.value, ...description.details] : description.details).join("\n"),
    ];
  }
}

function createNumberedFigure(scene: Scene, annotation: Annotation, index: number): NumberedFigure {
  const { name, value } = describeAnnotation(scene, annotation);
  const caption = annotation.kind === "note" ? value : `${value} · ${name}`;
  return { number: index + 1, caption, figure: createAnnotationFigure(scene, annotation) };
}

/** A table of every measurement and note, and then a close-up of each under the same number. */
export function* layOutAnnotations(context: LayoutContext): Generator<Block> {
  const { scene } = context;
  const { annotations } = scene.document;
  if (annotations.length === 0) return;
  const hasNotes = annotations.some(({ kind }) => kind === "note");
  yield* layOutHeading(context, hasNotes ? "Measurements and notes" : "Measurements");
  yield* layOutTable(context, COLUMNS, listTableRows(scene));
  // A row at a time, so that pagination can yield between the rows of a long list.
  for (const row of splitIntoRows([...annotations.entries()], FIGURE_GRID.columnCount)) {
    const figures = row.map(([index, annotation]) =>
      createNumberedFigure(scene, annotation, index),
    );
    yield* layOutFigureGrid(context, figures, FIGURE_GRID);
  }
}
