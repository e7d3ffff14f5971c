import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import type { ButtonProps } from "@/components/button";
import { EmptyState } from "@/components/empty-state";
import type { Refusal } from "@/core/dicom/dicom-error";
import { describeRefusal, type RefusalText } from "@/core/dicom/refusal-text";

interface ImportRefusalProps {
  /** Null when the failure has no known cause. */
  readonly refusal: Refusal | null;
  readonly actions: readonly ButtonProps[];
  readonly onShowHelp: () => void;
}

const UNKNOWN_FAILURE: RefusalText = {
  title: "The scan couldn’t be opened",
  advice: "Something went wrong while reading it. Try again.",
};

export function ImportRefusal({ refusal, actions, onShowHelp }: ImportRefusalProps): ReactElement {
  const { title, advice } = refusal ? describeRefusal(refusal) : UNKNOWN_FAILURE;
  return (
    <EmptyState
      icon={FileX}
      tone="warning"
      title={title}
      message={`${advice} Your files and Library are unchanged.`}
      actions={[
        ...actions,
        { label: "Help with import problems", variant: "plain", onPress: onShowHelp },
      ]}
    />
  );
}
