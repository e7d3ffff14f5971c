import type { SharedFile, ShareService } from "@/core/services";
import { getFile } from "./files";

async function downloadFile({ path, mimeType }: SharedFile): Promise<void> {
  const file = await getFile(path);
  // The download reads a copy, because the app may delete the file as soon as this resolves.
  const copy = await new Response(file.stream(), { headers: { "Content-Type": mimeType } }).blob();
  const link = document.createElement("a");
  link.href = URL.createObjectURL(copy);
  link.download = file.name;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const share: ShareService = {
  shareFile: downloadFile,
  saveFile: (file) => downloadFile(file).then(() => "completed"),
};
