import { z } from "zod";
import { idSchema } from "./primitives";

export const exportJobSchema = z.object({
  id: idSchema,
  studyId: idSchema,
  type: z.enum(["png", "mp4", "pdf", "dicomSC", "dicomEnhanced", "stl", "state"]),
  views: z.array(z.string()).readonly(),
  overlays: z.array(z.string()).readonly(),
  status: z.enum(["draft", "rendering", "ready", "failed"]),
  /** Relative to the cache directory. The file exists only while `status` is "ready". */
  outPath: z.string(),
  createdAt: z.iso.datetime(),
});

export type ExportJob = Readonly<z.infer<typeof exportJobSchema>>;
