import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { useStore } from "zustand";
import { Banner } from "@/components/banner";
import { ProgressState } from "@/components/progress-state";
import { useSession, useStudyStore } from "../session/session-context";
import { changeEnhancement, getMetalReductionStore } from "./enhance-store";
import { StrengthSlider } from "./strength-slider";

/** The progress of Metal Artifact Reduction, then its strength or the reason that it is off. */
export function MetalReductionRow(): ReactElement {
  const session = useSession();
  const { status, fraction } = useStore(getMetalReductionStore(session));
  const isOn = useStudyStore(({ view }) => view.enhancement.metalReductionStrength > 0);
  if (isOn && status === "running") {
    return (
      <ProgressState
        stage={fraction === 0 ? "Looking for metal" : "Reducing streaks"}
        fraction={fraction}
        onCancel={() => changeEnhancement(session, { metalReductionStrength: 0 })}
      />
    );
  }
  if (isOn || status === "idle" || status === "running")
    return <StrengthSlider label="Metal" property="metalReductionStrength" />;
  if (status === "absent") return <Banner message="No metal found. Nothing was changed." />;
  return (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      message="Metal Artifact Reduction couldn’t finish. Your scan is unchanged. Close other apps, then turn it on again."
    />
  );
}
