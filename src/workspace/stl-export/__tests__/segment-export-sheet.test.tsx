import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { unzipSync } from "fflate";
import { createGpuRoot } from "@/core/gpu/gpu-root";
import { createRenderer, type Renderer } from "@/core/rendering/renderer";
import type { Segment } from "@/core/study/records/segment";
import { createVoxelMask } from "@test/builders/mask";
import { createPhantomVolume } from "@test/builders/phantom-volume";
import { createAcceptedSegment } from "@test/builders/review";
import { computeEnclosedVolumeMm3, parseStl } from "@test/inspect-stl";
import { renderWithSession } from "@test/render-with-session";
import { getDawnGpu } from "@test/services/dawn";
import { createNodeServices } from "@test/services/node-services";
import { listStoredFiles } from "@test/stored-files";
import { SegmentExportSheet } from "../segment-export-sheet";

let renderer: Renderer;

beforeAll(async () => {
  const root = await createGpuRoot(getDawnGpu());
  renderer = createRenderer(await createPhantomVolume(root, ([x]) => x, { dims: [16, 16, 16] }));
});

afterAll(() => renderer.volume.root.device.destroy());

/** Each segment is a cube of 8 mm unless it has a mask of its own. The style is Exact. */
async function renderSheet(overrides: Partial<Segment>[]) {
  const services = createNodeServices();
  const segments = overrides.map((override) =>
    createAcceptedSegment(renderer.volume.study, override),
  );
  await renderWithSession(
    <SegmentExportSheet segments={segments} onClose={jest.fn()} />,
    renderer,
    services,
  );
  await fireEvent.press(await screen.findByRole("radio", { name: "Exact" }));
  return services;
}

async function pressWhenEnabled(name: string) {
  await fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

test("counts two triangles for each of a cube's 384 voxel faces", async () => {
  await renderSheet([{}]);

  expect(await screen.findByText("768")).toBeOnTheScreen();
});

test("saves only the accepted segment, as an STL file", async () => {
  const { recorded } = await renderSheet([{}, { name: "Canal", status: "edited" }]);

  await pressWhenEnabled("Save");
  await screen.findByText("STL export saved");

  const [{ path, bytes }] = recorded.savedFiles;
  expect(path).toMatch(/\/Study 1 Lower jaw\.stl$/);
  expect(computeEnclosedVolumeMm3(parseStl(bytes))).toBeCloseTo(512);
});

test("shares segments of the same name as separate files in a ZIP", async () => {
  const { recorded } = await renderSheet([{ name: "Cyst" }, { name: "cyst" }]);

  await pressWhenEnabled("Share");
  await waitFor(() => expect(recorded.sharedFiles).toHaveLength(1));

  expect(Object.keys(unzipSync(recorded.sharedFiles[0].bytes))).toEqual(["Cyst.stl", "2 cyst.stl"]);
});

test("names the segments that are not accepted yet", async () => {
  await renderSheet([{}, { name: "Canal", status: "edited" }]);

  await screen.findByText("File size");

  expect(screen.getByText("Not accepted yet: Canal.")).toBeOnTheScreen();
});

test("leaves no partial file after it reports a full disk", async () => {
  const { files } = await renderSheet([{}]);
  files.injectFault({ operation: "append", pathIncludes: ".stl", successCount: 1 });

  await pressWhenEnabled("Save");
  await screen.findByText(/isn’t enough free storage/);

  expect(listStoredFiles(files).filter((path) => path.startsWith(files.cacheDirectory))).toEqual(
    [],
  );
});

test("says that a surface too thin to reduce keeps full detail", async () => {
  await renderSheet([{ name: "Pulp", mask: createVoxelMask([[5, 5, 5]], renderer.volume.study) }]);

  await fireEvent.press(screen.getByRole("radio", { name: "Reduced" }));

  expect(await screen.findByText(/kept in full: Pulp/)).toBeOnTheScreen();
});
