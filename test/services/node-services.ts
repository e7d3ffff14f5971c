import { mkdtempSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Services } from "@/core/services";
import { getDawnGpu } from "./dawn";
import { addFaultInjection, type FaultyFileService } from "./file-faults";
import { nodeCodecs } from "./node-codecs";
import { createNodeFiles } from "./node-files";
import { createNodeInferenceSession, loadNodeSkia } from "./node-runtimes";
import { createNodeSources, type NodeSourceService } from "./node-sources";
import {
  createMemoryPreferences,
  createRecordingFakes,
  type RecordedCalls,
} from "./recording-fakes";

export interface NodeServices extends Services {
  readonly gpu: GPU;
  readonly files: FaultyFileService;
  readonly sources: NodeSourceService;
  readonly recorded: RecordedCalls;
}

/** Jest and the benchmark runner delete these directories when they exit. */
export function createTemporaryDirectory(): string {
  return mkdtempSync(join(tmpdir(), "lamina-"));
}

/** Returns the services of a fresh install. Spread the result to replace one of them. */
export function createNodeServices(): NodeServices {
  return {
    ...createRecordingFakes(),
    gpu: getDawnGpu(),
    files: addFaultInjection(createNodeFiles(createTemporaryDirectory())),
    sources: createNodeSources(),
    codecs: nodeCodecs,
    preferences: createMemoryPreferences(),
    device: {
      appVersion: "1.0.0",
      osName: "iOS",
      osVersion: "18.0",
      totalMemoryBytes: 8 * 2 ** 30,
    },
    getAssetPath: async (assetName) => join(__dirname, "../../assets", assetName),
    createInferenceSession: createNodeInferenceSession,
    loadSkia: loadNodeSkia,
  };
}
