import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { getTraceColor } from "@/core/endo/trace-shapes";
import type { CanalTrace } from "@/core/study/records/endo";
import { SPACING } from "@/theme/tokens";
import { TraceCard } from "./trace-card";

export interface TraceListProps {
  readonly traces: readonly CanalTrace[];
  readonly selectedTrace: CanalTrace;
  readonly onSelect: (trace: CanalTrace) => void;
}

export function TraceList({ traces, selectedTrace, onSelect }: TraceListProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Canal traces" style={styles.list}>
      {traces.map((trace, traceIndex) => (
        <TraceCard
          key={trace.id}
          trace={trace}
          color={getTraceColor(traceIndex)}
          isSelected={trace === selectedTrace}
          onPress={() => onSelect(trace)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
