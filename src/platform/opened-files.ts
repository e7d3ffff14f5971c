import type { Source, SourceService } from "@/core/services";
import { NativeSourceAccess } from "@/specs/NativeSourceAccess";

/** Each opened file is reported once, as soon as there is a listener. */
export function createOpenedFileSubscriber(): SourceService["subscribeToOpenedFiles"] {
  const listeners = new Set<(source: Source) => void>();
  const pendingKeys: string[] = [];

  async function deliverOpenedFiles(): Promise<void> {
    pendingKeys.push(...(await NativeSourceAccess.takeOpenedKeys()));
    if (listeners.size === 0) return;
    for (const key of pendingKeys.splice(0)) {
      listeners.forEach((listener) => listener({ uri: key, isDirectory: false }));
    }
  }

  return (listener) => {
    listeners.add(listener);
    const subscription = NativeSourceAccess.onFileOpened(deliverOpenedFiles);
    void deliverOpenedFiles();
    return () => {
      listeners.delete(listener);
      subscription.remove();
    };
  };
}
