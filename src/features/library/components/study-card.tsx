import Ellipsis from "lucide-react-native/icons/ellipsis";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Badge } from "@/components/badge";
import { Card } from "@/components/card";
import { IconButton } from "@/components/icon-button";
import { Thumbnail } from "@/components/thumbnail";
import { Touchable } from "@/components/touchable";
import { formatDimensions, formatVoxelSize } from "@/core/format/grid-size";
import type { Study } from "@/core/study/records/study";
import { SPACING } from "@/theme/tokens";
import { SavedStateRows } from "@/workspace/states/saved-state-rows";
import type { StudyAction } from "../domain/study-action";
import { formatScanDate } from "../domain/study-text";
import { useNeedsSource } from "../hooks/use-needs-source";
import { useStudyThumbnail } from "../hooks/use-study-thumbnail";
import { SwipeToRemove } from "./swipe-to-remove";

export interface StudyHandlers {
  readonly onOpen: (study: Study, stateId?: string) => void;
  readonly onAction: (action: StudyAction) => void;
}

interface StudyCardProps extends StudyHandlers {
  readonly study: Study;
}

export const StudyCard = memo(function StudyCard({
  study,
  onOpen,
  onAction,
}: StudyCardProps): ReactElement {
  const thumbnailUri = useStudyThumbnail(study);
  const needsSource = useNeedsSource(study);
  const isReduced = study.downsampleFactor > 1;
  return (
    <SwipeToRemove onRemove={() => onAction({ kind: "remove", study })}>
      <Card style={styles.card}>
        <View style={styles.header}>
          <Touchable onPress={() => onOpen(study)} style={styles.summary}>
            <Thumbnail uri={thumbnailUri} />
            <View style={styles.text}>
              <AppText variant="heading" numberOfLines={2}>
                {study.label}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {formatScanDate(study)}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {`${formatDimensions(study.dims)} · ${formatVoxelSize(study.spacingMm)}`}
              </AppText>
              {(needsSource || isReduced || study.isSynthetic) && (
                <View style={styles.badges}>
                  {study.isSynthetic && <Badge label="Synthetic" />}
                  {isReduced && <Badge label="Reduced resolution" tone="warning" />}
                  {needsSource && (
                    <Badge label="Reselect source" tone="warning" icon={TriangleAlert} />
                  )}
                </View>
              )}
            </View>
          </Touchable>
          <IconButton
            icon={Ellipsis}
            label={`Options for ${study.label}`}
            color="textSecondary"
            onPress={() => onAction({ kind: "menu", study })}
          />
        </View>
        <SavedStateRows study={study} onRestore={(stateId) => onOpen(study, stateId)} />
      </Card>
    </SwipeToRemove>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  header: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.sm },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.xs, marginTop: 6 },
});
