import Download from "lucide-react-native/icons/download";
import Share from "lucide-react-native/icons/share";
import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Banner } from "@/components/banner";
import { Button } from "@/components/button";
import { useServices } from "@/components/services-context";
import { Sheet } from "@/components/sheet";
import { useShowToast } from "@/components/toast";
import { useJob } from "@/components/use-job";
import { exportStl } from "@/core/mesh/export-stl";
import type { SharedFile } from "@/core/services";
import { getExportFile } from "@/core/study/exports/export-jobs";
import type { JobOptions } from "@/core/tasks/job-options";
import { SIZES, SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";
import { useStudyStore } from "@/workspace/session/session-context";
import { StlOptionFields } from "./stl-option-fields";
import { StlStatus } from "./stl-status";
import type { StlSurface } from "./stl-surface";
import { describeFullDetail } from "./stl-text";
import { SurfaceChecklist } from "./surface-checklist";
import { useStlPlans, type StlOptions } from "./use-stl-plans";

interface StlExportSheetProps {
  /** Read once, when the sheet opens. */
  readonly surfaces: readonly StlSurface[];
  /** Under the list of surfaces, to name those that are left out of it. */
  readonly footnote?: string;
  readonly archiveName?: string;
  readonly onClose: () => void;
}

export function StlExportSheet({
  footnote,
  archiveName,
  onClose,
  ...props
}: StlExportSheetProps): ReactElement {
  const services = useServices();
  const { isShort } = useWindowLayout();
  const showToast = useShowToast();
  const { root, study } = useStudyStore(({ renderer }) => renderer.volume);
  const [surfaces] = useState(props.surfaces);
  const [options, setOptions] = useState<StlOptions>({ style: "smooth", stride: 1 });
  const [excludedIds, setExcludedIds] = useState<readonly string[]>([]);
  const planning = useStlPlans(surfaces, options);
  const writing = useJob();
  const resetWriting = writing.reset;
  useEffect(() => resetWriting(), [resetWriting, options, excludedIds]);

  const plannedSurfaces = planning.state.status === "ready" ? planning.state.value : [];
  const selectedSurfaces = plannedSurfaces.filter(({ id }) => !excludedIds.includes(id));
  const isWriting = writing.state.status === "running";
  const canExport = !isWriting && selectedSurfaces.length > 0;
  const fullDetailText = describeFullDetail(selectedSurfaces, options.stride);

  async function writeExport(jobOptions: JobOptions): Promise<SharedFile> {
    const request = { root, study, surfaces: selectedSurfaces, archiveName };
    return getExportFile(services.files, await exportStl(services, request, jobOptions));
  }

  async function shareExport(jobOptions: JobOptions): Promise<void> {
    await services.share.shareFile(await writeExport(jobOptions));
  }

  async function saveExport(jobOptions: JobOptions): Promise<void> {
    const outcome = await services.share.saveFile(await writeExport(jobOptions));
    if (outcome === "canceled") return;
    showToast({ message: "STL export saved", tone: "success" });
    onClose();
  }

  const hasChecklist = surfaces.length > 1 || (surfaces.length === 1 && footnote !== undefined);
  // In a short window the list follows the options, which it would push out of view.
  const checklist = hasChecklist && (
    <SurfaceChecklist
      surfaces={surfaces}
      footnote={footnote}
      excludedIds={excludedIds}
      onChange={setExcludedIds}
      isDisabled={isWriting}
    />
  );
  const buttonProps = { isDisabled: !canExport, style: styles.button };
  const footer = (
    <>
      <View style={styles.status}>
        <StlStatus planning={planning} writing={writing} selectedSurfaces={selectedSurfaces} />
      </View>
      <View style={styles.buttons}>
        <Button
          {...buttonProps}
          label="Save"
          icon={Download}
          variant="secondary"
          onPress={() => void writing.start(saveExport)}
        />
        <Button
          {...buttonProps}
          label="Share"
          icon={Share}
          onPress={() => void writing.start(shareExport)}
        />
      </View>
    </>
  );
  return (
    <Sheet title="Export STL" onClose={onClose} footer={footer}>
      {study.downsampleFactor > 1 && (
        <Banner
          tone="warning"
          message="This study is a reduced-resolution preview, so its surfaces are coarser than the scan."
        />
      )}
      {!isShort && checklist}
      <StlOptionFields options={options} onChange={setOptions} isDisabled={isWriting} />
      {fullDetailText !== undefined && <Banner tone="neutral" message={fullDetailText} />}
      {isShort && checklist}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: SIZES.touchTarget, justifyContent: "center" },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  button: { flexGrow: 1 },
});
