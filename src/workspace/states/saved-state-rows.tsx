import ChevronDown from "lucide-react-native/icons/chevron-down";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useState, type ReactElement, type ReactNode } from "react";
import { DividedRows } from "@/components/divided-rows";
import { ListRow } from "@/components/list-row";
import type { Study } from "@/core/study/records/study";
import type { StateManifest } from "@/core/study/states/state-files";
import { SavedStateRow } from "./saved-state-row";
import { StateMenu, type StateChangeListener } from "./state-menu";
import { UnreadableStateRow } from "./unreadable-state-row";
import { useStateListing } from "./use-state-listing";

/** A longer list ends with a row that shows the rest. */
const MAX_COLLAPSED_ROW_COUNT = 4;

interface SavedStateRowsProps {
  readonly study: Study;
  readonly onRestore: (stateId: string) => void;
  /** Inside the study, offers to overwrite a state with the current work. */
  readonly onUpdate?: (state: StateManifest) => void;
  readonly onChange?: StateChangeListener;
  /** For rows that follow other content in their card. */
  readonly hasLeadingDivider: boolean;
  /** Shown when the study has no state. */
  readonly placeholder?: ReactNode;
}

/** A study's saved states, each with a menu to rename, share and delete it. */
export function SavedStateRows({
  study,
  onRestore,
  onUpdate,
  onChange,
  hasLeadingDivider,
  placeholder,
}: SavedStateRowsProps): ReactElement | null {
  const { listing, reloadListing } = useStateListing(study.id);
  const [menuState, setMenuState] = useState<StateManifest | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);

  if (listing === "loading") return null;
  if (listing === "failed") {
    return (
      <DividedRows hasLeadingDivider={hasLeadingDivider}>
        <ListRow
          icon={RotateCcw}
          title="Saved states couldn’t be read"
          subtitle="Tap to try again."
          onPress={reloadListing}
        />
      </DividedRows>
    );
  }
  const { states, unreadableStates } = listing;
  const isCollapsed = !isExpanded && states.length > MAX_COLLAPSED_ROW_COUNT;
  const shownStates = isCollapsed ? states.slice(0, MAX_COLLAPSED_ROW_COUNT - 1) : states;
  return (
    <>
      {states.length + unreadableStates.length === 0 && placeholder}
      <DividedRows hasLeadingDivider={hasLeadingDivider}>
        {shownStates.map((state) => (
          <SavedStateRow
            key={state.id}
            state={state}
            onRestore={() => onRestore(state.id)}
            onOpenMenu={() => setMenuState(state)}
          />
        ))}
        {isCollapsed && (
          <ListRow
            icon={ChevronDown}
            title={`Show all ${states.length} states`}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {unreadableStates.map((state) => (
          <UnreadableStateRow
            key={state.id}
            studyId={study.id}
            state={state}
            onDeleted={reloadListing}
          />
        ))}
      </DividedRows>
      {menuState && (
        <StateMenu
          study={study}
          state={menuState}
          onUpdate={onUpdate}
          onChange={(stateId, name) => {
            reloadListing();
            onChange?.(stateId, name);
          }}
          onClose={() => setMenuState(null)}
        />
      )}
    </>
  );
}
