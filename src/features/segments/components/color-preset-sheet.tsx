import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { Sheet } from "@/components/sheet";
import { ANATOMY_LABELS } from "@/core/inference/anatomy/anatomy-proposal";
import { SEGMENT_COLOR_PRESETS } from "@/core/settings/segment-colors";
import type { Segment } from "@/core/study/records/segment";
import { SPACING } from "@/theme/tokens";
import { ColorSwatch } from "@/workspace/segments/color-swatch";
import { useSession } from "@/workspace/session/session-context";
import { updateAnatomySegments } from "../domain/segment-edits";

export function ColorPresetSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const { editDocument } = useSession();

  function applyColors(colors: Record<Segment["label"], string>): void {
    editDocument((document) =>
      updateAnatomySegments(document, (segment) => ({ ...segment, color: colors[segment.label] })),
    );
    onClose();
  }

  return (
    <Sheet title="Color presets" onClose={onClose}>
      <ListGroup footnote="Recolors every segment in the list. The default is in Settings.">
        {Object.values(SEGMENT_COLOR_PRESETS).map(({ title, colors }) => (
          <ListRow
            key={title}
            title={title}
            onPress={() => applyColors(colors)}
            trailing={
              <View style={styles.swatches}>
                {ANATOMY_LABELS.map((label) => (
                  <ColorSwatch key={label} color={colors[label]} />
                ))}
              </View>
            }
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: "row", gap: SPACING.xs },
});
