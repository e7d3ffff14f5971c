import { useIsFocused } from "@react-navigation/native";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useSetting, useSettingsStore } from "@/components/settings-context";
import { TipAnchorContext, type AnchorView } from "@/components/tip-anchor";
import type { StudyScreenName } from "@/core/routes";
import { TIPS } from "../domain/tips";
import { TipCallout } from "./tip-callout";

interface ScreenTipsProps {
  readonly screenName: StudyScreenName;
  readonly children: ReactNode;
}

/** Shows a study screen's first unseen tip beside its control. */
export function ScreenTips({ screenName, children }: ScreenTipsProps): ReactElement {
  const settingsStore = useSettingsStore();
  const areTipsEnabled = useSetting("areTipsEnabled");
  const seenTipIds = useSetting("seenTipIds");
  const isFocused = useIsFocused();
  const [anchor, setAnchor] = useState<AnchorView | null>(null);
  const tip =
    areTipsEnabled && isFocused
      ? TIPS[screenName].find(({ id }) => !seenTipIds.includes(id))
      : undefined;
  const anchorRequest = useMemo(() => (tip ? { label: tip.anchorLabel, setAnchor } : null), [tip]);
  return (
    <>
      <TipAnchorContext value={anchorRequest}>{children}</TipAnchorContext>
      {tip && anchor && (
        <TipCallout
          key={tip.id}
          tip={tip}
          anchor={anchor}
          onDismiss={() => settingsStore.setState({ seenTipIds: [...seenTipIds, tip.id] })}
          onDisableTips={() => settingsStore.setState({ areTipsEnabled: false })}
        />
      )}
    </>
  );
}
