import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { EmptyState, type EmptyStateProps } from "./empty-state";

/** `message` says what happened, that nothing was lost, and what to do next. */
export function ErrorState(props: EmptyStateProps): ReactElement {
  return <EmptyState icon={TriangleAlert} tone="danger" {...props} />;
}
