import { writeBytes } from "@/core/files/file-io";
import { renderToPng } from "@/core/rendering/capture-view";
import { createThumbnailSpec } from "@/core/rendering/thumbnail-view";
import type { Services } from "@/core/services";
import { getThumbnailPath } from "@/core/study/library/study-repository";
import { throwIfAborted } from "@/core/tasks/cancellation";
import { waitForForeground } from "./app-visibility";
import type { StudySession } from "./study-session";

const THUMBNAIL_SIZE = { widthPx: 216, heightPx: 216 };

/** Writes the image of the study's Library card, unless it exists. */
export async function ensureThumbnail(services: Services, session: StudySession): Promise<void> {
  const path = getThumbnailPath(services.files, session.study.id);
  if (await services.files.getInfo(path)) return;
  const skia = await services.loadSkia();
  await waitForForeground();
  throwIfAborted(session.signal);
  const { renderer } = session.store.getState();
  const spec = createThumbnailSpec(renderer.volume);
  await writeBytes(services.files, path, await renderToPng(renderer, spec, THUMBNAIL_SIZE, skia));
}
