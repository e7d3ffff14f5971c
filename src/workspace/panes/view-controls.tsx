import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Move from "lucide-react-native/icons/move";
import Scan from "lucide-react-native/icons/scan";
import X from "lucide-react-native/icons/x";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/icon-button";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import { resetPanes } from "@/core/scene/pane-transform";
import { useColors } from "@/theme/color-scheme";
import { RADII, SIZES } from "@/theme/tokens";
import { useSession } from "@/workspace/session/session-context";
import { PANE_ACTIONS, type PaneActionName } from "./pane-actions";
import { PaneButton } from "./pane-button";

const ICON_SIZE_PT = 19;

const ACTION_BUTTONS = [
  { name: "zoomOut", icon: ZoomOut },
  { name: "zoomIn", icon: ZoomIn },
  { name: "panLeft", icon: ArrowLeft },
  { name: "panUp", icon: ArrowUp },
  { name: "panDown", icon: ArrowDown },
  { name: "panRight", icon: ArrowRight },
] as const;

interface ViewControlsProps {
  readonly paneId: string;
  readonly onAction: (name: PaneActionName) => void;
}

/** Buttons that zoom and pan a maximized pane with one finger. */
export function ViewControls({ paneId, onAction }: ViewControlsProps): ReactElement {
  const colors = useColors();
  const { updateView } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PaneButton
        corner="belowTopRight"
        icon={isOpen ? X : Move}
        label={isOpen ? "Hide zoom buttons" : "Show zoom buttons"}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <View style={[styles.bar, { borderColor: colors.border }]}>
          {ACTION_BUTTONS.map(({ name, icon }) => (
            <IconButton
              key={name}
              icon={icon}
              iconSize={ICON_SIZE_PT}
              label={PANE_ACTIONS[name].label}
              isRepeatable
              onPress={() => onAction(name)}
            />
          ))}
          <IconButton
            icon={Scan}
            iconSize={ICON_SIZE_PT}
            label="Reset view"
            onPress={() => updateView(({ view }) => resetPanes(view, [paneId]))}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: "absolute",
    // Above the scale bar and the corner buttons.
    bottom: SIZES.touchTarget,
    alignSelf: "center",
    flexDirection: "row",
    borderWidth: 1,
    borderRadius: RADII.button,
    backgroundColor: OVERLAY_COLORS.labelBackground,
  },
});
