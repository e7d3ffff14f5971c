import { describeEnhancement } from "@/core/enhancement/series/enhanced-attributes";
import type { Scene } from "@/core/scene/scene";
import type { ExportOptions } from "./export-options";

/** What the user must do before there is anything to export. */
export interface Prerequisite {
  readonly title: string;
  readonly message: string;
}

export function findPrerequisite(
  { view }: Scene,
  { type, views }: ExportOptions,
): Prerequisite | null {
  if ((type === "png" || type === "dicomSC") && views.length === 0) {
    return { title: "No views chosen", message: "Choose at least one view." };
  }
  if (type === "dicomEnhanced" && describeEnhancement(view.enhancement).length === 0) {
    return {
      title: "No enhancement is on",
      message:
        "In Slices, choose Enhance and turn on Super Resolution or Metal Artifact Reduction.",
    };
  }
  return null;
}
