import { getPlaneNormal } from "@/core/geometry/slice-plane";
import { computeDot } from "@/core/geometry/vector";
import { cachePerKey } from "@/core/gpu/root-cache";
import type { Annotation } from "@/core/study/records/annotation";
import type { Section } from "@/core/study/records/arch-view";

const PLANE_KEY_PRECISION = 1e-3;

/** The annotations of one cross-section. Its plane is theirs, whatever has become of the arch. */
export interface SectionDrawing {
  readonly section: Section;
  readonly annotations: readonly Annotation[];
}

export function getAnnotationSection({ slicePlane, slab, section }: Annotation): Section | null {
  return section ? { plane: slicePlane, slab, location: section } : null;
}

function createSectionKey({ plane, location }: Section): string {
  const normal = getPlaneNormal(plane);
  const coefficients = [...normal, computeDot(normal, plane.originMm)];
  return [
    location.jaw,
    ...coefficients.map((value) => Math.round(value / PLANE_KEY_PRECISION)),
  ].join();
}

/** Ordered from the patient's right to the patient's left, the upper jaw first. */
export const listSectionDrawings = cachePerKey(
  (annotations: readonly Annotation[]): readonly SectionDrawing[] => {
    const drawings = new Map<string, { section: Section; annotations: Annotation[] }>();
    for (const annotation of annotations) {
      const section = getAnnotationSection(annotation);
      if (!section) continue;
      const key = createSectionKey(section);
      const drawing = drawings.get(key) ?? { section, annotations: [] };
      drawing.annotations.push(annotation);
      drawings.set(key, drawing);
    }
    const sorted = [...drawings.values()].sort(
      (a, b) => a.section.location.arcPosMm - b.section.location.arcPosMm,
    );
    return ["upper", "lower"].flatMap((jaw) =>
      sorted.filter(({ section }) => section.location.jaw === jaw),
    );
  },
);
