import { computePolygonArea, isSelfIntersecting } from "@/core/geometry/polygon";
import { convertToDegrees } from "@/core/geometry/scalar";
import { convertPatientToPlane } from "@/core/geometry/slice-plane";
import {
  computeCross,
  computeDistance,
  computeDot,
  computeLength,
  subtractVectors,
  type Vec2,
  type Vec3,
} from "@/core/geometry/vector";
import { subtractVectors2 } from "@/core/geometry/vector2";
import { POINT_COUNTS, type Annotation } from "@/core/study/records/annotation";

/** Smaller values would be displayed as zero. */
const MIN_LENGTH_MM = 0.005;
const MIN_AREA_MM2 = 0.005;

export type InvalidReason = "zero-length" | "zero-length-leg" | "zero-area" | "self-intersecting";

export type AnnotationValue =
  | { readonly kind: "length"; readonly lengthMm: number }
  | { readonly kind: "angle"; readonly angleDeg: number }
  | { readonly kind: "area"; readonly areaMm2: number }
  | { readonly kind: "invalid"; readonly reason: InvalidReason }
  /** A note, or a draft that lacks points. */
  | { readonly kind: "none" };

function measureLength([startMm, endMm]: readonly Vec3[]): AnnotationValue {
  const lengthMm = computeDistance(startMm, endMm);
  if (lengthMm < MIN_LENGTH_MM) return { kind: "invalid", reason: "zero-length" };
  return { kind: "length", lengthMm };
}

function measureAngle([startMm, vertexMm, endMm]: readonly Vec3[]): AnnotationValue {
  const firstLeg = subtractVectors(startMm, vertexMm);
  const secondLeg = subtractVectors(endMm, vertexMm);
  if (Math.min(computeLength(firstLeg), computeLength(secondLeg)) < MIN_LENGTH_MM) {
    return { kind: "invalid", reason: "zero-length-leg" };
  }
  const crossLength = computeLength(computeCross(firstLeg, secondLeg));
  const angleRad = Math.atan2(crossLength, computeDot(firstLeg, secondLeg));
  return { kind: "angle", angleDeg: convertToDegrees(angleRad) };
}

function createAreaValue(areaMm2: number): AnnotationValue {
  if (areaMm2 < MIN_AREA_MM2) return { kind: "invalid", reason: "zero-area" };
  return { kind: "area", areaMm2 };
}

function measureEllipse([firstCornerMm, secondCornerMm]: readonly Vec2[]): AnnotationValue {
  const [widthMm, heightMm] = subtractVectors2(secondCornerMm, firstCornerMm);
  return createAreaValue((Math.PI * Math.abs(widthMm * heightMm)) / 4);
}

function measurePolygon(verticesMm: readonly Vec2[]): AnnotationValue {
  if (isSelfIntersecting(verticesMm)) return { kind: "invalid", reason: "self-intersecting" };
  return createAreaValue(computePolygonArea(verticesMm));
}

/** Returns the annotation's points in the coordinates of its own plane. */
export function getPlanePointsMm({ slicePlane, pointsMm }: Annotation): Vec2[] {
  return pointsMm.map((pointMm) => convertPatientToPlane(slicePlane, pointMm));
}

export function measureAnnotation(annotation: Annotation): AnnotationValue {
  const { kind, pointsMm } = annotation;
  if (pointsMm.length < POINT_COUNTS[kind].min) return { kind: "none" };
  switch (kind) {
    case "distance":
      return measureLength(pointsMm);
    case "angle":
      return measureAngle(pointsMm);
    case "ellipse":
      return measureEllipse(getPlanePointsMm(annotation));
    case "polygon":
      return measurePolygon(getPlanePointsMm(annotation));
    case "note":
      return { kind: "none" };
  }
}
