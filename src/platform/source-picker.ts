import {
  pick,
  pickDirectory,
  releaseSecureAccess,
  type BookmarkingResponse,
} from "@react-native-documents/picker";
import type { Source } from "@/core/services";
import { NativeSourceAccess } from "@/specs/NativeSourceAccess";
import { catchPickerCancellation } from "./picker-cancellation";

type PickedItem = BookmarkingResponse & { readonly uri: string };

async function createSources(
  items: readonly PickedItem[],
  isDirectory: boolean,
): Promise<Source[]> {
  const sources: Source[] = [];
  try {
    for (const item of items) {
      // Android can read an item whose grant was not persisted until the app exits.
      const bookmark = item.bookmarkStatus === "success" ? item.bookmark : "";
      sources.push({ uri: await NativeSourceAccess.createKey(item.uri, bookmark), isDirectory });
    }
    return sources;
  } finally {
    // iOS limits open security scopes, and SourceAccess opens its own from the bookmark.
    await releaseSecureAccess(items.map((item) => item.uri));
  }
}

/** Accepts any file type, because DICOM files often have no extension. */
export async function pickFileSources(): Promise<Source[]> {
  const items = await catchPickerCancellation(
    pick({ mode: "open", requestLongTermAccess: true, allowMultiSelection: true }),
  );
  return items ? createSources(items, false) : [];
}

export async function pickDirectorySources(): Promise<Source[]> {
  const item = await catchPickerCancellation(pickDirectory({ requestLongTermAccess: true }));
  return item ? createSources([item], true) : [];
}
