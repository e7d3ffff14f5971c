import Box from "lucide-react-native/icons/box";
import type { ReactElement } from "react";
import { Button } from "@/components/button";
import { ProgressState } from "@/components/progress-state";
import type { Job } from "@/components/use-job";
import type { StlSheet } from "../hooks/use-stl-sheet";
import { DeliveryNotice } from "./delivery-notice";

interface StlActionProps {
  readonly sheet: StlSheet;
  readonly job: Job;
}

export function StlAction({ sheet, job }: StlActionProps): ReactElement {
  if (job.state.status === "running") {
    return (
      <ProgressState
        stage="Finding the surface"
        fraction={job.state.fraction}
        onCancel={job.cancel}
      />
    );
  }
  return (
    <>
      <DeliveryNotice job={job} readyFile={null} />
      <Button label="Export STL" icon={Box} isDisabled={!sheet.hasSurface} onPress={sheet.open} />
    </>
  );
}
