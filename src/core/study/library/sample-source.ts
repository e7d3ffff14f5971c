import type { Services, Source } from "@/core/services";
import type { Study } from "../records/study";

const SAMPLE_ASSET_NAME = "sample/sample-study.zip";

export async function locateSampleSources(
  services: Pick<Services, "getAssetPath">,
): Promise<Source[]> {
  return [{ uri: await services.getAssetPath(SAMPLE_ASSET_NAME), isDirectory: false }];
}

/** The sample's stored path goes stale: iOS moves the app on an update, and Android purges caches. */
export async function locateStudySources(
  services: Pick<Services, "getAssetPath">,
  { sources }: Study,
): Promise<readonly Source[]> {
  const isSample = sources.some(({ uri }) => uri.endsWith(`/${SAMPLE_ASSET_NAME}`));
  return isSample ? locateSampleSources(services) : sources;
}
