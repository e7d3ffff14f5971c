import { useMemo } from "react";
import { useServices } from "@/components/services-context";
import { useSetting } from "@/components/settings-context";
import { useJob, type Job } from "@/components/use-job";
import { createToothRunner } from "@/core/inference/tooth/tooth-runner";
import type { EndoTooth } from "@/core/study/records/endo";
import { useSession } from "@/workspace/session/session-context";
import { proposeTooth } from "../store/propose-tooth";

export interface ToothModel {
  readonly job: Job;
  readonly runModel: (tooth: EndoTooth) => void;
}

export function useToothModel(): ToothModel {
  const session = useSession();
  const services = useServices();
  const presetName = useSetting("segmentColorPreset");
  const runner = useMemo(() => createToothRunner(services), [services]);
  const job = useJob();
  return {
    job,
    runModel: (tooth) =>
      void job.start((options) => proposeTooth(session, runner, { tooth, presetName }, options)),
  };
}
