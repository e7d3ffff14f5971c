/**
 * Replaces everything that src/platform reaches native code through. Import it before the code
 * under test. The fakes show what the JavaScript side sends and handles, not what a phone does.
 */
import { useImperativeHandle, type Ref } from "react";
import { TurboModuleRegistry } from "react-native";
import { getDawnGpu } from "./services/dawn";

const allFunctions: jest.Mock[] = [];

function createFunctions<Name extends string>(...names: Name[]): Record<Name, jest.Mock> {
  const entries = names.map((name) => [name, jest.fn()] as const);
  allFunctions.push(...entries.map(([, fake]) => fake));
  return Object.fromEntries(entries) as Record<Name, jest.Mock>;
}

export const binaryFile = createFunctions(
  "openReader",
  "adoptDescriptor",
  "getByteLength",
  "read",
  "closeReader",
  "openWriter",
  "append",
  "commit",
  "discard",
  "createInflater",
  "inflate",
  "closeInflater",
  "deflate",
  "computeCrc32",
);
export const inference = createFunctions("createSession", "run", "cancelRun", "releaseSession");
export const sourceAccess = createFunctions(
  "createKey",
  "hasAccess",
  "releaseAccess",
  "listFiles",
  "openDescriptor",
  "takeOpenedKeys",
  "onFileOpened",
);
export const videoEncoder = createFunctions("openWriter", "appendFrame", "finish", "cancel");
export const helpIndex = createFunctions("replaceArticles");
export const fileSystem = createFunctions(
  "copyFileAssets",
  "exists",
  "mkdir",
  "moveFile",
  "readDir",
  "stat",
  "unlink",
);
export const picker = createFunctions(
  "pick",
  "pickDirectory",
  "releaseSecureAccess",
  "saveDocuments",
);
export const androidShare = createFunctions("open");
export const iosShare = createFunctions("presentOptionsMenu");
export const canvasContext = {
  canvas: { width: 0, height: 0 },
  ...createFunctions("configure", "getCurrentTexture", "present"),
};

const modulesByName: Record<string, object> = {
  BinaryFileCxx: binaryFile,
  HelpIndex: helpIndex,
  InferenceCxx: inference,
  SourceAccess: sourceAccess,
  VideoEncoder: videoEncoder,
};

function Canvas({ ref }: { readonly ref: Ref<unknown> }): null {
  useImperativeHandle(ref, () => ({ getContext: () => canvasContext }));
  return null;
}

const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, "getEnforcing")
  .mockImplementation((name) => modulesByName[name] ?? getEnforcing(name));

jest.doMock("@dr.pogodin/react-native-fs", () => ({
  ...fileSystem,
  CachesDirectoryPath: "/caches",
  DocumentDirectoryPath: "/documents",
  MainBundlePath: "/Lamina.app",
}));
jest.doMock("@react-native-documents/picker", () => ({
  ...picker,
  errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
  isErrorWithCode: (error: object) => "code" in error,
}));
jest.doMock("@react-native-async-storage/async-storage", () => ({
  createAsyncStorage: () => ({ getItem: async () => null, setItem: async () => undefined }),
}));
jest.doMock("@react-native-clipboard/clipboard", () => createFunctions("setString"));
jest.doMock("@shopify/react-native-skia", () => ({ Skia: {} }));
jest.doMock("react-native-blob-util", () => ({ default: { ios: iosShare } }));
jest.doMock("react-native-device-info", () => ({
  getFreeDiskStorage: async () => 64 * 2 ** 30,
  getSystemName: () => "iOS",
  getSystemVersion: () => "18.0",
  getTotalMemorySync: () => 8 * 2 ** 30,
  getVersion: () => "1.0.0",
}));
jest.doMock("react-native-quick-crypto", () => jest.requireActual("node:crypto"));
jest.doMock("react-native-share", () => androidShare);
jest.doMock("react-native-webgpu", () => {
  Object.defineProperty(globalThis, "navigator", { value: { gpu: getDawnGpu() } });
  return { Canvas };
});

Object.assign(globalThis, { requestIdleCallback: (task: () => void) => setTimeout(task, 0) });

beforeEach(() => {
  allFunctions.forEach((fake) => fake.mockReset());
  fileSystem.readDir.mockResolvedValue([]);
  sourceAccess.takeOpenedKeys.mockResolvedValue([]);
  sourceAccess.onFileOpened.mockReturnValue({ remove: jest.fn() });
});
