import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDot from "lucide-react-native/icons/circle-dot";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { ProgressState } from "@/components/progress-state";
import { SPACING } from "@/theme/tokens";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { getStageIndex, STAGE_NAMES } from "../domain/segment-text";

/** For a finished, the current and a later stage. */
const STAGE_ICONS = [
  { icon: CircleCheck, color: "success" },
  { icon: CircleDot, color: "accent" },
  { icon: Circle, color: "textSecondary" },
] as const;

interface ProposalProgressProps {
  readonly fraction: number;
  readonly onCancel: () => void;
}

/** A side panel has room to list every stage under the bar. */
export function ProposalProgress({ fraction, onCancel }: ProposalProgressProps): ReactElement {
  const { hasSidePanel } = useStudyLayout();
  const currentIndex = getStageIndex(fraction);
  return (
    <View style={styles.panel}>
      <ProgressState stage={STAGE_NAMES[currentIndex]} fraction={fraction} onCancel={onCancel} />
      {hasSidePanel &&
        STAGE_NAMES.map((name, index) => (
          <View key={name} aria-hidden style={styles.stage}>
            <Icon {...STAGE_ICONS[Math.sign(index - currentIndex) + 1]} size={18} />
            <AppText color={index === currentIndex ? "text" : "textSecondary"} style={styles.name}>
              {name}
            </AppText>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
  stage: { flexDirection: "row", alignItems: "center", gap: 10 },
  name: { flex: 1 },
});
