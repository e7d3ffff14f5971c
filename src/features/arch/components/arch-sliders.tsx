import { useMemo, type ReactElement } from "react";
import { useShallow } from "zustand/react/shallow";
import { RulerSlider } from "@/components/ruler-slider";
import { getArchCurve } from "@/core/arch/arch-curve";
import { findArch } from "@/core/arch/arch-view";
import {
  getCurrentArcPosMm,
  getCurrentSection,
  getSectionRangeMm,
  locateSectionMm,
} from "@/core/arch/section";
import { listSectionDrawings } from "@/core/arch/section-drawings";
import { formatSectionPosition } from "@/core/arch/section-text";
import { formatLengthMm } from "@/core/format/quantities";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import { PANORAMA_THICKNESS_RANGE_MM, type Arch } from "@/core/study/records/arch";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { getCommittedAnnotations } from "@/workspace/session/study-store";
import { formatSettingMm } from "../domain/arch-text";
import { useArchView } from "../hooks/use-arch";
import { previewThickness, updateArchView, updateSection } from "../store/arch-actions";
import { AXIAL_STEP_MM, getAxialRangeMm } from "../store/axial-tool";
import { SettingSlider } from "./setting-slider";

interface ArchSliderProps {
  readonly arch: Arch;
}

/** Moves along the arch, and marks the sections that have drawings. */
export function SectionSlider({ arch }: ArchSliderProps): ReactElement {
  const session = useSession();
  const intervalMm = useArchView("intervalMm");
  const arcPosMm = useStudyStore(({ view }) => getCurrentArcPosMm(view.arch, arch));
  const valueText = useStudyStore(({ view }) =>
    formatSectionPosition(getCurrentSection(view.arch, arch).location),
  );
  const annotations = useStudyStore(getCommittedAnnotations);
  const marks = useMemo(
    () =>
      listSectionDrawings(annotations)
        .filter(({ section }) => section.location.jaw === arch.jaw)
        .map(({ section }) => locateSectionMm(getArchCurve(arch), section.plane)),
    [annotations, arch],
  );
  const [minimum, maximum] = getSectionRangeMm(arch, intervalMm);
  return (
    <RulerSlider
      key={arch.jaw}
      label="Section"
      value={arcPosMm}
      valueText={valueText}
      minimum={minimum}
      maximum={maximum}
      step={intervalMm}
      markerColor={OVERLAY_COLORS.arch}
      marks={marks}
      onChange={(value) => updateSection(session, { arcPosMm: value })}
    />
  );
}

export function PanoramaThicknessSlider({ arch }: ArchSliderProps): ReactElement {
  const session = useSession();
  const thicknessMm = useStudyStore((scene) => (findArch(scene) ?? arch).thicknessMm);
  const isTracing = useArchView("mode") === "nerve";
  if (isTracing) return <SettingSlider name="nerveThicknessMm" />;
  return (
    <RulerSlider
      key={arch.jaw}
      label="Thickness"
      value={thicknessMm}
      valueText={formatSettingMm(thicknessMm)}
      {...PANORAMA_THICKNESS_RANGE_MM}
      onChange={(value) => previewThickness(session, value)}
      onSettle={session.commitPreview}
    />
  );
}

/** Moves the axial slice above or below the arch. */
export function AxialHeightSlider(): ReactElement {
  const session = useSession();
  const offsetMm = useArchView("axialOffsetMm");
  const [minimum, maximum] = useStudyStore(useShallow(() => getAxialRangeMm(session)));
  return (
    <RulerSlider
      label="Height"
      value={offsetMm}
      valueText={`${offsetMm > 0 ? "+" : ""}${formatLengthMm(offsetMm, 1)}`}
      minimum={minimum}
      maximum={maximum}
      step={AXIAL_STEP_MM}
      markerColor={OVERLAY_COLORS.axial}
      onChange={(axialOffsetMm) => updateArchView(session, { axialOffsetMm })}
    />
  );
}
