import { ZipError } from "@/core/archive/zip-format";
import { GpuUnavailableError } from "@/core/gpu/gpu-root";
import { ServiceError, type ServiceErrorCode } from "@/core/services";

export type RefusalReason =
  | "not-an-image"
  | "compressed-transfer-syntax"
  | "color-image"
  | "unsupported-bit-depth"
  | "truncated-file"
  | "missing-geometry"
  | "sheared-stack"
  | "irregular-spacing"
  | "malformed-file"
  | "exceeds-limits"
  | "exceeds-memory"
  | "unsupported-archive"
  | "encrypted-archive"
  | "damaged-archive"
  | "unsafe-archive"
  | "nested-archive"
  | "vendor-project"
  | "state-file"
  | "unreadable-source"
  | "disk-full"
  | "gpu-unavailable"
  | "different-study";

/** A special case of a reason that calls for its own advice. */
export type RefusalVariant =
  "dicomdir-only" | "single-position" | "no-slice-extent" | "missing-slices" | "repeated-slices";

/** Why a series or source cannot be opened. The Import screen maps it to the user's words. */
export interface Refusal {
  readonly reason: RefusalReason;
  readonly variant?: RefusalVariant;
  /** The compression, archive or pixel format, such as "JPEG 2000". Never text from the file. */
  readonly formatName?: string;
}

export class DicomError extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, message: string) {
    super(message);
    this.name = "DicomError";
    this.reason = reason;
  }
}

const ZIP_REASONS: Record<ZipError["reason"], RefusalReason> = {
  damaged: "damaged-archive",
  encrypted: "encrypted-archive",
  "unsupported-method": "unsupported-archive",
  "unsafe-path": "unsafe-archive",
  "too-large": "exceeds-limits",
};

const SERVICE_REASONS: Record<ServiceErrorCode, RefusalReason> = {
  "not-found": "unreadable-source",
  "access-denied": "unreadable-source",
  failed: "unreadable-source",
  "disk-full": "disk-full",
  "invalid-data": "malformed-file",
  "out-of-memory": "exceeds-memory",
};

/** Returns null for an error that input or storage cannot cause, such as a cancellation. */
export function convertErrorToRefusal(error: unknown): Refusal | null {
  if (error instanceof DicomError) return { reason: error.reason };
  if (error instanceof ZipError) return { reason: ZIP_REASONS[error.reason] };
  if (error instanceof ServiceError) return { reason: SERVICE_REASONS[error.code] };
  if (error instanceof GpuUnavailableError) return { reason: "gpu-unavailable" };
  return null;
}
