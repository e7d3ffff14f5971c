import CircleDashed from "lucide-react-native/icons/circle-dashed";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { moveCrosshair } from "@/core/scene/crosshair";
import { SPACING } from "@/theme/tokens";
import { useSession } from "@/workspace/session/session-context";
import type { CanalWarning } from "../domain/canal-warnings";

/** Names a part of the canal that the model did not see, and moves the slice to it. */
export function CanalWarningRow({ title, detail, pointMm }: CanalWarning): ReactElement {
  const { updateView } = useSession();
  return (
    <Touchable
      onPress={() => updateView((scene) => moveCrosshair(scene, pointMm))}
      style={styles.row}
    >
      <Icon icon={CircleDashed} size={20} color="warning" />
      <View style={styles.text}>
        <AppText variant="bodyStrong" color="warning" isCompact numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCompact numberOfLines={3}>
          {detail}
        </AppText>
      </View>
      <AppText variant="label" color="accent" isCompact>
        Show
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SPACING.md + 1,
    paddingVertical: 2,
  },
  text: { flex: 1 },
});
