import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { App } from "@/app";
import { writeBytes } from "@/core/files/file-io";
import type { Vec3 } from "@/core/geometry/vector";
import { loadSettingsStore } from "@/core/settings/settings-store";
import { getThumbnailPath, saveStudy } from "@/core/study/library/study-repository";
import type { Study } from "@/core/study/records/study";
import { writePhantomStudy } from "../builders/phantom-volume";
import {
  createJawSlice,
  createStreakedJawSlice,
  JAW_PIXEL_MM,
  JAW_SIZE,
} from "../builders/streaked-jaw";
import { renderWithServices } from "../render-with-services";
import { OffscreenGpuCanvas } from "../services/offscreen-gpu-canvas";
import { resetDeviceState } from "./device-state";
import type { GatedServices } from "./gated-services";

const SLICES = [0, 1, 2, 3, 4].map((index) =>
  index === 2 ? createStreakedJawSlice() : createJawSlice(),
);
const SPACING_MM = [JAW_PIXEL_MM, JAW_PIXEL_MM, 2] as const;

function sampleSlices(pointMm: Vec3): number {
  const [column, row, slice] = pointMm.map((mm, axis) => Math.round(mm / SPACING_MM[axis]));
  return SLICES[slice][row * JAW_SIZE + column];
}

/** Adds "Study 1": five slices of teeth, with two fillings in the middle one. */
export async function addStudy({ files }: GatedServices): Promise<Study> {
  const study = await writePhantomStudy(files, sampleSlices, {
    dims: [JAW_SIZE, JAW_SIZE, SLICES.length],
    spacingMm: SPACING_MM,
    originMm: [0, 0, 0],
  });
  await saveStudy(files, study);
  // Drawing a thumbnail would compile the 3D shaders in every test.
  await writeBytes(files, getThumbnailPath(files, study.id), new Uint8Array(1));
  return study;
}

/** Renders the whole app, past its onboarding. Panes have no size, so they draw nothing. */
export async function launchApp(services: GatedServices): Promise<void> {
  resetDeviceState();
  (await loadSettingsStore(services.preferences)).setState({
    hasAcknowledgedDisclaimer: true,
    hasSeenTutorial: true,
    areTipsEnabled: false,
  });
  await renderWithServices(
    <App services={{ ...services, GpuCanvas: OffscreenGpuCanvas }} />,
    services,
  );
}

export async function pressControl(
  role: "button" | "radio" | "switch" | "tab",
  name: string | RegExp,
): Promise<void> {
  await fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function waitUntilIdle({ gate }: GatedServices): Promise<void> {
  // A job can be between two calls at one check.
  let idleCheckCount = 0;
  await waitFor(() => {
    idleCheckCount = gate.checkIdle() ? idleCheckCount + 1 : 0;
    expect(idleCheckCount).toBeGreaterThan(1);
  });
}
