import type { ReactElement } from "react";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { ProgressState } from "@/components/progress-state";
import type { Job } from "@/components/use-job";
import type { LatestJob } from "@/components/use-latest-job";
import type { NamedPlan } from "@/core/mesh/export-stl";
import { StlSummary } from "./stl-summary";
import { describeStlFailure } from "./stl-text";

interface StlStatusProps {
  readonly planning: LatestJob<readonly NamedPlan[]>;
  readonly writing: Job;
  readonly selectedSurfaces: readonly NamedPlan[];
}

/** The line above the sheet's buttons: progress, what blocks the export, or what it will make. */
export function StlStatus({ planning, writing, selectedSurfaces }: StlStatusProps): ReactElement {
  if (planning.state.status === "running") {
    return <ProgressState stage="Counting triangles" fraction={planning.state.fraction} />;
  }
  if (planning.state.status === "failed") {
    const retryButton = (
      <Button label="Try again" variant="plain" size="medium" onPress={planning.retry} />
    );
    return (
      <Banner
        tone="danger"
        message={describeStlFailure(planning.state.error)}
        trailing={retryButton}
      />
    );
  }
  if (writing.state.status === "running") {
    return (
      <ProgressState
        stage="Writing the file"
        fraction={writing.state.fraction}
        onCancel={writing.cancel}
      />
    );
  }
  if (writing.state.status === "failed") {
    return <Banner tone="danger" message={describeStlFailure(writing.state.error)} />;
  }
  if (selectedSurfaces.length === 0) {
    const hasAvailableSurface =
      planning.state.status === "ready" && planning.state.value.length > 0;
    const message = hasAvailableSurface
      ? "Choose at least one surface."
      : "Review and accept a surface before you export it.";
    return <Banner tone="neutral" message={message} />;
  }
  return <StlSummary surfaces={selectedSurfaces} />;
}
