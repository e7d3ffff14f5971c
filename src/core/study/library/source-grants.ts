import type { Services, Source, SourceService } from "@/core/services";
import type { Study } from "../records/study";
import { listStudies } from "./study-repository";

export async function hasSourceAccess(
  sourceService: SourceService,
  study: Study,
): Promise<boolean> {
  const results = await Promise.all(study.sources.map((source) => sourceService.hasAccess(source)));
  return results.every(Boolean);
}

/** Gives up the grants in `sources` that no study refers to; Android keeps only a limited number. */
export async function releaseUnusedSources(
  services: Pick<Services, "files" | "sources">,
  sources: readonly Source[],
): Promise<void> {
  const { studies } = await listStudies(services.files);
  const usedUris = new Set(studies.flatMap((study) => study.sources.map(({ uri }) => uri)));
  const unusedSources = sources.filter(({ uri }) => !usedUris.has(uri));
  await Promise.allSettled(unusedSources.map((source) => services.sources.releaseAccess(source)));
}
