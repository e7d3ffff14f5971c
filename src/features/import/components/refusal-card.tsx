import Ban from "lucide-react-native/icons/ban";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { Icon } from "@/components/icon";
import type { Refusal } from "@/core/dicom/dicom-error";
import { describeRefusal } from "@/core/dicom/refusal-text";
import { useColors } from "@/theme/color-scheme";
import { SPACING } from "@/theme/tokens";

interface RefusalCardProps {
  readonly subject: string;
  readonly refusal: Refusal;
}

export function RefusalCard({ subject, refusal }: RefusalCardProps): ReactElement {
  const colors = useColors();
  const { title, advice } = describeRefusal(refusal);
  return (
    <Card accessible style={[styles.card, { backgroundColor: colors.background }]}>
      <Icon icon={Ban} color="warning" />
      <View style={styles.text}>
        <AppText variant="heading">{subject}</AppText>
        <AppText variant="bodyStrong" color="warning">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {advice}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "flex-start", gap: SPACING.md },
  text: { flex: 1 },
});
