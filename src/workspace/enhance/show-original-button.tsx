import Eye from "lucide-react-native/icons/eye";
import { useRef, type ReactElement } from "react";
import { ToolButton } from "@/components/tool-button";
import { useSession, useStudyStore } from "../session/session-context";

/** A tap toggles the original; a press and hold shows it until the finger lifts. */
export function ShowOriginalButton({ isDisabled }: { readonly isDisabled: boolean }): ReactElement {
  const { store } = useSession();
  const isShowingOriginal = useStudyStore((state) => state.isShowingOriginal);
  const isHeldRef = useRef(false);
  const setHeld = (isHeld: boolean): void => {
    if (isHeld === isHeldRef.current) return;
    isHeldRef.current = isHeld;
    store.setState({ isShowingOriginal: isHeld });
  };
  return (
    <ToolButton
      icon={Eye}
      label="Show Original"
      isSelected={isShowingOriginal}
      isDisabled={isDisabled}
      onPress={() => store.setState({ isShowingOriginal: !isShowingOriginal })}
      onLongPress={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
    />
  );
}
