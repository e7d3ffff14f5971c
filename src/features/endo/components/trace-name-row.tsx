import Pencil from "lucide-react-native/icons/pencil";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SegmentedControl } from "@/components/segmented-control";
import { ToolButton } from "@/components/tool-button";
import type { CanalTrace, EndoTooth } from "@/core/study/records/endo";
import { ToolRow } from "@/workspace/frame/tool-row";
import { useSession } from "@/workspace/session/session-context";
import { listCommonCanalNames } from "../domain/canal-names";
import { useToothTraces } from "../hooks/use-tooth-records";
import { addTrace, saveTrace, showDetails } from "../store/endo-store";

interface TraceNameRowProps {
  readonly tooth: EndoTooth;
  /** Undefined until the tooth has a trace; choosing a name then adds the first. */
  readonly trace: CanalTrace | undefined;
}

/** Names a trace in one tap, before its first point. */
export function TraceNameRow({ tooth, trace }: TraceNameRowProps): ReactElement {
  const session = useSession();
  const otherTraces = useToothTraces(tooth).filter(({ id }) => id !== trace?.id);
  const options = listCommonCanalNames(tooth).map((name) => ({
    value: name,
    label: name,
    isDisabled: otherTraces.some((other) => other.name === name),
  }));

  function nameTrace(name: string): void {
    if (trace) saveTrace(session, { ...trace, name });
    else addTrace(session, tooth, name);
  }

  return (
    <ToolRow>
      <SegmentedControl
        label="Canal name"
        options={options}
        value={trace?.name ?? null}
        onChange={nameTrace}
        style={styles.names}
      />
      <View>
        <ToolButton
          icon={Pencil}
          label="Details"
          onPress={() => showDetails(session, trace ?? addTrace(session, tooth))}
        />
      </View>
    </ToolRow>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1 },
});
