import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import Trash from "lucide-react-native/icons/trash";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/app-text";
import { IconButton } from "@/components/icon-button";
import { ToolButton } from "@/components/tool-button";
import type { Vec3 } from "@/core/geometry/vector";
import { ARCH_POINT_COUNTS, type Arch } from "@/core/study/records/arch";
import { ToolRow } from "@/workspace/frame/tool-row";
import { useSession } from "@/workspace/session/session-context";
import { canInsertPoint, getDistalPointMm, insertPoint, removePoint } from "../domain/arch-edits";
import { editArch } from "../store/arch-actions";
import { getArchStore } from "../store/arch-store";

interface PointBarProps {
  readonly arch: Arch;
  readonly pointIndex: number;
}

/** The actions on the selected control point. */
export function PointBar({ arch, pointIndex }: PointBarProps): ReactElement {
  const session = useSession();
  const { pointsMm } = arch;
  const distalPointMm = getDistalPointMm(arch, pointIndex);
  const selectPoint = (selectedPointMm: Vec3 | null): void =>
    getArchStore(session).setState({ selectedPointMm });
  const addPoint = (): void => {
    editArch(session, insertPoint(arch, distalPointMm));
    selectPoint(distalPointMm);
  };
  return (
    <ToolRow>
      <AppText
        variant="bodyStrong"
        isCompact
        style={styles.title}
      >{`Point ${pointIndex + 1} of ${pointsMm.length}`}</AppText>
      <ToolButton
        icon={Plus}
        label="Add point"
        isDisabled={!canInsertPoint(arch, distalPointMm)}
        onPress={addPoint}
      />
      <ToolButton
        icon={Trash}
        label="Delete point"
        isDisabled={pointsMm.length <= ARCH_POINT_COUNTS.min}
        onPress={() => editArch(session, removePoint(arch, pointsMm[pointIndex]))}
      />
      <IconButton icon={Check} color="accent" label="Deselect" onPress={() => selectPoint(null)} />
    </ToolRow>
  );
}

const styles = StyleSheet.create({
  title: { flexGrow: 1 },
});
