import { useCallback, type ReactElement } from "react";
import { Banner } from "@/components/banner";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { useServices } from "@/components/services-context";
import { Sheet } from "@/components/sheet";
import { useAsyncValue } from "@/components/use-async-value";
import { formatDate } from "@/core/format/dates";
import { formatDimensions, formatVoxelSize } from "@/core/format/grid-size";
import { formatByteCount } from "@/core/format/quantities";
import { measureDirectory } from "@/core/study/library/storage-usage";
import type { Study } from "@/core/study/records/study";
import { getStudyDirectory } from "@/core/study/study-paths";
import { formatScanDate } from "../domain/study-text";
import { PatientDetailsGroup } from "./patient-details-group";

interface StudyDetailsSheetProps {
  readonly study: Study;
  readonly onReselectSource: () => void;
  readonly onClose: () => void;
}

export function StudyDetailsSheet({
  study,
  onReselectSource,
  onClose,
}: StudyDetailsSheetProps): ReactElement {
  const { files } = useServices();
  const storedByteCount = useAsyncValue(
    useCallback(() => measureDirectory(files, getStudyDirectory(files, study.id)), [files, study]),
  );
  return (
    <Sheet title="Study details" onClose={onClose}>
      {study.isSynthetic ? (
        <Banner message="This study is synthetic. It shows no real patient." />
      ) : (
        <PatientDetailsGroup study={study} onReselectSource={onReselectSource} />
      )}
      <ListGroup title="Scan">
        <ListRow title="Study" value={study.label} />
        <ListRow title="Scan date" value={formatScanDate(study)} />
        <ListRow title="Series" value={study.isDerived ? "Derived" : "Original"} />
        <ListRow title="Voxels" value={formatDimensions(study.dims)} />
        <ListRow title="Spacing" value={formatVoxelSize(study.spacingMm)} />
        <ListRow title="Added" value={formatDate(study.importedAt)} />
        <ListRow
          title="Storage used"
          value={storedByteCount === null ? undefined : formatByteCount(storedByteCount)}
        />
      </ListGroup>
      {study.downsampleFactor > 1 && (
        <Banner
          tone="warning"
          message="Reduced resolution. For full detail, allow more memory in Settings and open the scan again. Saved states are kept."
        />
      )}
    </Sheet>
  );
}
