import { test, type Locator } from "@playwright/test";
import { scaleVector } from "@/core/geometry/vector";
import { convertVoxelToPatient, getGridCenterMm, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { writeDicomSeries } from "@test/builders/dicom-series";
import { readPanePixels } from "./panes";

const MIN_BOX_BRIGHTNESS = 110;

/**
 * Writes a series that is centered on the patient origin. It holds one dense box, from 3 mm right to
 * 7 mm left, from 4 mm anterior to 1 mm posterior, and from 1 mm inferior to 2.6 mm superior.
 */
export function writeBoxPhantom(shape: Omit<VoxelGrid, "originMm">): string {
  const originMm = scaleVector(getGridCenterMm({ ...shape, originMm: [0, 0, 0] }), -1);
  const grid = { ...shape, originMm };
  const getValue = (column: number, row: number, slice: number): number => {
    const [x, y, z] = convertVoxelToPatient(grid, [column, row, slice]);
    const noise = (column * 7 + row * 13 + slice * 29) % 41;
    if (x > -3 && x < 7 && y > -4 && y < 1 && z > -1 && z < 2.6) return 2000 + noise;
    return (Math.hypot(x, y) < 7.9 ? 0 : -1000) + noise;
  };
  return writeDicomSeries(test.info().outputPath("phantom"), { ...grid, getValue });
}

/** 16 × 16 × 6.4 mm in voxels of 0.2 mm. */
export function writeIsotropicPhantom(): string {
  return writeBoxPhantom({
    dims: [80, 80, 32],
    spacingMm: [0.2, 0.2, 0.2],
    orientation: [1, 0, 0, 0, 1, 0],
  });
}

/** From the pane's center, in pane widths. */
interface BoxBounds {
  readonly centerX: number;
  readonly centerY: number;
  /** 0 when the pane does not show the box. */
  readonly width: number;
}

export async function findBox(pane: Locator): Promise<BoxBounds> {
  const { width, height, data } = await readPanePixels(pane);
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (data[(y * width + x) * 4] < MIN_BOX_BRIGHTNESS) continue;
      [left, right] = [Math.min(left, x), Math.max(right, x + 1)];
      [top, bottom] = [Math.min(top, y), Math.max(bottom, y + 1)];
    }
  }
  return {
    centerX: (left + right - width) / 2 / width,
    centerY: (top + bottom - height) / 2 / width,
    width: Math.max(right - left, 0) / width,
  };
}
