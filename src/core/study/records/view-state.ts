import { z } from "zod";
import { archViewSchema } from "./arch-view";
import { endoViewSchema } from "./endo-view";
import { slabSchema, slicePlaneSchema, vec3Schema } from "./primitives";
import { surfaceViewSchema } from "./surface-view";

const planeAxesSchema = slicePlaneSchema.omit({ originMm: true });

const paneTransformSchema = z.object({
  /** 1 fits the pane's field of view. */
  zoom: z.number().positive(),
  /** The view's center, from the plane's origin along its right and down axes. */
  panMm: z.tuple([z.number(), z.number()]).readonly(),
});

const cameraAnglesSchema = z.object({
  /** 0 looks at the face, and 90 at the patient's left side. */
  azimuthDeg: z.number(),
  /** 90 looks down from above. */
  elevationDeg: z.number().min(-90).max(90),
});

const strengthSchema = z.number().min(0).max(1).default(0);
const visibilitySchema = z.boolean().default(true);

/** How a study is being viewed. A field added later needs a default, so that older states load. */
export const viewStateSchema = z.object({
  screen: z.enum(["Slices", "Arch", "Segments", "Endo", "Surface"]).default("Slices"),
  mode: z.enum(["navigate", "window", "measure", "enhance"]).default("navigate"),
  activePane: z.enum(["axial", "coronal", "sagittal", "volume"]).default("axial"),
  maximizedPaneId: z.string().nullable().default(null),
  crosshairMm: vec3Schema,
  /** The three slice orientations while the crosshair is rotated; null for the patient's axes. */
  obliqueAxes: z
    .object({ axial: planeAxesSchema, coronal: planeAxesSchema, sagittal: planeAxesSchema })
    .nullable()
    .default(null),
  /** Both are keyed by pane id. A pane without an entry has its default. */
  paneTransforms: z.record(z.string(), paneTransformSchema.optional()).default({}),
  cameras: z.record(z.string(), cameraAnglesSchema.optional()).default({}),
  window: z.object({ center: z.number(), width: z.number().positive(), isInverted: z.boolean() }),
  slab: slabSchema.default({ thicknessMm: 0, mode: "average" }),
  enhancement: z
    .object({ superResolutionStrength: strengthSchema, metalReductionStrength: strengthSchema })
    .prefault({}),
  volumePreset: z.enum(["bone", "teeth", "xray"]).default("bone"),
  segmentsPlane: z.enum(["axial", "coronal", "sagittal"]).default("coronal"),
  surface: surfaceViewSchema.prefault({}),
  isCutAway: z.boolean().default(false),
  arch: archViewSchema.prefault({}),
  endo: endoViewSchema.prefault({}),
  areOverlaysHidden: z.boolean().default(false),
  overlays: z
    .object({
      measurements: visibilitySchema,
      crosshair: visibilitySchema,
      segments: visibilitySchema,
      traces: visibilitySchema,
      guides: visibilitySchema,
      scaleAndOrientation: visibilitySchema,
    })
    .prefault({}),
});

export type ViewState = Readonly<z.infer<typeof viewStateSchema>>;
export type PlaneAxes = Readonly<z.infer<typeof planeAxesSchema>>;
export type PaneTransform = Readonly<z.infer<typeof paneTransformSchema>>;
export type CameraAngles = Readonly<z.infer<typeof cameraAnglesSchema>>;
export type OverlayName = keyof ViewState["overlays"];
