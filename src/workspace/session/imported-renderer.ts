/** Carries a renderer from the Import route to the Study route, whose parameters are plain values. */
import type { Renderer } from "@/core/rendering/renderer";

let importedRenderer: Renderer | null = null;

/** Frees a renderer that no session took. */
export function setImportedRenderer(renderer: Renderer | null): void {
  importedRenderer?.volume.root.device.destroy();
  importedRenderer = renderer;
}

/** Returns the renderer of a study that was just imported, once. The caller owns its device. */
export function takeImportedRenderer(studyId: string): Renderer | null {
  if (importedRenderer?.volume.study.id !== studyId) setImportedRenderer(null);
  const renderer = importedRenderer;
  importedRenderer = null;
  return renderer;
}
