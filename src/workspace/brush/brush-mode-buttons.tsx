import Eraser from "lucide-react-native/icons/eraser";
import Move from "lucide-react-native/icons/move";
import Paintbrush from "lucide-react-native/icons/paintbrush";
import type { ReactElement } from "react";
import { IconButton } from "@/components/icon-button";
import type { BrushMode } from "./brush-store";

const MODE_BUTTONS = {
  navigate: { label: "Navigate", icon: Move },
  paint: { label: "Paint", icon: Paintbrush },
  erase: { label: "Erase", icon: Eraser },
};

interface BrushModeButtonsProps {
  readonly mode: BrushMode;
  readonly onChange: (mode: BrushMode) => void;
  readonly modes?: readonly BrushMode[];
  readonly isDisabled?: boolean;
}

export function BrushModeButtons({
  mode,
  onChange,
  modes = ["navigate", "paint", "erase"],
  isDisabled,
}: BrushModeButtonsProps): ReactElement[] {
  return modes.map((buttonMode) => (
    <IconButton
      key={buttonMode}
      {...MODE_BUTTONS[buttonMode]}
      isSelected={buttonMode === mode}
      isDisabled={isDisabled}
      onPress={() => onChange(buttonMode)}
    />
  ));
}
