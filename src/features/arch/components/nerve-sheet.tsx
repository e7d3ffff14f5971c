import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { Badge } from "@/components/badge";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { RulerSlider } from "@/components/ruler-slider";
import { Sheet } from "@/components/sheet";
import { convertPatientToArch, getArchCurve } from "@/core/arch/arch-curve";
import { formatSectionPosition } from "@/core/arch/section-text";
import { formatLengthMm } from "@/core/format/quantities";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import type { Arch } from "@/core/study/records/arch";
import type { NervePoint, NerveTrace } from "@/core/study/records/nerve-trace";
import { removeRecord, upsertRecord } from "@/core/study/review-document";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { useUndoableEdit } from "@/workspace/session/use-undoable-edit";
import { SIDE_NAMES } from "../domain/arch-text";
import { revealNervePoint } from "../store/arch-actions";

const DIAMETER_RANGE_MM = { minimum: 1, maximum: 6, step: 0.1 };

interface NerveSheetProps {
  readonly arch: Arch;
  readonly onClose: () => void;
}

function formatPointPosition(arch: Arch, { positionMm }: NervePoint): string {
  const curve = getArchCurve(arch);
  const { arcPosMm } = convertPatientToArch(curve, positionMm);
  return formatSectionPosition({ jaw: arch.jaw, arcPosMm, arcOrigin: curve.arcOrigin });
}

function TraceGroup({
  arch,
  trace,
  onClose,
}: NerveSheetProps & { readonly trace: NerveTrace }): ReactElement {
  const session = useSession();
  const editUndoably = useUndoableEdit();
  const showPoint = (point: NervePoint): void => {
    revealNervePoint(session, arch, point);
    onClose();
  };
  const deleteTrace = (): void => {
    editUndoably(`${SIDE_NAMES[trace.side]} trace deleted`, (document) =>
      removeRecord(document, "nerveTraces", trace.id),
    );
    onClose();
  };
  return (
    <ListGroup title={`${SIDE_NAMES[trace.side]} canal`}>
      <RulerSlider
        label="Diameter"
        value={trace.diameterMm}
        valueText={formatLengthMm(trace.diameterMm, 1)}
        {...DIAMETER_RANGE_MM}
        markerColor={OVERLAY_COLORS.nerve}
        onChange={(diameterMm) =>
          session.previewDocument((document) =>
            upsertRecord(document, "nerveTraces", { ...trace, diameterMm }),
          )
        }
        onSettle={session.commitPreview}
      />
      {trace.points.map((point, index) => (
        <ListRow
          key={index}
          title={`Point ${index + 1}`}
          subtitle={formatPointPosition(arch, point)}
          trailing={point.isConfirmed ? undefined : <Badge label="Unconfirmed" tone="warning" />}
          hasChevron
          onPress={() => showPoint(point)}
        />
      ))}
      <ListRow
        title={`Delete ${trace.side} trace`}
        icon={Trash}
        isDestructive
        onPress={deleteTrace}
      />
    </ListGroup>
  );
}

export function NerveSheet(props: NerveSheetProps): ReactElement {
  const traces = useStudyStore(({ document }) => document.nerveTraces);
  return (
    <Sheet title="Nerve traces" onClose={props.onClose}>
      {traces.map((trace) => (
        <TraceGroup key={trace.id} trace={trace} {...props} />
      ))}
    </Sheet>
  );
}
