import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactElement } from "react";
import { PaneButton } from "@/workspace/panes/pane-button";
import { useSession } from "@/workspace/session/session-context";
import { useArch, useArchView } from "../hooks/use-arch";
import { getArchStore, type OptionsPanel } from "../store/arch-store";

const LABELS = { panorama: "Panorama options", axial: "Axial options", section: "Section options" };

/** In a pane's corner. It swaps the screen's controls for that pane's options, and back. */
export function OptionsButton({ panel }: { readonly panel: OptionsPanel }): ReactElement | null {
  const archStore = getArchStore(useSession());
  const arch = useArch();
  const mode = useArchView("mode");
  if (!arch || mode === "draw") return null;
  return (
    <PaneButton
      corner="bottomLeft"
      icon={SlidersHorizontal}
      label={LABELS[panel]}
      onPress={() =>
        archStore.setState(({ openPanel }) => ({ openPanel: openPanel === panel ? null : panel }))
      }
    />
  );
}
