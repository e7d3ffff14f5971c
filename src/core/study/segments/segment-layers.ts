import type { Mask, MaskBlock } from "@/core/mask/mask";
import type { MaskLayer } from "@/core/rendering/view-spec";
import type { Segment } from "@/core/study/records/segment";

interface BridgeSplit {
  readonly solidMask: Mask;
  readonly dashedMask: Mask;
}

/** Renderers detect changes by identity, so a mask is split once. */
const splitsByMask = new WeakMap<Mask, BridgeSplit>();

/** Synchronous, unlike the set operations: it runs during a stroke, and bridges span few blocks. */
function splitAtBridges({ grid, blocks }: Mask, bridgedMask: Mask): BridgeSplit {
  const solidBlocks = new Map(blocks);
  const dashedBlocks = new Map<number, MaskBlock>();
  bridgedMask.blocks.forEach((bridgedBlock, blockKey) => {
    const block = blocks.get(blockKey);
    if (!block) return;
    const solidBlock = block.map((word, wordIndex) => word & ~bridgedBlock[wordIndex]);
    const dashedBlock = block.map((word, wordIndex) => word & bridgedBlock[wordIndex]);
    if (solidBlock.some(Boolean)) solidBlocks.set(blockKey, solidBlock);
    else solidBlocks.delete(blockKey);
    if (dashedBlock.some(Boolean)) dashedBlocks.set(blockKey, dashedBlock);
  });
  return { solidMask: { grid, blocks: solidBlocks }, dashedMask: { grid, blocks: dashedBlocks } };
}

function createLayers({ id, mask, bridgedMask, color, opacity }: Segment): MaskLayer[] {
  if (!bridgedMask) return [{ id, mask, color, opacity }];
  const split = splitsByMask.get(mask) ?? splitAtBridges(mask, bridgedMask);
  splitsByMask.set(mask, split);
  return [
    { id, mask: split.solidMask, color, opacity },
    { id: `${id}-bridges`, mask: split.dashedMask, color, opacity, isDashed: true },
  ];
}

/** Returns the current masks of the visible segments, with bridged stretches dashed. */
export function createSegmentLayers(segments: readonly Segment[]): MaskLayer[] {
  return segments.filter(({ isVisible }) => isVisible).flatMap(createLayers);
}
