/** Ray marching cannot leave out small parts, so the result without them is shown as a mesh. */
import type { ViewSize } from "@/core/geometry/viewport";
import type { Mask } from "@/core/mask/mask";
import type { MaskLayer, MeshViewSpec } from "@/core/rendering/view-spec";
import type { Scene } from "@/core/scene/scene";
import { createSurfaceViewport } from "@/core/scene/surface-content";
import type { StudyStoreState } from "@/workspace/session/study-store";

const MESH_COLOR = "#F0DCBC";
/** A mesh does not depend on the size of its view. */
const UNIT_SIZE: ViewSize = { widthPt: 1, heightPt: 1 };

export function createCleanedLayer(mask: Mask, color: string): MaskLayer {
  return { id: "general-surface", mask, color, opacity: 1 };
}

export function createCleanedMeshSpec(scene: Scene, mask: Mask, size: ViewSize): MeshViewSpec {
  const masks = [createCleanedLayer(mask, MESH_COLOR)];
  return { kind: "mesh", viewport: createSurfaceViewport(scene, size), masks };
}

export function prepareCleanedMesh(state: StudyStoreState, mask: Mask): Promise<void> {
  return state.renderer.prepareView(createCleanedMeshSpec(state, mask, UNIT_SIZE));
}
