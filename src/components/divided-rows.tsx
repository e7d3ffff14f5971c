import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { Divider } from "./divider";

interface DividedRowsProps {
  readonly hasLeadingDivider?: boolean;
  readonly children: ReactNode;
}

/** Puts a divider between each two of `children`. */
export function DividedRows({
  hasLeadingDivider = false,
  children,
}: DividedRowsProps): ReactElement[] {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((row, rowIndex) => (
      <Fragment key={row.key}>
        {(rowIndex > 0 || hasLeadingDivider) && <Divider />}
        {row}
      </Fragment>
    ));
}
