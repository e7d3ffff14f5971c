/**
 * Read access to what the user granted, implemented in Kotlin and Swift.
 *
 * A grant is identified by a `key` that stays valid across launches and does not reveal the
 * location, which can be named after a patient. On Android it is a digest that is matched against
 * the system's persisted grants; on iOS it is the bookmark, encrypted with a Keychain key.
 * A rejection's message is "<ServiceErrorCode>: <detail>" and contains no URI or file name.
 */
import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from "react-native";

type NativeSourceFile = {
  /** Valid until the app exits or the grant is released. */
  uri: string;
  relativePath: string;
  byteLength: number;
};

export interface Spec extends TurboModule {
  /** Returns the key of a picked item. `bookmark` is the picker's; only iOS needs it. */
  createKey(uri: string, bookmark: string): Promise<string>;
  hasAccess(key: string): Promise<boolean>;
  releaseAccess(key: string): Promise<void>;
  /** Lists a directory recursively, or a file as itself. */
  listFiles(key: string, maxFileCount: number): Promise<NativeSourceFile[]>;
  /** Returns a seekable file descriptor that the caller owns. Waits for a cloud file's download. */
  openDescriptor(fileUri: string): Promise<number>;
  /** Empties the queue of "Open in Lamina" files and returns their keys. */
  takeOpenedKeys(): Promise<string[]>;
  /** Fires when that queue grows, from the first `takeOpenedKeys` call on. */
  readonly onFileOpened: CodegenTypes.EventEmitter<void>;
}

export const NativeSourceAccess = TurboModuleRegistry.getEnforcing<Spec>("SourceAccess");
