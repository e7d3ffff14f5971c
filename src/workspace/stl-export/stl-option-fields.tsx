import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { SectionHeading } from "@/components/section-heading";
import { SegmentedControl, type SegmentedOption } from "@/components/segmented-control";
import { SPACING } from "@/theme/tokens";
import type { StlOptions } from "./use-stl-plans";

const STYLE_OPTIONS = [
  {
    value: "smooth",
    label: "Smooth",
    caption: "No voxel steps, at the same size. Best for printing.",
  },
  { value: "exact", label: "Exact", caption: "The voxels themselves, as small blocks." },
] as const;

const DETAIL_OPTIONS = [
  { value: 1, label: "Full", caption: "Uses every voxel of the study." },
  {
    value: 2,
    label: "Reduced",
    caption: "About a quarter of the size. Very thin parts can be lost.",
  },
];

interface OptionFieldProps<Value> {
  readonly label: string;
  readonly options: readonly (SegmentedOption<Value> & { readonly caption: string })[];
  readonly value: Value;
  readonly onChange: (value: Value) => void;
  readonly isDisabled: boolean;
}

function OptionField<Value extends string | number>({
  options,
  isDisabled,
  ...controlProps
}: OptionFieldProps<Value>): ReactElement {
  return (
    <View style={styles.field}>
      <SectionHeading title={controlProps.label} />
      <SegmentedControl
        {...controlProps}
        options={options.map((option) => ({ ...option, isDisabled }))}
      />
      <AppText variant="caption" color="textSecondary">
        {options.find(({ value }) => value === controlProps.value)?.caption}
      </AppText>
    </View>
  );
}

interface StlOptionFieldsProps {
  readonly options: StlOptions;
  readonly onChange: (options: StlOptions) => void;
  readonly isDisabled: boolean;
}

export function StlOptionFields({
  options,
  onChange,
  isDisabled,
}: StlOptionFieldsProps): ReactElement {
  return (
    <View style={styles.fields}>
      <OptionField
        label="Style"
        options={STYLE_OPTIONS}
        value={options.style}
        isDisabled={isDisabled}
        onChange={(style) => onChange({ ...options, style })}
      />
      <OptionField
        label="Detail"
        options={DETAIL_OPTIONS}
        value={options.stride}
        isDisabled={isDisabled}
        onChange={(stride) => onChange({ ...options, stride })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The two fields share a row in a wide sheet.
  fields: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  field: { flexGrow: 1, flexBasis: 240, gap: SPACING.sm },
});
