import { createContext, useContext } from "react";
import { useStore } from "zustand";
import type { StudySession } from "./study-session";
import type { StudyStoreState } from "./study-store";

export const SessionContext = createContext<StudySession | null>(null);

export function useSession(): StudySession {
  const session = useContext(SessionContext);
  if (!session) throw new Error("useSession was called outside SessionContext");
  return session;
}

/** `selector` must return a stable value: wrap one that builds an object in `useShallow`. */
export function useStudyStore<Value>(selector: (state: StudyStoreState) => Value): Value {
  return useStore(useSession().store, selector);
}
