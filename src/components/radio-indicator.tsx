import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { Icon } from "./icon";

export function RadioIndicator({ isSelected }: { readonly isSelected: boolean }): ReactElement {
  return (
    <Icon
      icon={isSelected ? CircleCheck : Circle}
      size={24}
      color={isSelected ? "accent" : "textSecondary"}
    />
  );
}
