import { useContext } from "react";
import { PaneCellContext } from "@/workspace/frame/pane-grid";
import { useSession, useStudyStore } from "@/workspace/session/session-context";

export interface MaximizeControl {
  readonly isMaximized: boolean;
  readonly toggleMaximized: () => void;
}

/** Returns null for a pane that is not in a grid. */
export function useMaximize(onToggle?: () => void): MaximizeControl | null {
  const cellId = useContext(PaneCellContext);
  const { updateView } = useSession();
  const isMaximized = useStudyStore(({ view }) => view.maximizedPaneId === cellId);
  if (cellId === null) return null;
  const toggleMaximized = (): void => {
    onToggle?.();
    updateView({ maximizedPaneId: isMaximized ? null : cellId });
  };
  return { isMaximized, toggleMaximized };
}
