import CirclePlay from "lucide-react-native/icons/circle-play";
import Layers from "lucide-react-native/icons/layers";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import type { ReactElement } from "react";
import { ListGroup } from "@/components/list-group";
import { ListRow } from "@/components/list-row";
import { useSettingsStore } from "@/components/settings-context";
import { useShowToast } from "@/components/toast";
import { useAppNavigation } from "@/components/use-app-navigation";
import { useOpenSource } from "@/components/use-open-source";

export function LearningGroup(): ReactElement {
  const navigation = useAppNavigation();
  const settingsStore = useSettingsStore();
  const showToast = useShowToast();
  const { openSampleStudy } = useOpenSource((sources) =>
    navigation.navigate("Import", { sources }),
  );

  const replayTips = (): void => {
    settingsStore.setState({ areTipsEnabled: true, seenTipIds: [] });
    showToast({ tone: "success", message: "Tips will show the next time you open a study." });
  };

  return (
    <ListGroup title="Learn again">
      <ListRow
        icon={CirclePlay}
        title="Replay the tutorial"
        hasChevron
        onPress={() => navigation.navigate("Tutorial")}
      />
      <ListRow icon={Layers} title="Open the sample study" hasChevron onPress={openSampleStudy} />
      <ListRow icon={Lightbulb} title="Show tips again" onPress={replayTips} />
    </ListGroup>
  );
}
