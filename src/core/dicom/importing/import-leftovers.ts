import type { FileService } from "@/core/services";
import { removeIncompleteStudies } from "@/core/study/library/study-repository";
import { getUnpackDirectory } from "../pixels/unpack-input";

/** Deletes what an import left when the app crashed. Call it at launch, before any import. */
export async function removeImportLeftovers(files: FileService): Promise<void> {
  await Promise.all([files.remove(getUnpackDirectory(files)), removeIncompleteStudies(files)]);
}
