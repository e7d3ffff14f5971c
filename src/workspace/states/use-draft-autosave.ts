import { useEffect } from "react";
import { AppState } from "react-native";
import { useServices } from "@/components/services-context";
import { useShowToast } from "@/components/toast";
import { useSession } from "@/workspace/session/session-context";
import { startDraftAutosave } from "./draft-autosave";

/** Enable it only after an earlier draft was recovered or discarded, because it replaces that draft. */
export function useDraftAutosave(isEnabled: boolean): void {
  const services = useServices();
  const session = useSession();
  const showToast = useShowToast();

  useEffect(() => {
    if (!isEnabled) return undefined;
    const autosave = startDraftAutosave(services, session, () =>
      showToast({
        tone: "danger",
        message:
          "Lamina could not keep a recovery copy. Check this device’s free storage, then save your work.",
      }),
    );
    const subscription = AppState.addEventListener("change", () => void autosave.flush());
    return () => {
      subscription.remove();
      void autosave.stop();
    };
  }, [isEnabled, services, session, showToast]);
}
