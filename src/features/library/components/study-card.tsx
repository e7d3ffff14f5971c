import Ellipsis from "lucide-react-native/icons/ellipsis";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Card } from "@/components/card";
import { IconButton } from "@/components/icon-button";
import { Touchable } from "@/components/touchable";
import type { Study } from "@/core/study/records/study";
import { useColors } from "@/theme/color-scheme";
import { SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";
import { SavedStateRows } from "@/workspace/states/saved-state-rows";
import type { StudyAction } from "../domain/study-action";
import { StudySummary } from "./study-summary";
import { SwipeToRemove } from "./swipe-to-remove";

export interface StudyHandlers {
  readonly onOpen: (study: Study, stateId?: string) => void;
  readonly onAction: (action: StudyAction) => void;
}

interface StudyCardProps extends StudyHandlers {
  readonly study: Study;
}

/** A study with its saved states under it, or beside it where two columns fit. */
export const StudyCard = memo(function StudyCard({
  study,
  onOpen,
  onAction,
}: StudyCardProps): ReactElement {
  const colors = useColors();
  const { isNarrow, hasTwoColumns } = useWindowLayout();
  return (
    <SwipeToRemove onRemove={() => onAction({ kind: "remove", study })}>
      <Card style={[styles.card, hasTwoColumns && styles.columns]}>
        <View style={[styles.header, hasTwoColumns && styles.headerColumn]}>
          <Touchable onPress={() => onOpen(study)} style={styles.fill}>
            <StudySummary study={study} />
          </Touchable>
          <IconButton
            icon={Ellipsis}
            label={`Options for ${study.label}`}
            color="textSecondary"
            onPress={() => onAction({ kind: "menu", study })}
            style={isNarrow && styles.cornerButton}
          />
        </View>
        <View style={hasTwoColumns && [styles.statesColumn, { borderColor: colors.border }]}>
          <SavedStateRows
            study={study}
            onRestore={(stateId) => onOpen(study, stateId)}
            hasLeadingDivider={!hasTwoColumns}
            placeholder={
              hasTwoColumns && (
                <AppText color="textSecondary" align="center">
                  No saved states
                </AppText>
              )
            }
          />
        </View>
      </Card>
    </SwipeToRemove>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  columns: { flexDirection: "row", gap: SPACING.md },
  header: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.sm },
  headerColumn: { width: "52%", alignSelf: "flex-start" },
  statesColumn: { flex: 1, justifyContent: "center", paddingLeft: SPACING.lg, borderLeftWidth: 1 },
  fill: { flex: 1 },
  cornerButton: { position: "absolute", top: SPACING.xs, right: 0 },
});
