import { d, std, tgpu } from "typegpu";
import { convertVoxelToPatient, getGridAxes, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { compilePipelines } from "@/core/gpu/compile-pipelines";
import { defineGridKernel, dispatchGrid } from "@/core/gpu/passes";
import { readBuffer } from "@/core/gpu/read-back";
import { cachePerRoot } from "@/core/gpu/root-cache";
import { processInBatches } from "@/core/gpu/submissions";
import { loadImageIntensity } from "@/core/rendering/image/intensity-image";
import { createPlaneMapper } from "@/core/rendering/image/plane-mapping";
import { createReslicer, type ResliceRequest } from "@/core/rendering/image/reslicer";
import type { Renderer } from "@/core/rendering/renderer";
import type { Enhancement } from "@/core/rendering/view-spec";
import { createStageOptions, type JobOptions } from "@/core/tasks/job-options";
import { getIntensityRange } from "@/core/volume/gpu-volume";
import { resizeGrid } from "@/core/volume/reduce-grid";
import { isPadding, loadIntensity, volumeLayout } from "@/core/volume/volume-sampling";
import { UPSCALE_FACTOR } from "../super-resolution/back-projection-kernels";

/** `pixelBytes` holds 16-bit little-endian stored values, signed if the study's are. */
type SliceConsumer = (
  pixelBytes: Uint8Array<ArrayBuffer>,
  sliceIndex: number,
) => Promise<void> | void;

export const BYTES_PER_ENHANCED_PIXEL = 2;
const METAL_PROGRESS_SHARE = 0.3;

const Packing = d.struct({
  size: d.vec2u,
  intensityRange: d.vec2f,
  upscaleFactor: d.u32,
  sliceIndex: d.u32,
});

const layout = tgpu.bindGroupLayout({
  packing: { uniform: Packing },
  words: { storage: d.arrayOf(d.atomic(d.u32)), access: "mutable" },
});

/** Padding that no enhancement changed gets its own value back. */
const packStoredValues = defineGridKernel(({ id }) => {
  "use gpu";
  const packing = layout.$.packing;
  const format = volumeLayout.$.format;
  if (std.any(std.ge(id.xy, packing.size))) {
    return;
  }
  const range = packing.intensityRange;
  const enhanced = std.round(std.clamp(loadImageIntensity(d.vec2i(id.xy)), range.x, range.y));
  const original = loadIntensity(
    d.vec3i(d.vec3u(id.xy.div(packing.upscaleFactor), packing.sliceIndex)),
  );
  const isUnchangedPadding = isPadding(original) && enhanced === format.paddingSubstitute;
  const storedValue = d.i32(std.select(enhanced, original, isUnchangedPadding) * format.polarity);
  const pixelIndex = id.x + packing.size.x * id.y;
  const bits = (d.u32(storedValue) & 0xffff) << (16 * (pixelIndex & 1));
  std.atomicOr(layout.$.words[pixelIndex >>> 1], bits);
});

const getPipeline = cachePerRoot((root) =>
  root.createComputePipeline({ compute: packStoredValues }),
);

/** Super Resolution doubles the rows and the columns, and keeps the slices. */
export function getEnhancedGrid(study: VoxelGrid, enhancement: Enhancement): VoxelGrid {
  const factor = enhancement.superResolutionStrength > 0 ? UPSCALE_FACTOR : 1;
  return resizeGrid(study, [study.dims[0] * factor, study.dims[1] * factor, study.dims[2]]);
}

/** Passes each slice of `getEnhancedGrid` to `consumeSlice`, in order, as the panes compute it. */
export async function readEnhancedSlices(
  { volume, metalReducer }: Renderer,
  enhancement: Enhancement,
  consumeSlice: SliceConsumer,
  options: JobOptions = {},
): Promise<void> {
  const { root, study } = volume;
  const metalShare = enhancement.metalReductionStrength > 0 ? METAL_PROGRESS_SHARE : 0;
  if (metalShare > 0) await metalReducer.correctSlices(createStageOptions(options, 0, metalShare));

  const [width, height, sliceCount] = getEnhancedGrid(study, enhancement).dims;
  const planeMapper = createPlaneMapper(root, study);
  const reslicer = createReslicer(volume, metalReducer);
  const words = root
    .createBuffer(d.arrayOf(d.atomic(d.u32), Math.ceil((width * height) / 2)))
    .$usage("storage");
  const packing = root.createUniform(Packing, {
    size: [width, height],
    intensityRange: getIntensityRange(study),
    upscaleFactor: width / study.dims[0],
    sliceIndex: 0,
  });
  const bindGroups = [volume.bindGroup, root.createBindGroup(layout, { packing, words })];
  const [rightAxis, downAxis] = getGridAxes(study);

  const readSlice = async (sliceIndex: number): Promise<void> => {
    const originMm = convertVoxelToPatient(study, [0, 0, sliceIndex]);
    const { mapping } = planeMapper.mapPlane({ originMm, rightAxis, downAxis });
    const request: ResliceRequest = {
      mapping,
      enhancement,
      slab: { thicknessMm: 0, mode: "average" },
    };
    await compilePipelines([getPipeline(root), ...reslicer.listPipelines(request)]);
    packing.patch({ sliceIndex });
    const encoder = root.createCommandEncoder();
    const image = reslicer.reslice(encoder, request, {
      originMm: [0, 0],
      pitchMm: [study.spacingMm[0], study.spacingMm[1]],
      size: [study.dims[0], study.dims[1]],
    });
    words.clear(encoder);
    dispatchGrid(encoder, getPipeline(root), [...bindGroups, image.bindGroup], [width, height]);
    encoder.submit();
    const bytes = await readBuffer(root, root.unwrap(words), d.sizeOf(words.dataType));
    await consumeSlice(
      new Uint8Array(bytes, 0, width * height * BYTES_PER_ENHANCED_PIXEL),
      sliceIndex,
    );
  };
  try {
    const batching = { itemCount: sliceCount, batchSize: 1 };
    await processInBatches(root, batching, readSlice, createStageOptions(options, metalShare, 1));
  } finally {
    for (const resource of [planeMapper, reslicer, words, packing.buffer]) resource.destroy();
  }
}
