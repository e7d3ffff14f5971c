import CircleQuestionMark from "lucide-react-native/icons/circle-question-mark";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactElement } from "react";
import { Button } from "@/components/button";
import { ListGroup } from "@/components/list-group";
import { Sheet } from "@/components/sheet";
import { SwitchRow } from "@/components/switch-row";
import { useAppNavigation } from "@/components/use-app-navigation";
import type { OverlayName } from "@/core/study/records/view-state";
import { useSession, useStudyStore } from "@/workspace/session/session-context";

const OVERLAY_ROWS: readonly { name: OverlayName; title: string }[] = [
  { name: "crosshair", title: "Crosshair" },
  { name: "measurements", title: "Measurements and notes" },
  { name: "segments", title: "Accepted segments" },
  { name: "traces", title: "Traces" },
  { name: "scaleAndOrientation", title: "Scale and orientation" },
];

export function OverlaysSheet({ onClose }: { readonly onClose: () => void }): ReactElement {
  const navigation = useAppNavigation();
  const { updateView } = useSession();
  const overlays = useStudyStore(({ view }) => view.overlays);
  const areOverlaysHidden = useStudyStore(({ view }) => view.areOverlaysHidden);
  const openGuide = (): void => {
    onClose();
    navigation.navigate("Guide");
  };
  return (
    <Sheet title="Overlays" onClose={onClose}>
      <ListGroup>
        <SwitchRow
          icon={EyeOff}
          title="Hide all overlays"
          isOn={areOverlaysHidden}
          onChange={(isOn) => updateView({ areOverlaysHidden: isOn })}
        />
      </ListGroup>
      <ListGroup>
        {OVERLAY_ROWS.map(({ name, title }) => (
          <SwitchRow
            key={name}
            title={title}
            isOn={overlays[name]}
            isDisabled={areOverlaysHidden}
            onChange={(isOn) => updateView({ overlays: { ...overlays, [name]: isOn } })}
          />
        ))}
      </ListGroup>
      <Button
        label="Open the guide"
        icon={CircleQuestionMark}
        variant="plain"
        size="medium"
        onPress={openGuide}
      />
    </Sheet>
  );
}
