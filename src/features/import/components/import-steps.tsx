import { useState, type ReactElement } from "react";
import { Button } from "@/components/button";
import { Page } from "@/components/page";
import { StackHeader } from "@/components/page-header";
import { useAppNavigation } from "@/components/use-app-navigation";
import { convertErrorToRefusal } from "@/core/dicom/dicom-error";
import type { AcceptedSeries } from "@/core/dicom/scanning/series";
import type { RootStackParamList } from "@/core/routes";
import { findDefaultSeries } from "../domain/series-list";
import { useImportFlow } from "../hooks/use-import-flow";
import { ImportProgress } from "./import-progress";
import { ImportRefusal } from "./import-refusal";
import { OpenSeriesButton } from "./open-series-button";
import { SeriesList } from "./series-list";

interface ImportStepsProps {
  readonly params: RootStackParamList["Import"];
  readonly onChooseOtherSource: () => void;
}

/** Shows the current step of importing one selection: scanning, the series list, copying or a refusal. */
export function ImportSteps({ params, onChooseOtherSource }: ImportStepsProps): ReactElement {
  const navigation = useAppNavigation();
  const { job, scan, openSeries } = useImportFlow(params, (study) =>
    navigation.replace("Study", { studyId: study.id }),
  );
  const [chosenSeries, setChosenSeries] = useState<AcceptedSeries | null>(null);
  const isReselecting = params.reselectedStudyId !== undefined;
  const canReturnToList = scan !== null && !isReselecting;
  const otherSourceAction = { label: "Choose another scan", onPress: onChooseOtherSource };
  const closeImport = (): void => navigation.goBack();
  const showHelp = (): void => navigation.navigate("Article", { slug: "import-problems" });
  const renderHeader = (title = isReselecting ? "Reselect source" : "Import"): ReactElement => (
    <StackHeader title={title} leaveAction="close" onLeave={closeImport} />
  );

  if (job.state.status === "failed") {
    const listActions = canReturnToList
      ? [{ label: "Back to the series", onPress: job.reset }]
      : [];
    return (
      <Page header={renderHeader()}>
        <ImportRefusal
          refusal={convertErrorToRefusal(job.state.error)}
          actions={[...listActions, otherSourceAction]}
          onShowHelp={showHelp}
        />
      </Page>
    );
  }
  if (!scan || job.state.status === "running") {
    return (
      <Page header={renderHeader()}>
        <ImportProgress
          stage={scan ? "Copying the scan" : "Looking for scans"}
          fraction={job.state.status === "running" ? job.state.fraction : 0}
          onCancel={canReturnToList ? job.cancel : closeImport}
        />
      </Page>
    );
  }
  if (scan.series.length === 0) {
    return (
      <Page header={renderHeader()}>
        <ImportRefusal
          refusal={scan.fileRefusals[0]}
          actions={[otherSourceAction]}
          onShowHelp={showHelp}
        />
      </Page>
    );
  }

  const selectedSeries = chosenSeries ?? findDefaultSeries(scan);
  const listTitle = scan.series.length > 1 ? "Choose a series" : "Check the scan";
  const hasAcceptedSeries = scan.series[0].outcome === "accept";
  return (
    <Page
      header={hasAcceptedSeries ? renderHeader(listTitle) : renderHeader()}
      footer={
        hasAcceptedSeries ? (
          <OpenSeriesButton series={selectedSeries} onOpen={openSeries} />
        ) : (
          <Button {...otherSourceAction} />
        )
      }
      isScrollable={false}
    >
      <SeriesList
        scan={scan}
        selectedSeries={selectedSeries}
        onSelect={setChosenSeries}
        onShowHelp={showHelp}
      />
    </Page>
  );
}
