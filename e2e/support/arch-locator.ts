/** Finds patient points on the Arch screen at any size, as a user's eye would. */
import type { Page } from "@playwright/test";
import { z } from "zod";
import { convertPatientToArch, getArchCurve } from "@/core/arch/arch-curve";
import { changeArchView } from "@/core/arch/arch-view";
import { fitPanorama } from "@/core/arch/panorama-framing";
import { getCurrentSection } from "@/core/arch/section";
import { getSectionSlice } from "@/core/arch/section-content";
import type { Vec3 } from "@/core/geometry/vector";
import { convertPatientToScreen, type ViewSize } from "@/core/geometry/viewport";
import { createViewport, type Framing } from "@/core/scene/pane-transform";
import { createScene, type Scene } from "@/core/scene/scene";
import { archSchema } from "@/core/study/records/arch";
import type { ArchView } from "@/core/study/records/arch-view";
import { studySchema } from "@/core/study/records/study";
import { getPane } from "./panes";
import { readStoredRecords, waitForRecoveryDraft } from "./states";
import type { Point } from "./touch-driver";

/** Both functions need an unzoomed pane. */
export interface ArchLocator {
  readonly locateOnPanorama: (pointMm: Vec3) => Promise<Point>;
  readonly locateOnSection: (pointMm: Vec3) => Promise<Point>;
}

async function readArchView(page: Page): Promise<Partial<ArchView>> {
  const slider = page.getByRole("slider", { name: "Section" });
  const [side, distance = "0"] = String(await slider.getAttribute("aria-valuetext")).split(" ");
  const isTracing = await page.getByRole("switch", { name: "Nerve" }).isChecked();
  return {
    arcPosMm: Number(distance) * (side === "R" ? -1 : 1),
    mode: isTracing ? "nerve" : "navigate",
  };
}

/** The accepted lower arch must be the study's only edit, since it is read from the recovery draft. */
export async function createArchLocator(page: Page): Promise<ArchLocator> {
  await waitForRecoveryDraft(page);
  const [study] = z.tuple([studySchema]).parse(await readStoredRecords(page, /study\.json$/));
  const [arch] = z.tuple([archSchema]).parse(await readStoredRecords(page, /draft\/\w{64}\.json$/));
  const emptyScene = createScene(study, { center: 0, width: 1, isInverted: false }, 1);

  async function locatePoint(
    paneId: string,
    getFraming: (scene: Scene, size: ViewSize) => Framing,
    pointMm: Vec3,
  ): Promise<Point> {
    const scene = {
      ...emptyScene,
      view: changeArchView(emptyScene.view, await readArchView(page)),
    };
    const box = await getPane(page, paneId).boundingBox();
    if (!box) throw new Error(`Pane ${paneId} is not visible`);
    const size = { widthPt: box.width, heightPt: box.height };
    const viewport = createViewport(scene.view, getFraming(scene, size), size);
    const [x, y] = convertPatientToScreen(viewport, pointMm);
    return { x: box.x + x, y: box.y + y };
  }

  const framePanorama = (scene: Scene, size: ViewSize): Framing => fitPanorama(scene, arch, size);
  const frameSection = (scene: Scene, size: ViewSize): Framing =>
    getSectionSlice(scene, getCurrentSection(scene.view.arch, arch), size);
  return {
    locateOnPanorama: (pointMm) => {
      const { arcPosMm, heightMm } = convertPatientToArch(getArchCurve(arch), pointMm);
      return locatePoint("panorama", framePanorama, [arcPosMm, -heightMm, 0]);
    },
    locateOnSection: (pointMm) => locatePoint("section", frameSection, pointMm),
  };
}
