/**
 * Interfaces to the outside world. Each entry point builds one `Services` value and passes it to
 * `App`; no other code reaches native I/O. A `path` is absolute, inside app storage, and uses "/".
 */
import type { Skia } from "@shopify/react-native-skia";

export type ServiceErrorCode =
  "not-found" | "access-denied" | "disk-full" | "invalid-data" | "out-of-memory" | "failed";

/** Every service rejects with this type. `message` never contains a source URI or file name. */
export class ServiceError extends Error {
  readonly code: ServiceErrorCode;

  constructor(code: ServiceErrorCode, message: string) {
    super(message);
    this.name = "ServiceError";
    this.code = code;
  }
}

export interface FileInfo {
  readonly name: string;
  readonly isDirectory: boolean;
  readonly byteLength: number;
  readonly modifiedAtMs: number;
}

export interface FileReader {
  readonly byteLength: number;
  /** Returns fewer than `byteLength` bytes only at the end of the file. Calls may overlap. */
  read(byteOffset: number, byteLength: number): Promise<ArrayBuffer>;
  close(): Promise<void>;
}

/** Writes to a temporary sibling, so the target is either its old content or all of the new. */
export interface FileWriter {
  /** The caller awaits each call before the next, and leaves `bytes` unchanged until then. */
  append(bytes: Uint8Array): Promise<void>;
  /** Flushes to storage, then atomically replaces the target. */
  commit(): Promise<void>;
  /** Deletes the temporary file. Does nothing after a successful `commit`. */
  discard(): Promise<void>;
}

export interface FileService {
  /** Persistent and excluded from backups. It can move between launches: store relative paths. */
  readonly dataDirectory: string;
  /** Temporary files. Only files in here can be shared. */
  readonly cacheDirectory: string;
  openReader(path: string): Promise<FileReader>;
  /** The parent directory must exist. */
  openWriter(path: string): Promise<FileWriter>;
  /** Returns null when nothing exists at `path`. */
  getInfo(path: string): Promise<FileInfo | null>;
  listDirectory(path: string): Promise<FileInfo[]>;
  /** Creates missing parents too; succeeds when the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Removes a file or a directory tree; succeeds when nothing exists at `path`. */
  remove(path: string): Promise<void>;
  getFreeByteCount(): Promise<number>;
  /** Returns a URI with which an `Image` component displays the PNG or JPEG file at `path`. */
  getImageUri(path: string): Promise<string>;
}

/** A file or directory that the user granted. `uri` is opaque and stays valid across launches. */
export interface Source {
  readonly uri: string;
  readonly isDirectory: boolean;
}

export interface SourceFile {
  /** A real location that is valid for this launch only: never store or log it. */
  readonly uri: string;
  /** Relative to the source. It may contain a patient's name: never store or log it. */
  readonly relativePath: string;
  readonly byteLength: number;
}

/** Read-only access to what the user picked. A path from `getAssetPath` is also a valid `uri`. */
export interface SourceService {
  /** Both pickers return an empty list when the user cancels. */
  pickFiles(): Promise<Source[]>;
  pickDirectory(): Promise<Source[]>;
  hasAccess(source: Source): Promise<boolean>;
  /** Picking an item twice can give the same `uri`, and so one grant for both sources. */
  releaseAccess(source: Source): Promise<void>;
  /** Lists a directory recursively, or a file as itself. Stops after `maxFileCount` files. */
  listFiles(source: Source, maxFileCount: number): Promise<SourceFile[]>;
  openReader(file: SourceFile): Promise<FileReader>;
  /** Reports "Open in Lamina" files, the one that launched the app included. Returns unsubscribe. */
  subscribeToOpenedFiles(listener: (source: Source) => void): () => void;
}

export interface Inflater {
  /**
   * Queues `input` and returns at most `maxByteLength` inflated bytes. A shorter result means that
   * all queued input is consumed; after a full one, call again with empty `input`.
   */
  inflate(input: Uint8Array, maxByteLength: number): Promise<ArrayBuffer>;
  close(): void;
}

