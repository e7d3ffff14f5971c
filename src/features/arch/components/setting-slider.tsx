import type { ReactElement } from "react";
import { RulerSlider } from "@/components/ruler-slider";
import { formatLengthMm } from "@/core/format/quantities";
import { ARCH_SETTING_RANGES, type ArchSettingName } from "@/core/study/records/arch-view";
import type { Jaw } from "@/core/study/records/primitives";
import { useSession } from "@/workspace/session/session-context";
import { formatSettingMm } from "../domain/arch-text";
import { useArchView } from "../hooks/use-arch";
import { updateArchView, updateSection } from "../store/arch-actions";

interface Setting {
  readonly label: string;
  readonly formatValue: (value: number, jaw: Jaw) => string;
  /** True when another value makes another section, which replaces a reopened one. */
  readonly changesSection?: boolean;
}

function formatOffset(offsetMm: number, jaw: Jaw): string {
  if (offsetMm === 0) return "On arch";
  const inward = jaw === "upper" ? "Pal" : "Lin";
  return `${offsetMm > 0 ? "Buc" : inward} ${formatSettingMm(Math.abs(offsetMm))}`;
}

export const SETTINGS: Record<ArchSettingName, Setting> = {
  nerveThicknessMm: { label: "Thickness", formatValue: formatSettingMm },
  buccalOffsetMm: { label: "Offset", formatValue: formatOffset },
  intervalMm: { label: "Interval", formatValue: (valueMm) => formatLengthMm(valueMm, 1) },
  sectionWidthMm: { label: "Width", formatValue: formatSettingMm },
  sectionThicknessMm: {
    label: "Thickness",
    formatValue: (valueMm) => (valueMm === 0 ? "1 voxel" : formatSettingMm(valueMm)),
    changesSection: true,
  },
  sectionTiltDeg: {
    label: "Tilt",
    formatValue: (angleDeg) => `${angleDeg}°`,
    changesSection: true,
  },
};

export function SettingSlider({ name }: { readonly name: ArchSettingName }): ReactElement {
  const session = useSession();
  const value = useArchView(name);
  const jaw = useArchView("jaw");
  const { label, formatValue, changesSection } = SETTINGS[name];
  const applyChange = changesSection ? updateSection : updateArchView;
  return (
    <RulerSlider
      key={name}
      label={label}
      value={value}
      valueText={formatValue(value, jaw)}
      {...ARCH_SETTING_RANGES[name]}
      onChange={(nextValue) => applyChange(session, { [name]: nextValue })}
    />
  );
}
