import { useCallback } from "react";
import { useServices } from "@/components/services-context";
import { useAsyncValue } from "@/components/use-async-value";
import { encodeThumbnailUri, renderSliceThumbnail } from "@/core/rendering/slice-thumbnail";
import type { Services } from "@/core/services";
import { getThumbnailPath, readVolumeSlice } from "@/core/study/library/study-repository";
import type { Study } from "@/core/study/records/study";

/** A study that closed before its thumbnail was rendered shows its middle slice instead. */
async function loadThumbnailUri(services: Services, study: Study): Promise<string> {
  const { files } = services;
  const path = getThumbnailPath(files, study.id);
  if (await files.getInfo(path)) return files.getImageUri(path);
  const pixels = await readVolumeSlice(files, study, Math.floor(study.dims[2] / 2));
  const rgbaPixels = renderSliceThumbnail(pixels, study);
  return encodeThumbnailUri(await services.loadSkia(), rgbaPixels);
}

export function useStudyThumbnail(study: Study): string | null {
  const services = useServices();
  return useAsyncValue(useCallback(() => loadThumbnailUri(services, study), [services, study]));
}
