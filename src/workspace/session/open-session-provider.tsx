import type { ReactElement, ReactNode } from "react";
import { createStore, useStore } from "zustand";
import { OverlayHost } from "@/components/overlay-host";
import { SessionContext } from "./session-context";
import type { StudySession } from "./study-session";

/** The sessions of the mounted Study routes, the topmost last. */
const openSessionsStore = createStore<readonly StudySession[]>(() => []);

export function registerOpenSession(session: StudySession): void {
  openSessionsStore.setState((sessions) => [...sessions, session], true);
  session.signal.addEventListener("abort", () =>
    openSessionsStore.setState((sessions) => sessions.filter((other) => other !== session), true),
  );
}

/** Provides the open study to a route that is pushed above the Study route. */
export function OpenSessionProvider({
  children,
}: {
  readonly children: ReactNode;
}): ReactElement | null {
  const session = useStore(openSessionsStore, (sessions) => sessions.at(-1));
  if (!session) return null;
  return (
    <SessionContext value={session}>
      <OverlayHost>{children}</OverlayHost>
    </SessionContext>
  );
}
