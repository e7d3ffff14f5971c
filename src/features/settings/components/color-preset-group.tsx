import type { ReactElement } from "react";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { RadioIndicator } from "@/components/radio-indicator";
import { useSetting, useSettingsStore } from "@/components/settings-context";
import { SEGMENT_COLOR_PRESET_NAMES, SEGMENT_COLOR_PRESETS } from "@/core/settings/segment-colors";
import { ColorPresetPreview } from "./color-preset-preview";

export function ColorPresetGroup(): ReactElement {
  const settingsStore = useSettingsStore();
  const selectedName = useSetting("segmentColorPreset");
  return (
    <ListGroup
      title="Segment colors"
      footnote="New segments take these colors. In Segments you can change each one."
    >
      {SEGMENT_COLOR_PRESET_NAMES.map((name) => (
        <ListRow
          key={name}
          role="radio"
          isChecked={name === selectedName}
          leading={<ColorPresetPreview presetName={name} />}
          title={SEGMENT_COLOR_PRESETS[name].title}
          trailing={<RadioIndicator isSelected={name === selectedName} />}
          onPress={() => settingsStore.setState({ segmentColorPreset: name })}
        />
      ))}
    </ListGroup>
  );
}
