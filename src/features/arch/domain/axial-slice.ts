import { getArchPlane } from "@/core/arch/arch-curve";
import { findArch } from "@/core/arch/arch-view";
import {
  buildCurveShapes,
  getArchAxialSlice,
  getOffsetAxialSlice,
} from "@/core/arch/axial-content";
import { createOrthogonalPlane, type SlicePlane } from "@/core/geometry/slice-plane";
import { computeCentroid, type Vec3 } from "@/core/geometry/vector";
import type { Scene } from "@/core/scene/scene";
import type { SliceDefinition } from "@/core/scene/slice-content";
import { ARCH_POINT_COUNTS, type Arch } from "@/core/study/records/arch";
import { buildArchHandles } from "./handle-shapes";

/** What the user is doing to an arch. None of it is saved. */
export interface ArchEditor {
  readonly selectedPointMm: Vec3 | null;
  /** The arch being drawn, as of its first point. It enters the document with its second. */
  readonly draftArch: Arch | null;
  /** False draws on the patient's axial plane, instead of the tilted plane of the present arch. */
  readonly followsBitePlane: boolean;
}

/** Returns the arch whose control points the axial slice shows. */
export function findEditedArch(scene: Scene, { draftArch }: ArchEditor): Arch | undefined {
  const { mode } = scene.view.arch;
  const arch = findArch(scene);
  if (mode === "draw") return arch?.id === draftArch?.id ? arch : (draftArch ?? undefined);
  return mode === "navigate" ? arch : undefined;
}

/** Returns the plane from which the axial slice's height is measured. */
export function getBasePlane(scene: Scene, editor: ArchEditor): SlicePlane {
  const isDrawing = scene.view.arch.mode === "draw";
  const arch = isDrawing ? findEditedArch(scene, editor) : findArch(scene);
  if (arch) return getArchPlane(arch);
  const otherArch = findArch(scene) ?? findArch(scene, "lower") ?? findArch(scene, "upper");
  if (!otherArch) return createOrthogonalPlane("axial", scene.view.crosshairMm);
  const levelPlane = createOrthogonalPlane("axial", computeCentroid(otherArch.pointsMm));
  return editor.followsBitePlane ? { ...levelPlane, ...otherArch.axes } : levelPlane;
}

function getDrawingSlice(scene: Scene, editor: ArchEditor): SliceDefinition {
  const arch = findEditedArch(scene, editor);
  const hasCurve = arch !== undefined && arch.pointsMm.length >= ARCH_POINT_COUNTS.min;
  return {
    ...getOffsetAxialSlice(scene, getBasePlane(scene, editor)),
    buildShapes: (viewport) => (hasCurve ? buildCurveShapes(scene.view.arch, arch, viewport) : []),
  };
}

export function getEditableAxialSlice(scene: Scene, editor: ArchEditor): SliceDefinition {
  const arch = findArch(scene);
  const slice =
    arch && scene.view.arch.mode !== "draw"
      ? getArchAxialSlice(scene, arch)
      : getDrawingSlice(scene, editor);
  const pointsMm = findEditedArch(scene, editor)?.pointsMm ?? [];
  return {
    ...slice,
    buildShapes: (viewport) => [
      ...(slice.buildShapes?.(viewport) ?? []),
      ...buildArchHandles(pointsMm, editor.selectedPointMm, viewport),
    ],
  };
}
