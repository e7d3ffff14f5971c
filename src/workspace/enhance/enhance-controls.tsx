import FolderOutput from "lucide-react-native/icons/folder-output";
import Grid2x2 from "lucide-react-native/icons/grid-2x2";
import ZapOff from "lucide-react-native/icons/zap-off";
import type { ReactElement } from "react";
import { AppText } from "@/components/app-text";
import type { IconComponent } from "@/components/icon";
import { ToolButton } from "@/components/tool-button";
import { useAppNavigation } from "@/components/use-app-navigation";
import type { Enhancement } from "@/core/rendering/view-spec";
import { ToolRow } from "../frame/tool-row";
import { useStudyLayout } from "../frame/use-study-layout";
import { useSession, useStudyStore } from "../session/session-context";
import { changeEnhancement } from "./enhance-store";
import { MetalReductionRow } from "./metal-reduction-row";
import { ShowOriginalButton } from "./show-original-button";
import { StrengthSlider } from "./strength-slider";

interface EnhancementSwitchProps {
  readonly icon: IconComponent;
  readonly label: string;
  readonly property: keyof Enhancement;
}

function useIsOn(property: keyof Enhancement): boolean {
  return useStudyStore(({ view }) => view.enhancement[property] > 0);
}

function EnhancementSwitch({ icon, label, property }: EnhancementSwitchProps): ReactElement {
  const session = useSession();
  const isOn = useIsOn(property);
  return (
    <ToolButton
      icon={icon}
      label={label}
      isSelected={isOn}
      onPress={() => changeEnhancement(session, { [property]: isOn ? 0 : 1 })}
    />
  );
}

export function EnhanceControls(): ReactElement {
  const navigation = useAppNavigation();
  const { hasSidePanel } = useStudyLayout();
  const isSuperResolutionOn = useIsOn("superResolutionStrength");
  const isEnhanced = useIsOn("metalReductionStrength") || isSuperResolutionOn;
  return (
    <>
      <ToolRow>
        <EnhancementSwitch
          icon={Grid2x2}
          label="Super Resolution"
          property="superResolutionStrength"
        />
        <EnhancementSwitch
          icon={ZapOff}
          label="Metal Artifact Reduction"
          property="metalReductionStrength"
        />
      </ToolRow>
      <StrengthSlider label="Detail" property="superResolutionStrength" />
      <MetalReductionRow />
      <ToolRow>
        <ShowOriginalButton isDisabled={!isEnhanced} />
        <ToolButton
          icon={FolderOutput}
          label="Export Enhanced"
          isDisabled={!isEnhanced}
          onPress={() =>
            navigation.navigate("Export", { sourceScreen: "Slices", isEnhancedDicom: true })
          }
        />
      </ToolRow>
      {hasSidePanel && (
        <AppText variant="caption" color="textSecondary">
          Enhancements are previews. Gray values, models and surfaces always use the original scan.
        </AppText>
      )}
    </>
  );
}
