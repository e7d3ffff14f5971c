import CircleDashed from "lucide-react-native/icons/circle-dashed";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { formatLengthMm } from "@/core/format/quantities";
import { computeDistance, interpolatePoints } from "@/core/geometry/vector";
import { moveCrosshair } from "@/core/scene/crosshair";
import type { CanalBridge } from "@/core/study/records/segment";
import { SPACING } from "@/theme/tokens";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { CANAL_NAMES } from "../domain/segment-text";

/** Names a stretch of canal that the model did not see, and moves the slice to it. */
export function BridgeRow({ bridge }: { readonly bridge: CanalBridge }): ReactElement {
  const { updateView } = useSession();
  const decimalCount = useStudyStore((state) => state.decimalCount);
  const { side, startMm, endMm } = bridge;
  const lengthText = formatLengthMm(computeDistance(startMm, endMm), decimalCount);
  const centerMm = interpolatePoints(startMm, endMm, 0.5);
  return (
    <Touchable
      onPress={() => updateView((scene) => moveCrosshair(scene, centerMm))}
      style={styles.row}
    >
      <Icon icon={CircleDashed} size={20} color="warning" />
      <AppText variant="caption" color="warning" style={styles.text}>
        {`${CANAL_NAMES[side]}: ${lengthText} bridged, not seen`}
      </AppText>
      <AppText variant="label" color="accent">
        Show
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: 10, paddingHorizontal: SPACING.md },
  text: { flex: 1 },
});
