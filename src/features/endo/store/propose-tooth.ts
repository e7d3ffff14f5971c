import { openTooth } from "@/core/endo/tooth-view";
import type { ToothRunner } from "@/core/inference/tooth/tooth-runner";
import type { SegmentColorPresetName } from "@/core/settings/segment-colors";
import type { EndoTooth } from "@/core/study/records/endo";
import type { JobOptions } from "@/core/tasks/job-options";
import type { StudySession } from "@/workspace/session/study-session";
import { applyToothProposal, findProposedTooth } from "../domain/tooth-edits";

export class NoToothError extends Error {
  constructor() {
    super("The model found no tooth at targetMm");
    this.name = "NoToothError";
  }
}

interface ToothRequest {
  /** Listed or new. The model runs at its `targetMm`. */
  readonly tooth: EndoTooth;
  readonly presetName: SegmentColorPresetName;
}

/** Changes the document in one undo step, only when the whole run succeeds, and opens the tooth. */
export async function proposeTooth(
  session: StudySession,
  runner: ToothRunner,
  { tooth, presetName }: ToothRequest,
  { signal, onProgress }: Required<JobOptions>,
): Promise<void> {
  signal.addEventListener("abort", () => runner.cancel());
  const { volume } = session.store.getState().renderer;
  const proposal = await runner.run({ volume, pointMm: tooth.targetMm }, onProgress);
  if (!proposal) throw new NoToothError();

  const { document } = session.store.getState();
  const listedTooth =
    document.teeth.find(({ id }) => id === tooth.id) ?? findProposedTooth(document, proposal);
  const foundTooth = { ...(listedTooth ?? tooth), targetMm: tooth.targetMm };
  session.editDocument(() => applyToothProposal(document, foundTooth, proposal, presetName));
  session.updateView(({ view }) => openTooth(view, foundTooth.id));
}
