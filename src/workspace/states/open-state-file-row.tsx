import FileInput from "lucide-react-native/icons/file-input";
import type { ReactElement } from "react";
import { ListRow } from "@/components/list-row";
import { useServices } from "@/components/services-context";
import { useJob } from "@/components/use-job";
import type { Study } from "@/core/study/records/study";
import { importStateArchive } from "@/core/study/states/state-archive";
import { RestoreErrorDialog } from "./restore-error-dialog";

interface OpenStateFileRowProps {
  readonly study: Study;
  readonly onImported: (stateId: string) => void;
}

export function OpenStateFileRow({ study, onImported }: OpenStateFileRowProps): ReactElement {
  const services = useServices();
  const { state, start, reset } = useJob();

  const openStateFile = (): Promise<void> =>
    start(async () => {
      const source = (await services.sources.pickFiles()).at(0);
      if (source) onImported(await importStateArchive(services, study, source));
    });

  return (
    <>
      <ListRow
        icon={FileInput}
        title="Open a state file"
        isDisabled={state.status === "running"}
        onPress={openStateFile}
      />
      {state.status === "failed" && <RestoreErrorDialog error={state.error} onClose={reset} />}
    </>
  );
}
