import { SERIES_OFFSETS } from "@/core/arch/section";
import { createPanoramaFigure, createSectionFigure, listSeriesSections } from "./arch-figures";
import { VIEW_NAMES, type ViewName } from "./export-options";
import type { ExportScene } from "./export-scene";
import type { Figure, FigureElement, Frame } from "./page";
import {
  createOrbitFigure,
  createSegmentsSliceFigure,
  createSliceFigure,
  listToothFigures,
} from "./view-figures";

export const FIGURE_GAP_PT = 3;

/** Width over height: of one tile, and of the whole row for the rest. */
export const ASPECT_RATIOS = { tile: 1.15, panorama: 2.35, sections: 3.4, tooth: 2.8 } as const;

/** Figures of equal width, side by side. */
export interface FigureRow {
  readonly figures: readonly Figure[];
  readonly aspectRatio: number;
}

export function splitIntoRows<Item>(items: readonly Item[], columnCount: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / columnCount) }, (_, rowIndex) =>
    items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

export function getColumnWidthPt(rowWidthPt: number, columnCount: number): number {
  return (rowWidthPt - (columnCount - 1) * FIGURE_GAP_PT) / columnCount;
}

/** Fills the first of `columnCount` columns of `frame`. */
export function layOutFigures(
  figures: readonly Figure[],
  frame: Frame,
  overlayScale: number,
  columnCount = figures.length,
): FigureElement[] {
  const widthPt = getColumnWidthPt(frame.widthPt, columnCount);
  return figures.map((buildContent, index) => {
    const leftPt = frame.leftPt + index * (widthPt + FIGURE_GAP_PT);
    return { kind: "figure", ...frame, leftPt, widthPt, buildContent, overlayScale };
  });
}

function listTiles(scene: ExportScene, viewName: ViewName): Figure[] {
  switch (viewName) {
    case "axial":
    case "coronal":
    case "sagittal":
      return [createSliceFigure(scene, viewName)];
    case "volume":
    case "surface":
      return [createOrbitFigure(scene, viewName)];
    case "segments":
      return [createSegmentsSliceFigure(scene), createOrbitFigure(scene, viewName)];
    default:
      return [];
  }
}

/** Arranges the nearly square views in a grid. Those of a shorter last row are wider. */
export function listTileRows(scene: ExportScene, views: readonly ViewName[]): FigureRow[] {
  const tiles = VIEW_NAMES.filter((name) => views.includes(name)).flatMap((name) =>
    listTiles(scene, name),
  );
  if (tiles.length === 0) return [];
  const columnCount = tiles.length === 4 ? 2 : Math.min(tiles.length, 3);
  return splitIntoRows(tiles, columnCount).map((figures) => ({
    figures,
    aspectRatio: columnCount * ASPECT_RATIOS.tile,
  }));
}

/** The panorama, the sections and the tooth each take a row, above the tiles. */
export function listSheetRows(scene: ExportScene, views: readonly ViewName[]): FigureRow[] {
  const rows: FigureRow[] = [];
  if (views.includes("panorama")) {
    rows.push({ figures: [createPanoramaFigure(scene)], aspectRatio: ASPECT_RATIOS.panorama });
  }
  if (views.includes("sections")) {
    const sections = listSeriesSections(scene, SERIES_OFFSETS.length, scene.view.arch.intervalMm);
    const figures = sections.map((section) => createSectionFigure(scene, section));
    rows.push({ figures, aspectRatio: ASPECT_RATIOS.sections });
  }
  if (views.includes("tooth")) {
    rows.push({
      figures: listToothFigures(scene),
      aspectRatio: ASPECT_RATIOS.tooth,
    });
  }
  return [...rows, ...listTileRows(scene, views)];
}
