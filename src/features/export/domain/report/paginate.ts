import { createTimeSlicer } from "@/core/tasks/time-slicer";
import { moveDown, type PageElement } from "../page";
import type { Block } from "./blocks";

/** Yields each run of blocks that must share a page. */
function* groupBlocks(blocks: Iterable<Block>): Generator<Block[]> {
  let group: Block[] = [];
  for (const block of blocks) {
    group.push(block);
    if (block.keepsWithNext) continue;
    yield group;
    group = [];
  }
  if (group.length > 0) yield group;
}

function getTotalHeightPt(blocks: readonly Block[]): number {
  return blocks.reduce((sumPt, { heightPt, gapBeforePt = 0 }) => sumPt + gapBeforePt + heightPt, 0);
}

/** Stacks `blocks` between `topPt` and `bottomPt`, and returns the elements of each page. */
export async function paginateBlocks(
  blocks: Iterable<Block>,
  { topPt, bottomPt }: { readonly topPt: number; readonly bottomPt: number },
  signal?: AbortSignal,
): Promise<PageElement[][]> {
  const yieldIfDue = createTimeSlicer(signal);
  const pages: PageElement[][] = [[]];
  let cursorPt = topPt;
  const placeBlock = ({ elements, heightPt, gapBeforePt = 0 }: Block): void => {
    if (cursorPt > topPt) cursorPt += gapBeforePt;
    pages[pages.length - 1].push(...moveDown(elements, cursorPt));
    cursorPt += heightPt;
  };
  for (const group of groupBlocks(blocks)) {
    if (cursorPt > topPt && cursorPt + getTotalHeightPt(group) > bottomPt) {
      pages.push([]);
      cursorPt = topPt;
      if (group[0].continuationHeader) placeBlock(group[0].continuationHeader);
    }
    group.forEach(placeBlock);
    await yieldIfDue();
  }
  return pages;
}
