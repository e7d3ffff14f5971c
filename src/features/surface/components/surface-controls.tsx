import BrushCleaning from "lucide-react-native/icons/brush-cleaning";
import Crop from "lucide-react-native/icons/crop";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/button";
import { ToolButton } from "@/components/tool-button";
import { getSurfaceStore, updateSurface } from "@/features/surface/store/surface-store";
import { SPACING } from "@/theme/tokens";
import { PlaneControls } from "@/workspace/segments/plane-controls";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { CropControls } from "./crop-controls";
import { ThresholdControls } from "./threshold-controls";

interface SurfaceControlsProps {
  readonly canExport: boolean;
  readonly onExport: () => void;
}

export function SurfaceControls({ canExport, onExport }: SurfaceControlsProps): ReactElement {
  const session = useSession();
  const surfaceStore = getSurfaceStore(session);
  const isCropping = useStore(surfaceStore, (state) => state.isCropping);
  const plane = useStudyStore(({ view }) => view.surface.plane);
  const removesSmallParts = useStudyStore(({ view }) => view.surface.removesSmallParts);
  return (
    <>
      <PlaneControls kind={plane} onChange={(kind) => updateSurface(session, { plane: kind })} />
      {isCropping ? <CropControls /> : <ThresholdControls />}
      <View style={styles.actions}>
        <ToolButton
          icon={Crop}
          label="Crop"
          isSelected={isCropping}
          onPress={() => surfaceStore.setState({ isCropping: !isCropping })}
        />
        <ToolButton
          icon={BrushCleaning}
          label="Remove small parts"
          isSelected={removesSmallParts}
          onPress={() => updateSurface(session, { removesSmallParts: !removesSmallParts })}
        />
        <Button
          label="Export STL"
          size="medium"
          isCompact
          isDisabled={!canExport}
          onPress={onExport}
          style={styles.exportButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    marginTop: SPACING.xs,
  },
  exportButton: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
