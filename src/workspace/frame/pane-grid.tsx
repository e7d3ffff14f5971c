import { createContext, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/theme/color-scheme";
import { useStudyStore } from "@/workspace/session/session-context";

/** The id of the grid cell around a pane; null where the pane cannot be maximized. */
export const PaneCellContext = createContext<string | null>(null);

interface PaneGridProps<CellId extends string> {
  readonly rows: readonly (readonly CellId[])[];
  /** The rows' relative heights; equal by default. */
  readonly rowFlexes?: readonly number[];
  readonly renderPane: (cellId: CellId) => ReactNode;
}

/** Tiles panes, or shows the maximized one alone. */
export function PaneGrid<CellId extends string>({
  rows,
  rowFlexes,
  renderPane,
}: PaneGridProps<CellId>): ReactElement {
  const colors = useColors();
  const maximizedPaneId = useStudyStore(({ view }) => view.maximizedPaneId);
  const cellIds = rows.flat();
  const hasMaximizedPane = cellIds.some((cellId) => cellId === maximizedPaneId);

  const renderRow = (row: readonly CellId[], rowIndex: number): ReactElement | null => {
    const visibleIds = hasMaximizedPane ? row.filter((cellId) => cellId === maximizedPaneId) : row;
    if (visibleIds.length === 0) return null;
    const flex = rowFlexes && !hasMaximizedPane ? rowFlexes[rowIndex] : 1;
    return (
      <View key={rowIndex} style={[styles.row, { flex }]}>
        {visibleIds.map((cellId) => (
          <PaneCellContext key={cellId} value={cellIds.length > 1 ? cellId : null}>
            <View style={styles.cell}>{renderPane(cellId)}</View>
          </PaneCellContext>
        ))}
      </View>
    );
  };
  return (
    <View style={[styles.grid, { backgroundColor: colors.border }]}>{rows.map(renderRow)}</View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, gap: 1 },
  row: { flexDirection: "row", gap: 1 },
  cell: { flex: 1 },
});
