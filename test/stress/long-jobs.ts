/** Every long job of the app, and how a user starts, stops and repeats it. */
import { act, screen, waitFor } from "@testing-library/react-native";
import type { SeriesOptions } from "../builders/dicom-series";
import { createSeriesDirectory, createTemporaryFile, zipDirectory } from "../import-fixtures";
import { pressControl } from "./launch-app";
import type { OperationName } from "./operation-gate";
import { expectText, openTab, pressButton, selectOption, toggleTool, type Step } from "./steps";

export interface LongJob {
  /** "study" is the Slices screen of a study that has one unsaved measurement. */
  readonly origin: "library" | "study";
  readonly setup?: readonly Step[];
  readonly start: Step;
  /** The fault happens during the job's first operation of this name. */
  readonly heldOperation: OperationName;
  readonly waitForResult: Step;
  /** After each fault: the message, and the retry. Without steps, the job completes by itself. */
  readonly afterGpuLoss?: readonly Step[];
  readonly afterFullDisk?: readonly Step[];
  /** The first step happens during the job, and the others lead to its result. */
  readonly cancel?: readonly Step[];
  readonly leaveScreen?: readonly Step[];
}

const expectOneSharedFile: Step = ({ recorded }) =>
  waitFor(() => expect(recorded.sharedFiles).toHaveLength(1));

function defineImport(createPath: () => string, heldOperation: OperationName): LongJob {
  const openFile: Step = async ({ sources }) => act(() => sources.emitOpenedFile(createPath()));
  const start = pressButton("Open series");
  return {
    origin: "library",
    setup: [openFile, expectText("Open series")],
    start,
    heldOperation,
    waitForResult: () => screen.findByRole("heading", { name: "Study 2" }),
    afterFullDisk: [expectText("Not enough storage"), pressButton("Back to the series"), start],
    cancel: [pressButton("Cancel"), start],
    leaveScreen: [pressButton("Close"), openFile, start],
  };
}

function defineModelRun(tabName: string, start: Step): LongJob {
  return {
    origin: "study",
    setup: [openTab(tabName)],
    start,
    heldOperation: "inference",
    waitForResult: expectText("Proposed"),
    afterGpuLoss: [expectText(/Nothing was changed/), start],
    cancel: [pressButton("Cancel"), expectText(/^Canceled/), start],
    leaveScreen: [openTab("Slices"), openTab(tabName)],
  };
}

function defineExport(navigation: readonly Step[], preparation: readonly Step[] = []): LongJob {
  const start = pressButton("Share");
  return {
    origin: "study",
    setup: [...preparation, ...navigation],
    start,
    heldOperation: "gpuWait",
    waitForResult: expectOneSharedFile,
    afterGpuLoss: [expectText(/didn’t finish/), start],
    afterFullDisk: [expectText(/enough free storage/), start],
    cancel: [pressButton("Cancel"), start],
    leaveScreen: [pressButton("Close"), ...navigation, start],
  };
}

function defineScreenExport(typeName: string): LongJob {
  return defineExport([pressButton("Export"), selectOption(typeName), waitForPreview]);
}

function waitForPreview(): Promise<void> {
  return waitFor(() => expect(screen.getByTestId("export-preview")).not.toBeBusy());
}

const RLE_SERIES: SeriesOptions = { encoding: "rle" };

export const LONG_JOBS: Readonly<Record<string, LongJob>> = {
  "directory import": defineImport(createSeriesDirectory, "append"),
  "ZIP import": defineImport(
    () => createTemporaryFile("scan.zip", zipDirectory(createSeriesDirectory())),
    "inflate",
  ),
  "RLE import": {
    ...defineImport(() => createSeriesDirectory(RLE_SERIES), "gpuWait"),
    afterGpuLoss: [pressButton("Back to the series"), pressButton("Open series")],
  },
  opening: {
    origin: "library",
    start: pressButton(/^Study 1/),
    heldOperation: "gpuWait",
    waitForResult: () => screen.findByRole("tab", { name: "Slices" }),
    afterGpuLoss: [expectText("This study didn’t open"), pressButton("Try again")],
    cancel: [pressButton("Cancel"), pressButton(/^Study 1/)],
  },
  "arch proposal": {
    origin: "study",
    start: openTab("Arch"),
    heldOperation: "gpuWait",
    waitForResult: expectText(/^(No lower arch found|Accept arch)$/),
    afterGpuLoss: [expectText("The search didn’t finish"), pressButton("Try again")],
    cancel: [pressButton("Cancel"), pressButton("Try again")],
    leaveScreen: [openTab("Slices"), openTab("Arch")],
  },
  segmentation: defineModelRun("Segments", pressButton("Propose segments")),
  "tooth run": defineModelRun("Endo", pressButton("Find tooth")),
  "threshold surface": {
    origin: "study",
    setup: [openTab("Surface")],
    start: toggleTool("Remove small parts"),
    heldOperation: "gpuWait",
    waitForResult: () =>
      pressControl("button", "Export STL").then(() => screen.findByText("File size")),
    cancel: [pressButton("Cancel"), toggleTool("Remove small parts")],
    leaveScreen: [openTab("Slices"), openTab("Surface")],
  },
  "metal reduction": {
    origin: "study",
    setup: [selectOption("Enhance")],
    start: toggleTool("Metal Artifact Reduction"),
    heldOperation: "gpuWait",
    waitForResult: () => screen.findByRole("adjustable", { name: "Metal", disabled: false }),
    cancel: [pressButton("Cancel"), toggleTool("Metal Artifact Reduction")],
    leaveScreen: [openTab("Segments"), openTab("Slices")],
  },
  "STL export": defineExport(
    [pressButton("Export STL"), expectText("File size")],
    [openTab("Surface")],
  ),
  "image export": defineScreenExport("Image"),
  "video export": defineScreenExport("Video"),
  "PDF export": defineScreenExport("PDF"),
  "secondary capture export": defineScreenExport("DICOM"),
  "enhanced DICOM export": defineExport(
    [pressButton("Export Enhanced"), waitForPreview],
    [selectOption("Enhance"), toggleTool("Super Resolution")],
  ),
  save: {
    origin: "study",
    setup: [pressButton("Save State")],
    start: pressButton("Save new state"),
    heldOperation: "append",
    waitForResult: expectText(/^Saved \d/),
    afterFullDisk: [expectText(/out of storage/), pressButton("Save new state")],
    leaveScreen: [pressButton("Close")],
  },
  restore: {
    origin: "study",
    setup: [pressButton("Save State"), pressButton("Save new state"), pressButton("Save State")],
    start: pressButton(/^State 1/),
    heldOperation: "read",
    waitForResult: expectText(/^Saved \d/),
  },
};
