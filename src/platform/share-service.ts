import { saveDocuments } from "@react-native-documents/picker";
import { Platform } from "react-native";
import type BlobUtil from "react-native-blob-util";
import Share from "react-native-share";
import type { SaveOutcome, SharedFile, ShareService } from "@/core/services";
import { callNative } from "./call-native";
import { getFileName, toFileUri } from "./file-paths";
import { catchPickerCancellation } from "./picker-cancellation";

/** The library throws while it loads on Android, where it is not linked. */
function loadBlobUtil(): typeof BlobUtil {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return (require("react-native-blob-util") as { default: typeof BlobUtil }).default;
}

async function shareFile({ path, mimeType }: SharedFile): Promise<void> {
  if (Platform.OS === "ios") {
    // Its promise, which the library's types omit, settles when the sheet appears.
    await Promise.resolve(loadBlobUtil().ios.presentOptionsMenu(path));
  } else {
    await Share.open({ url: toFileUri(path), type: mimeType, failOnCancel: false });
  }
}

async function saveFile({ path, mimeType }: SharedFile): Promise<SaveOutcome> {
  // Without `copy`, iOS moves the file.
  const results = await catchPickerCancellation(
    saveDocuments({
      sourceUris: [toFileUri(path)],
      fileName: getFileName(path),
      mimeType,
      copy: true,
    }),
  );
  if (!results) return "canceled";
  // Android reports a failed write in the result instead of rejecting.
  if (results[0].error) throw new Error(results[0].error);
  return "completed";
}

export const shareService: ShareService = {
  shareFile: (file) => callNative("shareFile", () => shareFile(file)),
  saveFile: (file) => callNative("saveFile", () => saveFile(file)),
};
