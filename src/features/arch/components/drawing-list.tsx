import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Icon } from "@/components/icon";
import { ListRow } from "@/components/list-row";
import { SectionHeading } from "@/components/section-heading";
import { pinSection } from "@/core/arch/arch-view";
import { listSectionDrawings } from "@/core/arch/section-drawings";
import { formatSectionTitle } from "@/core/arch/section-text";
import { SPACING } from "@/theme/tokens";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { getCommittedAnnotations } from "@/workspace/session/study-store";
import { formatDrawingCount } from "../domain/arch-text";

/** The sections of both jaws that have drawings. Pressing one reopens it. */
export function DrawingList(): ReactElement {
  const { updateView } = useSession();
  const drawings = listSectionDrawings(useStudyStore(getCommittedAnnotations));
  return (
    <View style={styles.list}>
      <SectionHeading title="Drawings" />
      {drawings.map(({ section, annotations }) => (
        <ListRow
          key={annotations[0].id}
          leading={<Icon icon={Pencil} size={18} color="warning" />}
          title={formatSectionTitle(section.location)}
          value={formatDrawingCount(annotations)}
          onPress={() => updateView((scene) => pinSection(scene, section))}
        />
      ))}
      {drawings.length === 0 && (
        <AppText variant="caption" color="textSecondary" style={styles.empty}>
          Measure on a section, and it is listed here.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: SPACING.xs },
  empty: { marginTop: SPACING.xs },
});
