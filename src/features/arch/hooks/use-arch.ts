import { useStore } from "zustand";
import { findArch } from "@/core/arch/arch-view";
import type { Arch } from "@/core/study/records/arch";
import type { ArchView } from "@/core/study/records/arch-view";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { getArchStore } from "../store/arch-store";

/** Returns the open jaw's arch, which keeps its identity during a drag. */
export function useArch(): Arch | undefined {
  return useStudyStore(({ view, document, previewBase }) =>
    findArch({ view, document: previewBase ?? document }),
  );
}

/** Returns the arch being drawn once it has a curve. */
export function useDrawnArch(): Arch | undefined {
  const arch = useArch();
  const draftId = useStore(getArchStore(useSession()), ({ draftArch }) => draftArch?.id);
  return arch?.id === draftId ? arch : undefined;
}

export function useArchView<Name extends keyof ArchView>(name: Name): ArchView[Name] {
  return useStudyStore(({ view }) => view.arch[name]);
}

export function useIsSeriesShown(): boolean {
  const { isTablet } = useStudyLayout();
  return useArchView("isSeriesShown") ?? isTablet;
}

/** In portrait, the status of an accepted arch gives its room to the panes while a tool is in use. */
export function useIsStatusNeeded(): boolean {
  const arch = useArch();
  return useArchView("mode") === "navigate" || arch?.isProposed === true;
}

/** Returns -1 when no control point of `arch` is selected. */
export function useSelectedPointIndex(arch: Arch | undefined): number {
  return useStore(getArchStore(useSession()), ({ selectedPointMm }) =>
    arch && selectedPointMm ? arch.pointsMm.indexOf(selectedPointMm) : -1,
  );
}
