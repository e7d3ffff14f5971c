import UserRound from "lucide-react-native/icons/user-round";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { formatPatientName, type PatientDetails } from "@/core/dicom/scanning/patient-details";
import { formatDate } from "@/core/format/dates";
import { useColors } from "@/theme/color-scheme";
import { RADII, SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";

export function PatientHeader({ patient }: { readonly patient: PatientDetails }): ReactElement {
  const colors = useColors();
  const { isNarrow } = useWindowLayout();
  const birthText = patient.birthDate ? `Born ${formatDate(patient.birthDate)}` : "No birth date";
  return (
    <View style={styles.header}>
      {!isNarrow && (
        <View style={[styles.avatar, { backgroundColor: colors.accentSurface }]}>
          <Icon icon={UserRound} color="accent" />
        </View>
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {formatPatientName(patient.name) || "Unnamed patient"}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {patient.id ? `${birthText} · ID\u00A0${patient.id}` : birthText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", gap: SPACING.md, paddingTop: SPACING.xs },
  avatar: { padding: 10, borderRadius: RADII.pill },
  text: { flex: 1 },
});
