import Flag from "lucide-react-native/icons/flag";
import PenTool from "lucide-react-native/icons/pen-tool";
import Route from "lucide-react-native/icons/route";
import Ruler from "lucide-react-native/icons/ruler";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ToolButton } from "@/components/tool-button";
import { findArch } from "@/core/arch/arch-view";
import { isOverlayVisible } from "@/core/scene/scene";
import { SPACING } from "@/theme/tokens";
import { ToolRow } from "@/workspace/frame/tool-row";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { useArch, useArchView } from "../hooks/use-arch";
import { selectMode, setOverlayVisible } from "../store/arch-actions";
import { JawControl } from "./jaw-control";

/** Pressing the selected mode returns to navigating. */
export function ModeRow({ hasJawControl }: { readonly hasJawControl: boolean }): ReactElement {
  const session = useSession();
  const { isShort } = useStudyLayout();
  const mode = useArchView("mode");
  const hasArch = useArch() !== undefined;
  const hasLowerArch = useStudyStore((scene) => findArch(scene, "lower") !== undefined);
  const areGuidesVisible = useStudyStore(({ view }) => isOverlayVisible(view, "guides"));
  const toggleMode = (nextMode: "measure" | "nerve"): void =>
    selectMode(session, mode === nextMode ? "navigate" : nextMode);
  return (
    <ToolRow>
      {hasJawControl && <JawControl />}
      <View style={[styles.tools, isShort && styles.narrowTools]}>
        <ToolButton icon={PenTool} label="Draw" onPress={() => selectMode(session, "draw")} />
        <ToolButton
          icon={Ruler}
          label="Measure"
          isSelected={mode === "measure"}
          onPress={() => toggleMode("measure")}
        />
        <ToolButton
          icon={Route}
          label="Nerve"
          isSelected={mode === "nerve"}
          isDisabled={!hasLowerArch}
          onPress={() => toggleMode("nerve")}
        />
        <ToolButton
          icon={Flag}
          label="Guides"
          isSelected={hasArch && areGuidesVisible}
          isDisabled={!hasArch}
          onPress={() => setOverlayVisible(session, "guides", !areGuidesVisible)}
        />
      </View>
    </ToolRow>
  );
}

const styles = StyleSheet.create({
  tools: { flexGrow: 2, flexShrink: 1, flexDirection: "row", gap: SPACING.xs },
  // With wider gaps, the labels would not fit a width of 320 pt.
  narrowTools: { gap: 1, marginRight: -SPACING.xs },
});
