import { randomUUID } from "node:crypto";
import { createRenderer, type Renderer } from "@/core/rendering/renderer";
import { createScene, type Scene } from "@/core/scene/scene";
import type { Arch } from "@/core/study/records/arch";
import type { ReviewDocument } from "@/core/study/review-document";
import { loadVolume } from "@/core/volume/gpu-volume";
import type { ExportRequest } from "@/features/export/data/export-context";
import { createDefaultOptions, type ExportOptions } from "@/features/export/domain/export-options";
import { writeDicomSeries } from "./builders/dicom-series";
import { importPath } from "./import-path";
import {
  createNodeServices,
  createTemporaryDirectory,
  type NodeServices,
} from "./services/node-services";
import type { TgpuRoot } from "typegpu";

/** Its midline section runs from front to back through the middle of the phantom's box. */
export const PHANTOM_ARCH: Arch = {
  id: randomUUID(),
  jaw: "lower",
  source: "manual",
  pointsMm: [
    [-16, 14, 0],
    [-10, -1, 0],
    [0, -5, 0],
    [10, -1, 0],
    [16, 14, 0],
  ],
  thicknessMm: 5,
};

export interface ExportPhantom {
  readonly services: NodeServices;
  readonly renderer: Renderer;
  readonly sourceDirectory: string;
  /** Requests a PNG of the axial view with no overlays, unless `options` says otherwise. */
  createRequest(options?: Partial<ExportOptions>, records?: Partial<ReviewDocument>): ExportRequest;
}

/**
 * Imports a 40 mm cube that names the canary patient and holds one white box: from 4 mm right to
 * 16 mm left, from 10 mm anterior to the origin, and from 5 mm inferior to 5 mm superior.
 */
export async function openExportPhantom(root: TgpuRoot): Promise<ExportPhantom> {
  const services = createNodeServices();
  const isInBox = (column: number, row: number, slice: number) =>
    column >= 16 && column < 36 && row >= 10 && row < 20 && slice >= 15 && slice < 25;
  const sourceDirectory = writeDicomSeries(createTemporaryDirectory(), {
    dims: [40, 40, 40],
    spacingMm: [1, 1, 1],
    originMm: [-19.5, -19.5, -19.5],
    getValue: (...voxel) => (isInBox(...voxel) ? 1000 : 0) + ((voxel[0] + voxel[1] + voxel[2]) % 3),
  });
  const study = await importPath(services, sourceDirectory);
  const renderer = createRenderer(await loadVolume(root, services.files, study));
  const emptyScene = createScene(study, { center: 500, width: 1000, isInverted: false }, 1);
  return {
    services,
    renderer,
    sourceDirectory,
    createRequest(options, records) {
      const scene: Scene = { ...emptyScene, document: { ...emptyScene.document, ...records } };
      const defaults = createDefaultOptions(scene, { sourceScreen: "Slices" });
      return {
        renderer,
        scene,
        options: { ...defaults, views: ["axial"], overlays: [], ...options },
      };
    },
  };
}
