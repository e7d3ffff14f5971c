import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SegmentedControl } from "@/components/segmented-control";
import { getTracedSide, reachesBothCanals } from "@/core/arch/panorama-framing";
import { JAW_NAMES } from "@/core/arch/section-text";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { SIDE_NAMES } from "../domain/arch-text";
import { useArch, useArchView } from "../hooks/use-arch";
import { selectCanal, selectJaw } from "../store/arch-actions";

const JAWS = [
  { value: "upper", label: JAW_NAMES.upper },
  { value: "lower", label: JAW_NAMES.lower },
] as const;

const SIDES = [
  { value: "right", label: SIDE_NAMES.right },
  { value: "left", label: SIDE_NAMES.left },
] as const;

/** Chooses the jaw or, in Nerve, which has only the lower jaw, its side. */
export function JawControl(): ReactElement {
  const session = useSession();
  const arch = useArch();
  const jaw = useArchView("jaw");
  const isTracing = useArchView("mode") === "nerve";
  const side = useStudyStore(({ view }) => getTracedSide(view.arch));
  if (isTracing && arch && reachesBothCanals(arch)) {
    return (
      <SegmentedControl
        label="Canal"
        options={SIDES}
        value={side}
        onChange={(nextSide) => selectCanal(session, nextSide)}
        style={styles.control}
      />
    );
  }
  return (
    <SegmentedControl
      label="Jaw"
      options={JAWS}
      value={jaw}
      onChange={(nextJaw) => selectJaw(session, nextJaw)}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  // Both sets of labels get one width, so that the tools beside them stay in place.
  control: { flexGrow: 1, flexShrink: 1, flexBasis: 108 },
});
