import Axis3d from "lucide-react-native/icons/axis-3d";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { Touchable } from "@/components/touchable";
import { describeTooth } from "@/core/endo/endo-text";
import { getAlignedFrame } from "@/core/endo/tooth-planes";
import { formatCount } from "@/core/format/quantities";
import type { EndoTooth } from "@/core/study/records/endo";
import { SPACING } from "@/theme/tokens";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { useMaskStatus } from "../hooks/use-tooth-records";
import { updateEndoView } from "../store/endo-store";
import { ToothListSheet } from "./tooth-list-sheet";

function ViewSwitches({ tooth }: { readonly tooth: EndoTooth }): ReactElement {
  const session = useSession();
  const hasMasks = useMaskStatus(tooth) !== undefined;
  const isAligned = useStudyStore(({ view }) => getAlignedFrame(tooth, view.endo) !== undefined);
  const areMasksVisible = useStudyStore(({ view }) => view.endo.areMasksVisible) && hasMasks;
  return (
    <>
      <IconButton
        icon={Axis3d}
        iconSize={20}
        label="Align to tooth axis"
        isSelected={isAligned}
        isDisabled={!tooth.frame}
        onPress={() => updateEndoView(session, { isAligned: !isAligned })}
      />
      <IconButton
        icon={areMasksVisible ? Eye : EyeOff}
        iconSize={20}
        label="Show masks"
        isSelected={areMasksVisible}
        isDisabled={!hasMasks}
        onPress={() => updateEndoView(session, { areMasksVisible: !areMasksVisible })}
      />
    </>
  );
}

/** Names the open tooth and opens the list of teeth. Without any tooth it shows nothing. */
export function ToothBar({
  tooth,
}: {
  readonly tooth: EndoTooth | undefined;
}): ReactElement | null {
  const toothCount = useStudyStore(({ document }) => document.teeth.length);
  if (toothCount === 0) return null;
  return (
    <View style={styles.bar}>
      <ToothListButton
        title={
          tooth
            ? describeTooth(tooth)
            : `${formatCount(toothCount, "tooth", "teeth")} in this study`
        }
      />
      {tooth && <ViewSwitches tooth={tooth} />}
    </View>
  );
}

function ToothListButton({ title }: { readonly title: string }): ReactElement {
  const [isListOpen, setIsListOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${title}. List of teeth`}
        onPress={() => setIsListOpen(true)}
        style={styles.listButton}
      >
        <AppText variant="value" isCompact adjustsFontSizeToFit style={styles.title}>
          {title}
        </AppText>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
      {isListOpen && <ToothListSheet onClose={() => setIsListOpen(false)} />}
    </>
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
});
