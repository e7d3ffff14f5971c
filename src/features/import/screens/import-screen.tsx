import { useEffect, useState, type ReactElement } from "react";
import { useServices } from "@/components/services-context";
import type { RootScreenProps } from "@/components/use-app-navigation";
import { useOpenSource } from "@/components/use-open-source";
import { releaseUnusedSources } from "@/core/study/library/source-grants";
import { ImportSteps } from "../components/import-steps";

export function ImportScreen({ navigation, route }: RootScreenProps<"Import">): ReactElement {
  const services = useServices();
  const { openSourceSheet, sourceSheet } = useOpenSource((sources) =>
    navigation.setParams({ sources }),
  );

  // "Choose another scan" and "Open in Lamina" replace the sources, which restarts the steps.
  const [selections, setSelections] = useState([route.params.sources]);
  if (selections.at(-1) !== route.params.sources) {
    setSelections([...selections, route.params.sources]);
  }

  useEffect(
    () =>
      navigation.addListener("beforeRemove", () => {
        void releaseUnusedSources(services, selections.flat());
      }),
    [navigation, services, selections],
  );

  return (
    <>
      <ImportSteps
        key={selections.length}
        params={route.params}
        onChooseOtherSource={openSourceSheet}
      />
      {sourceSheet}
    </>
  );
}
