import { ZipError } from "@/core/archive/zip-format";
import { formatSavedAt } from "@/core/format/dates";
import { formatCount } from "@/core/format/quantities";
import { ServiceError } from "@/core/services";
import { RecordError } from "@/core/study/records/record-file";
import { StateMismatchError } from "@/core/study/states/decode-state";
import type { StateManifest } from "@/core/study/states/state-files";

const UNREADABLE_STATE_MESSAGES: Record<RecordError["reason"], string> = {
  damaged: "This state is damaged or is not a Lamina state. Nothing was changed.",
  "newer-version": "This state was saved by a newer version of Lamina. Update the app to open it.",
};

export const STATE_ACTION_FAILURE_MESSAGE =
  "That didn’t work, and the state is unchanged. Check free storage and try again.";

/** Returns, for example, "Today 09:32 · 2 measurements, 1 arch". */
export function describeState({ savedAt, files }: StateManifest): string {
  const counts: readonly (readonly [number, string, string?])[] = [
    [files.annotations.length, "measurement"],
    [files.arches.length, "arch", "arches"],
    [files.nerveTraces.length, "nerve trace"],
    [files.segments.length, "segment"],
    [files.teeth.length, "tooth", "teeth"],
  ];
  const contents = counts.filter(([count]) => count > 0).map((entry) => formatCount(...entry));
  return `${formatSavedAt(savedAt)} · ${contents.join(", ") || "Views only"}`;
}

export function describeSaveError(error: unknown): string {
  return error instanceof ServiceError && error.code === "disk-full"
    ? "This device is out of storage. Your work is still open and earlier states are intact. Free some space, then save again."
    : "The state couldn’t be saved. Your work is still open and earlier states are intact. Try again.";
}

export function describeRestoreError(error: unknown): string {
  if (error instanceof StateMismatchError) return "This state belongs to a different study.";
  if (error instanceof RecordError) return UNREADABLE_STATE_MESSAGES[error.reason];
  if (error instanceof ZipError) return UNREADABLE_STATE_MESSAGES.damaged;
  return "The state couldn’t be opened. Nothing was changed. Try again.";
}
