import { join } from "node:path";
import { screen } from "@testing-library/react-native";
import { listStudies } from "@/core/study/library/study-repository";
import { writeDicomSeries } from "@test/builders/dicom-series";
import { createSeriesDirectory, createTemporaryFile } from "@test/import-fixtures";
import { pressButton, renderLibraryFlow } from "@test/render-library-flow";
import { createNodeServices } from "@test/services/node-services";

async function openSource(path: string, services = createNodeServices()) {
  services.sources.setPickedPaths([path]);
  await renderLibraryFlow(services);
  await pressButton("Open");
  await pressButton(/^Choose a folder/);
  return services;
}

/** The default series needs 576 bytes, and 30% of this device's memory is 300. */
function openOnSmallDevice() {
  const services = createNodeServices();
  const device = { ...services.device, totalMemoryBytes: 1000 };
  return openSource(createSeriesDirectory(), { ...services, device });
}

test("shows the patient's name, birth date and scan date", async () => {
  await openSource(createSeriesDirectory());

  expect(await screen.findByRole("heading", { name: "CANARY, PLACEHOLDER" })).toBeOnTheScreen();
  expect(screen.getByText(/Born 3 Feb 1901/)).toBeOnTheScreen();
  expect(screen.getByText("Scanned 14 Mar 2026")).toBeOnTheScreen();
});

test("opens a lone series with no patient identity without a tap", async () => {
  const attributes = { PatientName: "", PatientID: "", PatientBirthDate: "" };

  await openSource(createSeriesDirectory({ attributes }));

  expect(await screen.findByText(/^Opened study/)).toBeOnTheScreen();
});

test("preselects no series when the files hold two patients", async () => {
  const directory = createSeriesDirectory();
  writeDicomSeries(join(directory, "other"), { attributes: { PatientName: "OTHER^PATIENT" } });

  await openSource(directory);

  expect(await screen.findByRole("button", { name: "Open series" })).toBeDisabled();
});

test("suggests the whole folder for a lone slice", async () => {
  await openSource(join(createSeriesDirectory(), "0.dcm"));

  expect(await screen.findByText(/choose the whole folder/)).toBeOnTheScreen();
});

test("imports nothing when the reduced-resolution preview is declined", async () => {
  const services = await openOnSmallDevice();

  await pressButton("Open at reduced resolution");
  await pressButton("Cancel");

  expect(await screen.findByText("Exceeds available memory")).toBeOnTheScreen();
  expect((await listStudies(services.files)).studies).toEqual([]);
});

test("imports the reduced-resolution preview once it is accepted", async () => {
  const services = await openOnSmallDevice();

  await pressButton("Open at reduced resolution");
  await pressButton("Open preview");
  await screen.findByText(/^Opened study/);

  expect((await listStudies(services.files)).studies).toMatchObject([{ dims: [4, 3, 2] }]);
});

test("explains a full disk", async () => {
  const services = await openSource(createSeriesDirectory());
  services.files.injectFault({ operation: "append" });

  await pressButton("Open series");

  expect(await screen.findByRole("heading", { name: "Not enough storage" })).toBeOnTheScreen();
});

test("links a refusal to the help article", async () => {
  await openSource(createTemporaryFile("case.inv", "project"));

  await pressButton("Help with import problems");

  expect(await screen.findByText("Opened article import-problems")).toBeOnTheScreen();
});
