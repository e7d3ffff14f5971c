import { androidShare, iosShare, picker } from "@test/native-library-fakes";
import { Platform } from "react-native";
import { shareService } from "../share-service";

const FILE = { path: "/caches/lamina/Tooth #36 100%.pdf", mimeType: "application/pdf" };
const FILE_URI = "file:///caches/lamina/Tooth%20%2336%20100%25.pdf";

describe("shareFile", () => {
  test("passes an unescaped path on iOS, where the library escapes it", async () => {
    jest.replaceProperty(Platform, "OS", "ios");

    await shareService.shareFile(FILE);

    expect(iosShare.presentOptionsMenu).toHaveBeenCalledWith(FILE.path);
  });

  test("passes an escaped URI on Android", async () => {
    jest.replaceProperty(Platform, "OS", "android");

    await shareService.shareFile(FILE);

    expect(androidShare.open.mock.calls[0][0]).toMatchObject({ url: FILE_URI });
  });

  test("tells the Android library not to reject for a dismissed sheet", async () => {
    jest.replaceProperty(Platform, "OS", "android");

    await shareService.shareFile(FILE);

    expect(androidShare.open.mock.calls[0][0]).toMatchObject({ failOnCancel: false });
  });
});

describe("saveFile", () => {
  test("saves a copy under the file's name", async () => {
    picker.saveDocuments.mockResolvedValue([{ error: null }]);

    await shareService.saveFile(FILE);

    expect(picker.saveDocuments).toHaveBeenCalledWith({
      sourceUris: [FILE_URI],
      fileName: "Tooth #36 100%.pdf",
      mimeType: "application/pdf",
      copy: true,
    });
  });

  test("reports a dismissed picker as canceled", async () => {
    picker.saveDocuments.mockRejectedValue({ code: "OPERATION_CANCELED" });

    expect(await shareService.saveFile(FILE)).toBe("canceled");
  });

  test("rejects when the result holds a write error", async () => {
    picker.saveDocuments.mockResolvedValue([{ error: "write failed: ENOSPC" }]);

    await expect(shareService.saveFile(FILE)).rejects.toMatchObject({ code: "disk-full" });
  });
});
