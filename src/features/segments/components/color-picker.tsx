import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { RADII, SPACING } from "@/theme/tokens";

const NAMED_COLORS = {
  Red: "#FF5D5D",
  Amber: "#F59E0B",
  Yellow: "#F0E442",
  Lime: "#A3E635",
  Teal: "#2DD4BF",
  Blue: "#56B4E9",
  Lavender: "#C4B5FD",
  Pink: "#FF6FA5",
  Sand: "#D9C7A3",
  Slate: "#B9C6D6",
  Ice: "#BFEAF2",
  Ivory: "#FFF8E7",
};

interface ColorPickerProps {
  readonly value: string;
  readonly onChange: (color: string) => void;
}

export function ColorPicker({ value, onChange }: ColorPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Color" style={styles.grid}>
      {Object.entries(NAMED_COLORS).map(([name, color]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.cell}
        >
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {color === value && <Icon icon={Check} size={20} color="onAccent" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -SPACING.xs },
  cell: { width: "16.66%", padding: SPACING.xs },
  swatch: { height: 40, alignItems: "center", justifyContent: "center", borderRadius: RADII.field },
});