export interface Sha256Hash {
  /** Synchronous: pass a few megabytes at a time. */
  update(bytes: Uint8Array): void;
  digestHex(): string;
}

export interface CodecService {
  /** This and `deflate` use raw streams (RFC 1951), as in DICOM and ZIP. */
  createInflater(): Inflater;
  deflate(bytes: Uint8Array): Promise<ArrayBuffer>;
  /** Returns a stream with zlib's header and checksum (RFC 1950), as in PNG and PDF. */
  deflateZlib(bytes: Uint8Array): Promise<ArrayBuffer>;
  computeCrc32(bytes: Uint8Array, previousCrc32: number): Promise<number>;
  createSha256(): Sha256Hash;
}

export interface Tensor {
  readonly shape: readonly number[];
  readonly values: Float32Array;
}

/** An ONNX model with one float32 input and one float32 output, run off the JavaScript thread. */
export interface InferenceSession {
  /** Rejects with `CanceledError` as soon as `signal` aborts. One run at a time. */
  run(input: Tensor, signal: AbortSignal): Promise<Tensor>;
  release(): Promise<void>;
}

export interface VideoOptions {
  readonly outputPath: string;
  /** Both are even. */
  readonly widthPx: number;
  readonly heightPx: number;
  readonly framesPerSecond: number;
}

/** The system took the encoder away when the app left the screen. A new writer can start over. */
export class VideoInterruptedError extends ServiceError {
  constructor(message: string) {
    super("failed", message);
    this.name = "VideoInterruptedError";
  }
}

/** Writes a silent H.264 MP4. Create it in the foreground. */
export interface VideoWriter {
  /** Takes tightly packed RGBA rows; resolves when the encoder can take the next frame. */
  appendFrame(rgbaPixels: Uint8Array): Promise<void>;
  finish(): Promise<void>;
  /** Stops encoding and deletes the output file. */
  cancel(): Promise<void>;
}

export interface SharedFile {
  /** Inside `cacheDirectory`. Its last component is the file name that the user sees. */
  readonly path: string;
  readonly mimeType: string;
}

export type SaveOutcome = "completed" | "canceled";

export interface ShareService {
  /**
   * Resolves when the sheet opens on iOS, and when it closes on Android. Neither tells whether or
   * when another app reads the file, so it must stay in place until the user moves on in this app.
   */
  shareFile(file: SharedFile): Promise<void>;
  /** Resolves once the file has been copied, or the user has canceled. */
  saveFile(file: SharedFile): Promise<SaveOutcome>;
}

export interface PreferenceService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceInfo {
  readonly appVersion: string;
  readonly osName: string;
  readonly osVersion: string;
  readonly totalMemoryBytes: number;
}

/** A public help article. This is the only type that reaches system search. */
export interface HelpIndexEntry {
  readonly slug: string;
  readonly title: string;
  readonly summary: string;
  readonly keywords: readonly string[];
}

export type SkiaApi = typeof Skia;

export interface Services {
  /** Null where the platform has no WebGPU. */
  readonly gpu: GPU | null;
  readonly files: FileService;
  readonly sources: SourceService;
  readonly codecs: CodecService;
  readonly share: ShareService;
  readonly preferences: PreferenceService;
  readonly device: DeviceInfo;
  /** Returns a readable path for a file under `assets/`, such as "models/tooth.onnx". */
  getAssetPath(assetName: string): Promise<string>;
  createInferenceSession(modelPath: string): Promise<InferenceSession>;
  createVideoWriter(options: VideoOptions): Promise<VideoWriter>;
  /** For offscreen CPU surfaces and image encoding only. */
  loadSkia(): Promise<SkiaApi>;
  /** Returns false when the device has no mail app. */
  openMailDraft(mailtoUrl: string): Promise<boolean>;
  copyText(text: string): Promise<void>;
  /** Call it on every launch once links are handled: iOS then delivers a pending help link. */
  indexHelpArticles(entries: readonly HelpIndexEntry[]): Promise<void>;
}
