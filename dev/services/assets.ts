import { writeBytes } from "@/core/files/file-io";
import { ServiceError } from "@/core/services";
import { files, splitPath } from "./files";

const pathByAssetName = new Map<string, Promise<string>>();

async function copyAsset(assetName: string): Promise<string> {
  const path = `/assets/${assetName}`;
  const response = await fetch(path);
  if (!response.ok) throw new ServiceError("not-found", `${path} returned ${response.status}`);
  await files.createDirectory(splitPath(path).parentPath);
  await writeBytes(files, path, new Uint8Array(await response.arrayBuffer()));
  return path;
}

/** Copies an asset from the dev server into app storage, once for each page load. */
export function getAssetPath(assetName: string): Promise<string> {
  const path = pathByAssetName.get(assetName) ?? copyAsset(assetName);
  pathByAssetName.set(assetName, path);
  path.catch(() => pathByAssetName.delete(assetName));
  return path;
}
