/**
 * Plain descriptions of the images that `renderView` draws.
 *
 * An "intensity" is a voxel's stored value (masked to BitsStored and sign-extended), negated when
 * the study stores denser tissue as lower values. Denser is therefore always higher.
 */
import type { PanoramaProjection } from "@/core/arch/panorama-projection";
import type { SlicePlane } from "@/core/geometry/slice-plane";
import type { Vec3 } from "@/core/geometry/vector";
import type { Viewport } from "@/core/geometry/viewport";
import type { Mask } from "@/core/mask/mask";

/** In intensities. */
export interface DisplayWindow {
  readonly center: number;
  readonly width: number;
  readonly isInverted: boolean;
}

/** Centered on the view's plane. A `thicknessMm` of 0 samples the plane alone. */
export interface Slab {
  readonly thicknessMm: number;
  readonly mode: "average" | "maximum";
}

/** Each strength is from 0 (off) to 1. */
export interface Enhancement {
  readonly superResolutionStrength: number;
  readonly metalReductionStrength: number;
}

/** An outline with a faint fill in a 2D view; a surface in a mesh view. */
export interface MaskLayer {
  /** Stable across edits of the mask, so that renderers update only the changed blocks. */
  readonly id: string;
  readonly mask: Mask;
  /** "#RRGGBB" */
  readonly color: string;
  readonly opacity: number;
  readonly isDashed?: boolean;
}

/** A trace in a 3D view. */
export interface Tube {
  readonly pointsMm: readonly Vec3[];
  readonly diameterMm: number;
  readonly color: string;
}

/** Voxel indices; `start` is inclusive and `end` exclusive. */
export interface VoxelBox {
  readonly start: Vec3;
  readonly end: Vec3;
}

/** The voxels inside `cropBox` that are at or above `intensity` and are not padding. */
export interface ThresholdRegion {
  readonly intensity: number;
  readonly cropBox: VoxelBox;
}

/** What every 2D view has in common. */
export interface ImageAppearance {
  readonly window: DisplayWindow;
  readonly slab: Slab;
  readonly masks?: readonly MaskLayer[];
  readonly enhancement?: Enhancement;
  /** Changes as the metal correction grows, so that the view is drawn again. */
  readonly correctionRevision?: number;
}

export interface SliceViewSpec extends ImageAppearance {
  readonly kind: "slice";
  readonly viewport: Viewport;
  readonly tint?: { readonly region: ThresholdRegion; readonly color: string };
}

/** The renderer chooses its window. */
export interface PanoramaViewSpec extends Omit<ImageAppearance, "window">, PanoramaProjection {
  readonly kind: "panorama";
  readonly isInverted: boolean;
}

export interface VolumeViewSpec {
  readonly kind: "volume";
  readonly viewport: Viewport;
  readonly preset: "bone" | "teeth" | "xray";
  /** Replaces the preset's own threshold. */
  readonly region?: ThresholdRegion;
  /** Hides everything in front of this plane. */
  readonly cutPlane?: SlicePlane;
  readonly tubes?: readonly Tube[];
}

export interface MeshViewSpec {
  readonly kind: "mesh";
  readonly viewport: Viewport;
  readonly masks: readonly MaskLayer[];
  readonly tubes?: readonly Tube[];
}

export type ViewSpec = SliceViewSpec | PanoramaViewSpec | VolumeViewSpec | MeshViewSpec;
