import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Icon, type IconComponent } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { formatTraceLength, TRACE_LENGTH_CAVEAT, TRACE_LENGTH_LABEL } from "@/core/endo/endo-text";
import type { CanalTrace } from "@/core/study/records/endo";
import { useColors } from "@/theme/color-scheme";
import { RADII, SPACING } from "@/theme/tokens";
import { useStudyStore } from "@/workspace/session/session-context";

const TRACE_HINT = "Tap along the canal, in any pane and slice.";

interface TraceCardProps {
  readonly trace: CanalTrace;
  readonly color: string;
  /** After the name, to show what a press does. */
  readonly icon?: IconComponent;
  /** When defined, the card is a radio button. */
  readonly isSelected?: boolean;
  readonly onPress: () => void;
}

function Caption({ text }: { readonly text: string }): ReactElement {
  return (
    <AppText
      variant="caption"
      color="textSecondary"
      isCompact
      numberOfLines={2}
      style={styles.text}
    >
      {text}
    </AppText>
  );
}

export function TraceCard({
  trace,
  color,
  icon,
  isSelected,
  onPress,
}: TraceCardProps): ReactElement {
  const colors = useColors();
  const lengthText = useStudyStore(({ decimalCount }) => formatTraceLength(trace, decimalCount));
  const hasLength = trace.pointsMm.length > 1;
  const description = hasLength
    ? `${TRACE_LENGTH_LABEL} ${lengthText}. ${TRACE_LENGTH_CAVEAT}`
    : TRACE_HINT;
  return (
    <Touchable
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={`${trace.name}, ${description}`}
      onPress={onPress}
      style={[
        styles.card,
        {
          backgroundColor: colors.surfaceMuted,
          borderColor: isSelected ? colors.accent : colors.surfaceMuted,
        },
      ]}
    >
      <View style={styles.heading}>
        <View style={[styles.swatch, { backgroundColor: color }]} />
        <AppText variant="bodyStrong" isCompact style={styles.text}>
          {trace.name}
        </AppText>
        {icon && <Icon icon={icon} size={16} color="textSecondary" />}
        <AppText variant="largeValue" align="right" style={styles.length}>
          {hasLength && lengthText}
        </AppText>
      </View>
      <View style={styles.captions}>
        {(hasLength ? [TRACE_LENGTH_CAVEAT, TRACE_LENGTH_LABEL] : [TRACE_HINT]).map((caption) => (
          <Caption key={caption} text={caption} />
        ))}
      </View>
    </Touchable>
  );
}

export function EmptyTraceCard(): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.card, { borderColor: colors.border }]}>
      <AppText variant="bodyStrong" isCompact>
        Trace a canal
      </AppText>
      <Caption text={TRACE_HINT} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 58,
    justifyContent: "center",
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  heading: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  swatch: { width: 10, height: 10, borderRadius: RADII.pill },
  text: { flexShrink: 1 },
  length: { flexGrow: 1, flexShrink: 0 },
  captions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.xs,
  },
});
