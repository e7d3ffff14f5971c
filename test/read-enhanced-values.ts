import { readEnhancedSlices } from "@/core/enhancement/series/enhanced-slices";
import type { Renderer } from "@/core/rendering/renderer";
import type { Enhancement } from "@/core/rendering/view-spec";

/** Returns the slices of a signed study with the given enhancements on and the other off. */
export async function readEnhancedValues(
  renderer: Renderer,
  strengths: Partial<Enhancement>,
): Promise<Int16Array[]> {
  const enhancement = { superResolutionStrength: 0, metalReductionStrength: 0, ...strengths };
  const slices: Int16Array[] = [];
  await readEnhancedSlices(renderer, enhancement, ({ buffer, byteLength }) => {
    slices.push(new Int16Array(buffer, 0, byteLength / Int16Array.BYTES_PER_ELEMENT));
  });
  return slices;
}
