import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/button";
import { Sheet } from "@/components/sheet";
import { setCameraAngles, STANDARD_VIEWS } from "@/core/scene/camera";
import { resetPanes } from "@/core/scene/pane-transform";
import type { ViewState } from "@/core/study/records/view-state";
import { SPACING } from "@/theme/tokens";
import { useSession } from "@/workspace/session/session-context";

interface StandardViewsSheetProps {
  readonly paneId: string;
  readonly onClose: () => void;
}

export function StandardViewsSheet({ paneId, onClose }: StandardViewsSheetProps): ReactElement {
  const { updateView } = useSession();
  const applyAndClose = (update: (view: ViewState) => ViewState): void => {
    updateView(({ view }) => update(view));
    onClose();
  };
  return (
    <Sheet title="Standard views" onClose={onClose}>
      <View style={styles.grid}>
        {STANDARD_VIEWS.map(({ name, angles }) => (
          <Button
            key={name}
            label={name}
            variant="secondary"
            size="medium"
            onPress={() => applyAndClose((view) => setCameraAngles(view, paneId, angles))}
            style={styles.button}
          />
        ))}
      </View>
      <Button
        label="Reset 3D view"
        icon={RotateCcw}
        variant="plain"
        size="medium"
        onPress={() => applyAndClose((view) => resetPanes(view, [paneId]))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1, flexBasis: "40%" },
});
