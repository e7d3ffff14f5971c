import { findArch } from "@/core/arch/arch-view";
import { buildPanoramaContent, type PanoramaContent } from "@/core/arch/panorama-content";
import { getCurrentSection } from "@/core/arch/section";
import { buildSectionContent } from "@/core/arch/section-content";
import type { Vec3 } from "@/core/geometry/vector";
import { convertPatientToScreen } from "@/core/geometry/viewport";
import { createRenderer, type Renderer } from "@/core/rendering/renderer";
import type { ViewContent } from "@/core/scene/scene";
import type { SliceContent } from "@/core/scene/slice-content";
import type { Arch } from "@/core/study/records/arch";
import { updateArchView } from "@/features/arch/store/arch-actions";
import { PointerController } from "@/workspace/gestures/pointer-controller";
import type { PointerTool } from "@/workspace/gestures/pointer-tool";
import { createStudySession, type StudySession } from "@/workspace/session/study-session";
import { createJawArch } from "./builders/jaw-phantom";
import { createPhantomVolume } from "./builders/phantom-volume";
import { setUpGpuRoot } from "./shared-gpu-root";

export const PANE_SIZE = { widthPt: 600, heightPt: 600 };

/** Returns a factory of sessions in which the jaw phantom's lower arch is proposed. */
export function setUpArchSessions(): () => StudySession {
  const getRoot = setUpGpuRoot();
  let renderer: Renderer;
  beforeAll(async () => {
    renderer = createRenderer(
      await createPhantomVolume(getRoot(), ([x]) => x, { spacingMm: [4, 4, 3] }),
    );
  });
  return () => {
    const session = createStudySession(renderer, 1, new AbortController().signal);
    updateArchView(session, { proposals: [createJawArch({ source: "auto", isProposed: true })] });
    return session;
  };
}

export function getArch({ store }: StudySession): Arch {
  const arch = findArch(store.getState());
  if (!arch) throw new Error("The open jaw has no arch");
  return arch;
}

export function getPanorama(session: StudySession): PanoramaContent {
  return buildPanoramaContent(session.store.getState(), getArch(session), PANE_SIZE);
}

export function getSection(session: StudySession): SliceContent {
  const scene = session.store.getState();
  return buildSectionContent(
    scene,
    getCurrentSection(scene.view.arch, getArch(session)),
    PANE_SIZE,
  );
}

/** Moves one finger through points of the content's plane, and lifts it. One point is a tap. */
export function touchPane<Content extends ViewContent>(
  content: Content,
  tool: PointerTool<Content>,
  ...pathMm: Vec3[]
): void {
  const { viewport } = content.spec;
  const controller = new PointerController({
    onFeedback: () => undefined,
    onDoubleTap: () => undefined,
  });
  const pathPt = pathMm.map((pointMm) => convertPatientToScreen(viewport, pointMm));
  controller.startTouch(pathPt[0], viewport, (pointer) => tool(pointer, content));
  for (const pointPt of pathPt) controller.moveTouch(pointPt, viewport);
  controller.endTouch(pathPt[pathPt.length - 1], viewport);
}
