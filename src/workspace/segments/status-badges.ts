import type { Segment } from "@/core/study/records/segment";
import type { Tone } from "@/theme/tokens";

export const STATUS_BADGES: Record<Segment["status"], { label: string; tone: Tone }> = {
  proposed: { label: "Proposed", tone: "warning" },
  edited: { label: "Edited", tone: "accent" },
  accepted: { label: "Accepted", tone: "success" },
};
