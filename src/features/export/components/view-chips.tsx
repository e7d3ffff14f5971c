import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/chip";
import type { Scene } from "@/core/scene/scene";
import { SPACING } from "@/theme/tokens";
import { isViewAvailable, VIEW_LABELS, type ViewName } from "../domain/export-options";
import { OptionGroup } from "./option-group";

/** The study screen that makes each view that a new study lacks. */
const SOURCE_SCREENS = [
  { viewName: "sections", screenName: "Arch" },
  { viewName: "segments", screenName: "Segments" },
  { viewName: "tooth", screenName: "Endo" },
] as const;

interface ViewChipsProps<Name extends ViewName> {
  readonly title: string;
  readonly role: "checkbox" | "radio";
  readonly scene: Scene;
  readonly names: readonly Name[];
  readonly selectedNames: readonly ViewName[];
  readonly onPress: (name: Name) => void;
}

function describeUnavailableViews(scene: Scene, names: readonly ViewName[]): string | undefined {
  const screenNames = SOURCE_SCREENS.filter(
    ({ viewName }) => names.includes(viewName) && !isViewAvailable(scene, viewName),
  ).map(({ screenName }) => screenName);
  const lastName = screenNames.pop();
  if (!lastName) return undefined;
  return `Dimmed views are made in ${screenNames.length > 0 ? `${screenNames.join(", ")} and ` : ""}${lastName}.`;
}

export function ViewChips<Name extends ViewName>({
  title,
  role,
  scene,
  names,
  selectedNames,
  onPress,
}: ViewChipsProps<Name>): ReactElement {
  return (
    <OptionGroup title={title} footnote={describeUnavailableViews(scene, names)}>
      <View
        role={role === "radio" ? "radiogroup" : "group"}
        aria-label={title}
        style={styles.chips}
      >
        {names.map((name) => (
          <Chip
            key={name}
            role={role}
            label={VIEW_LABELS[name]}
            isSelected={selectedNames.includes(name)}
            isDisabled={!isViewAvailable(scene, name)}
            onPress={() => onPress(name)}
          />
        ))}
      </View>
    </OptionGroup>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
});
