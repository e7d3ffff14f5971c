import { useEffect, useEffectEvent, useState } from "react";
import { useServices } from "@/components/services-context";
import { useSetting } from "@/components/settings-context";
import { openSession } from "./open-session";
import { registerOpenSession } from "./open-session-provider";
import type { StudySession } from "./study-session";
import { ensureThumbnail } from "./study-thumbnail";

type LoaderState =
  | { readonly status: "opening"; readonly fraction: number }
  | { readonly status: "open"; readonly session: StudySession }
  | { readonly status: "failed"; readonly error: unknown };

const INITIAL_STATE: LoaderState = { status: "opening", fraction: 0 };

interface SessionLoader {
  readonly state: LoaderState;
  readonly retryOpening: () => void;
}

/** Opens a study, and closes it on unmount. */
export function useSessionLoader(studyId: string): SessionLoader {
  const services = useServices();
  const decimalCount = useSetting("decimalCount");
  const [state, setState] = useState<LoaderState>(INITIAL_STATE);
  const [attemptIndex, setAttemptIndex] = useState(0);

  const loadSession = useEffectEvent(async (signal: AbortSignal) => {
    // The upload can still report progress after another part of the opening has failed.
    const onProgress = (fraction: number): void =>
      setState((current) => (current.status === "opening" ? { ...current, fraction } : current));
    const session = await openSession(services, { studyId, decimalCount }, { signal, onProgress });
    registerOpenSession(session);
    setState({ status: "open", session });
    // Without a thumbnail the Library shows its placeholder, and the next opening tries again.
    ensureThumbnail(services, session).catch(() => undefined);
  });

  useEffect(() => {
    const controller = new AbortController();
    loadSession(controller.signal).catch((error: unknown) => {
      if (!controller.signal.aborted) setState({ status: "failed", error });
    });
    return () => controller.abort();
  }, [studyId, attemptIndex]);

  const retryOpening = (): void => {
    setState(INITIAL_STATE);
    setAttemptIndex(attemptIndex + 1);
  };
  return { state, retryOpening };
}
