import Save from "lucide-react-native/icons/save";
import type { ReactElement } from "react";
import { IconButton } from "@/components/icon-button";
import { useSession } from "@/workspace/session/session-context";
import { getStatesStore } from "./states-store";

export function SaveStateButton(): ReactElement {
  const statesStore = getStatesStore(useSession());
  return (
    <IconButton
      icon={Save}
      label="Save State"
      onPress={() => statesStore.setState({ isSheetOpen: true })}
    />
  );
}
