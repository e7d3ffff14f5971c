/** Binary STL: an 80-byte header, a triangle count, then a 50-byte record for each triangle. */
import { d, std, tgpu, type TgpuRoot } from "typegpu";
import { cachePerRoot } from "@/core/gpu/root-cache";
import type { FileWriter } from "@/core/services";
import { createStageOptions, type JobOptions } from "@/core/tasks/job-options";
import { calibrateVolume, needsCalibration } from "./calibrate-volume";
import { defineElementKernel } from "./mesh-layout";
import type { SurfacePlan } from "./plan-surface";
import { loadCornerMm, readTriangles, triangleLayout } from "./triangle-reader";

/** 3D Slicer reads the coordinate system from "SPACE=". */
const HEADER_TEXT = "Lamina surface. Not validated for diagnosis. UNITS=mm SPACE=LPS";
const COUNT_BYTE_OFFSET = 80;
const HEADER_BYTE_LENGTH = 84;
const RECORD_BYTE_LENGTH = 50;
/** The normal and the three corners. Two zero bytes follow them. */
const RECORD_FLOAT_COUNT = 12;
/** Two records fill a whole number of words. */
const PAIR_WORD_COUNT = 25;
/** The share of the progress that calibration takes. */
const CALIBRATION_FRACTION = 0.4;

const RecordWords = d.arrayOf(d.u32, RECORD_FLOAT_COUNT);

const encodeRecord = tgpu.fn(
  [d.u32],
  RecordWords,
)((indexOffset) => {
  "use gpu";
  const a = loadCornerMm(indexOffset);
  const b = loadCornerMm(indexOffset + 1);
  const c = loadCornerMm(indexOffset + 2);
  const normal = std.normalize(std.cross(b.sub(a), c.sub(a)));
  const values = [normal.x, normal.y, normal.z, a.x, a.y, a.z, b.x, b.y, b.z, c.x, c.y, c.z];
  const words = RecordWords();
  for (const index of tgpu.unroll(std.range(RECORD_FLOAT_COUNT))) {
    words[index] = std.bitcast(d.f32, d.u32)(values[index]);
  }
  return words;
});

const encodeRecordPairs = defineElementKernel(({ id }) => {
  "use gpu";
  const wordOffset = id.x * PAIR_WORD_COUNT;
  if (wordOffset >= triangleLayout.$.output.length) {
    return;
  }
  const first = encodeRecord(6 * id.x);
  const second = encodeRecord(std.min(6 * id.x + 3, triangleLayout.$.indices.length - 3));
  // The second record starts in the middle of a word, so each of its values straddles two words.
  let carry = d.u32(0);
  for (const index of tgpu.unroll(std.range(RECORD_FLOAT_COUNT))) {
    triangleLayout.$.output[wordOffset + index] = first[index];
    triangleLayout.$.output[wordOffset + RECORD_FLOAT_COUNT + index] =
      carry | (second[index] << 16);
    carry = second[index] >>> 16;
  }
  triangleLayout.$.output[wordOffset + 2 * RECORD_FLOAT_COUNT] = carry;
});

const getPipeline = cachePerRoot((root) =>
  root.createComputePipeline({ compute: encodeRecordPairs }),
);

function encodeHeader(triangleCount: number): Uint8Array {
  const header = new Uint8Array(HEADER_BYTE_LENGTH);
  header.set(new TextEncoder().encode(HEADER_TEXT));
  new DataView(header.buffer).setUint32(COUNT_BYTE_OFFSET, triangleCount, true);
  return header;
}

export function computeStlByteLength(triangleCount: number): number {
  return HEADER_BYTE_LENGTH + triangleCount * RECORD_BYTE_LENGTH;
}

/** Streams the surface to `writer` in patient coordinates, holding one batch at a time. */
export async function writeStl(
  root: TgpuRoot,
  plan: SurfacePlan,
  writer: Pick<FileWriter, "append">,
  options: JobOptions = {},
): Promise<void> {
  const startFraction = needsCalibration(plan) ? CALIBRATION_FRACTION : 0;
  const finalPlan = needsCalibration(plan)
    ? await calibrateVolume(root, plan, createStageOptions(options, 0, startFraction))
    : plan;
  await writer.append(encodeHeader(plan.triangleCount));
  await readTriangles(
    root,
    finalPlan,
    {
      pipeline: getPipeline(root),
      trianglesPerInvocation: 2,
      wordsPerInvocation: PAIR_WORD_COUNT,
      consumeOutput: (records, triangleCount) =>
        writer.append(new Uint8Array(records, 0, triangleCount * RECORD_BYTE_LENGTH)),
    },
    createStageOptions(options, startFraction, 1),
  );
}
