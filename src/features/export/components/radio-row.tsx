import type { ReactElement } from "react";
import { ListRow, type ListRowProps } from "@/components/list-row";
import { RadioIndicator } from "@/components/radio-indicator";

interface RadioRowProps extends Pick<
  ListRowProps,
  "title" | "subtitle" | "isDisabled" | "onPress"
> {
  readonly isSelected: boolean;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      isChecked={isSelected}
      trailing={<RadioIndicator isSelected={isSelected} />}
    />
  );
}
