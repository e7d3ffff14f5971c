import type { z } from "zod";
import { annotationSchema } from "@/core/study/records/annotation";
import { archSchema } from "@/core/study/records/arch";
import { canalTraceSchema, endoToothSchema } from "@/core/study/records/endo";
import { nerveTraceSchema } from "@/core/study/records/nerve-trace";
import type { CollectionName } from "@/core/study/review-document";
import { storedSegmentSchema } from "./stored-segment";

/** The schema of one record file in each collection of the review document. */
export const COLLECTION_SCHEMAS = {
  annotations: annotationSchema,
  arches: archSchema,
  nerveTraces: nerveTraceSchema,
  segments: storedSegmentSchema,
  teeth: endoToothSchema,
  canalTraces: canalTraceSchema,
} satisfies Record<CollectionName, z.ZodType>;
