import { describeEnhancement } from "@/core/enhancement/series/enhanced-attributes";
import { formatDate } from "@/core/format/dates";
import { formatDimensions, formatVoxelSize } from "@/core/format/grid-size";
import type { Scene } from "@/core/scene/scene";
import type { Study } from "@/core/study/records/study";
import type { LayoutContext } from "../export-scene";
import { BLOCK_GAP_PT, layOutParagraph, type Block } from "./blocks";
import { TEXT_STYLES } from "./report-style";
import { layOutTable } from "./table";

const DETAIL_COLUMNS = [
  { title: "Scan date", widthFraction: 0.17 },
  { title: "Field of view", widthFraction: 0.25 },
  { title: "Voxels", widthFraction: 0.22 },
  { title: "Voxel size", widthFraction: 0.2 },
  { title: "Report date", widthFraction: 0.16 },
].map((column) => ({ ...column, style: TEXT_STYLES.value }));

function listScanDetails({ acquisitionDate, dims, spacingMm }: Study): string[] {
  const [widthMm, heightMm, depthMm] = dims.map((count, axis) =>
    Math.round(count * spacingMm[axis]),
  );
  return [
    acquisitionDate ? formatDate(acquisitionDate) : "Not recorded",
    `${formatDimensions([widthMm, heightMm, depthMm])} mm`,
    formatDimensions(dims),
    formatVoxelSize(spacingMm),
    formatDate(new Date().toISOString()),
  ];
}

/** Names each way in which the report's images are not those of an original scan. */
function* listNotices({ study, view, isShowingOriginal }: Scene): Generator<string> {
  if (study.isSynthetic) yield "This is a synthetic study, not a scan of a patient.";
  if (study.isDerived) yield "This is a derived series, not the scanner’s original volume.";
  if (study.downsampleFactor > 1) yield "This study was opened at reduced resolution.";
  const enhancements = isShowingOriginal ? [] : describeEnhancement(view.enhancement);
  if (enhancements.length > 0) yield `Images marked “Enhanced” use ${enhancements.join(" and ")}.`;
}

export function* layOutTitle(context: LayoutContext): Generator<Block> {
  const { scene } = context;
  yield* layOutParagraph(context, scene.study.label, TEXT_STYLES.title);
  yield* layOutTable(context, DETAIL_COLUMNS, [listScanDetails(scene.study)]);
  for (const notice of listNotices(scene)) {
    yield* layOutParagraph(context, notice, TEXT_STYLES.warning, { gapBeforePt: BLOCK_GAP_PT });
  }
}
