import { formatSectionLocation } from "@/core/arch/section-text";
import { formatLengthMm } from "@/core/format/quantities";
import { createOrthogonalPlane, getPlaneNormal } from "@/core/geometry/slice-plane";
import { createSliceStack, findNearestSliceIndex } from "@/core/geometry/slice-stack";
import { PLANE_TITLES } from "@/core/scene/plane-axes";
import type { Scene } from "@/core/scene/scene";
import type { Annotation, AnnotationKind } from "@/core/study/records/annotation";
import { arePlanesParallel, isProjection } from "./annotation-plane";
import { measureAnnotation, type AnnotationValue, type InvalidReason } from "./annotation-value";

export const ANNOTATION_KIND_NAMES: Record<AnnotationKind, string> = {
  distance: "Distance",
  angle: "Angle",
  ellipse: "Ellipse",
  polygon: "Polygon",
  note: "Note",
};

const INVALID_MESSAGES: Record<InvalidReason, string> = {
  "zero-length": "Move the points apart",
  "zero-length-leg": "One side has no length",
  "zero-area": "Outline has no area",
  "self-intersecting": "Outline crosses itself",
};

type TextContext = Pick<Scene, "study" | "decimalCount" | "roiStatistics">;

export interface ValueText {
  /** The measured value with its unit, a note's content, or why there is no value. */
  readonly value: string;
  /** Gray value statistics and the projection notice, which go wherever the value goes. */
  readonly details: readonly string[];
  readonly isValid: boolean;
}

export interface AnnotationDescription extends ValueText {
  readonly name: string;
  readonly location: string;
  /** The notice that `details` ends with when the annotation was made on a slab. */
  readonly projection?: string;
}

function formatValue(value: AnnotationValue, decimalCount: number): string {
  switch (value.kind) {
    case "length":
      return formatLengthMm(value.lengthMm, decimalCount);
    case "angle":
      return `${value.angleDeg.toFixed(1)}°`;
    case "area":
      return `${value.areaMm2.toFixed(decimalCount)} mm²`;
    case "invalid":
      return INVALID_MESSAGES[value.reason];
    case "none":
      return "";
  }
}

function formatStatistics({ roiStatistics }: TextContext, { pointsMm }: Annotation): string[] {
  const statistics = roiStatistics.get(pointsMm);
  if (statistics === undefined) return [];
  if (statistics === null) return ["No voxels inside"];
  if (statistics === "failed") return ["Mean and SD failed", "Move the outline to retry"];
  const { mean, standardDeviation } = statistics;
  return [`Mean ${mean.toFixed(1)}, SD ${standardDeviation.toFixed(1)}`, "gray value (not HU)"];
}

function formatProjection({ slab }: Annotation): string[] {
  if (!isProjection(slab)) return [];
  return [`Projection, ${formatLengthMm(slab.thicknessMm, 1)} slab`];
}

function formatLocation(
  { study }: TextContext,
  { plane, slicePlane, section }: Annotation,
): string {
  if (plane === "tooth") return "Tooth view";
  if (plane === "cross") return section ? formatSectionLocation(section) : "Section";
  if (!arePlanesParallel(slicePlane, createOrthogonalPlane(plane, slicePlane.originMm))) {
    return `Oblique ${plane}`;
  }
  const stack = createSliceStack(study, getPlaneNormal(slicePlane));
  return `${PLANE_TITLES[plane]} ${findNearestSliceIndex(stack, slicePlane.originMm) + 1}`;
}

export function describeValue(context: TextContext, annotation: Annotation): ValueText {
  const value = measureAnnotation(annotation);
  return {
    value: annotation.kind === "note" ? annotation.text : formatValue(value, context.decimalCount),
    details: [...formatStatistics(context, annotation), ...formatProjection(annotation)],
    isValid: value.kind !== "invalid",
  };
}

export function describeAnnotation(
  context: TextContext,
  annotation: Annotation,
): AnnotationDescription {
  const { kind, text } = annotation;
  return {
    ...describeValue(context, annotation),
    name: kind === "note" || text === "" ? ANNOTATION_KIND_NAMES[kind] : text,
    location: formatLocation(context, annotation),
    projection: formatProjection(annotation).at(0),
  };
}
