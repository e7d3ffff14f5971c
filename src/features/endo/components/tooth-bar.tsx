import AlignCenterVertical from "lucide-react-native/icons/align-center-vertical";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { ToolButton } from "@/components/tool-button";
import { Touchable } from "@/components/touchable";
import { describeTooth } from "@/core/endo/endo-text";
import { getAlignedFrame } from "@/core/endo/tooth-planes";
import { formatCount } from "@/core/format/quantities";
import type { EndoTooth } from "@/core/study/records/endo";
import { SPACING } from "@/theme/tokens";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { useMaskStatus } from "../hooks/use-tooth-records";
import { showSheet, updateEndoView } from "../store/endo-store";

function ViewSwitches({ tooth }: { readonly tooth: EndoTooth }): ReactElement {
  const session = useSession();
  const hasMasks = useMaskStatus(tooth) !== undefined;
  const isAligned = useStudyStore(({ view }) => getAlignedFrame(tooth, view.endo) !== undefined);
  const areMasksVisible = useStudyStore(({ view }) => view.endo.areMasksVisible) && hasMasks;
  return (
    <View style={styles.switches}>
      <ToolButton
        icon={AlignCenterVertical}
        label="Align"
        isSelected={isAligned}
        isDisabled={!tooth.frame}
        onPress={() => updateEndoView(session, { isAligned: !isAligned })}
      />
      <ToolButton
        icon={areMasksVisible ? Eye : EyeOff}
        label="Masks"
        isSelected={areMasksVisible}
        isDisabled={!hasMasks}
        onPress={() => updateEndoView(session, { areMasksVisible: !areMasksVisible })}
      />
    </View>
  );
}

interface ToothBarProps {
  readonly tooth: EndoTooth | undefined;
}

/** Names the open tooth and opens the list of teeth. Without any tooth it shows nothing. */
export function ToothBar({ tooth }: ToothBarProps): ReactElement | null {
  const session = useSession();
  const toothCount = useStudyStore(({ document }) => document.teeth.length);
  if (toothCount === 0) return null;
  const title = tooth
    ? describeTooth(tooth)
    : `${formatCount(toothCount, "tooth", "teeth")} in this study`;
  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={`${title}. List of teeth`}
        onPress={() => showSheet(session, { kind: "teeth" })}
        style={styles.listButton}
      >
        <AppText variant="value" isCompact numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
      {tooth && <ViewSwitches tooth={tooth} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  listButton: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  title: { flexShrink: 1 },
  switches: { flexDirection: "row", gap: SPACING.xs, minWidth: 104 },
});
