import { z } from "zod";
import type { Mask } from "@/core/mask/mask";
import { colorSchema, idSchema, vec3Schema } from "./primitives";

const canalSideSchema = z.enum(["right", "left"]);

/** A straight stretch that joins two parts of a canal where the model found none. */
const canalBridgeSchema = z.object({
  side: canalSideSchema,
  startMm: vec3Schema,
  endMm: vec3Schema,
});

/** Where a proposed canal stops inside the bone, short of its foramen and of the scan's edge. */
const openCanalEndSchema = z.object({
  side: canalSideSchema,
  end: z.enum(["anterior", "posterior"]),
  pointMm: vec3Schema,
});

export type CanalBridge = Readonly<z.infer<typeof canalBridgeSchema>>;
export type CanalSide = z.infer<typeof canalSideSchema>;
export type OpenCanalEnd = Readonly<z.infer<typeof openCanalEndSchema>>;

/** The stored part of a segment. A state stores it with the accepted mask. */
export const segmentRecordSchema = z.object({
  id: idSchema,
  label: z.enum([
    "lowerJaw",
    "upperJaw",
    "upperTeeth",
    "lowerTeeth",
    "canal",
    "tooth",
    "pulp",
    "custom",
  ]),
  name: z.string(),
  color: colorSchema,
  opacity: z.number().min(0).max(1),
  isVisible: z.boolean(),
  /** The Endo tooth that a "tooth" or "pulp" segment belongs to. */
  toothId: idSchema.optional(),
  /** The nerve trace that a "canal" segment was made from. */
  nerveTraceId: idSchema.optional(),
  /** The stretches in `bridgedMask`; absent once accepted. */
  bridges: z.array(canalBridgeSchema).readonly().optional(),
  /** Absent once accepted. */
  openEnds: z.array(openCanalEndSchema).readonly().optional(),
});

export type SegmentRecord = Readonly<z.infer<typeof segmentRecordSchema>>;

export interface Segment extends SegmentRecord {
  readonly status: "proposed" | "edited" | "accepted";
  /** What is shown and edited. */
  readonly mask: Mask;
  /** The mask as last accepted; null until then. */
  readonly acceptedMask: Mask | null;
  /** The model's output, to which Discard returns before the first acceptance; null after it. */
  readonly proposedMask: Mask | null;
  /** Voxels that post-processing added to join a broken canal; null once accepted. */
  readonly bridgedMask: Mask | null;
}
