import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { Component, type ReactNode } from "react";
import { ErrorState } from "./error-state";
import { Page } from "./page";

interface ErrorBoundaryState {
  readonly hasFailed: boolean;
}

/** Replaces a crashed screen with an offer to restart, which mounts `children` anew. */
export class ErrorBoundary extends Component<{ readonly children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Page>
        <ErrorState
          title="Lamina ran into a problem"
          message="Your studies and saved states are safe. If you had unsaved work, open that study again to recover it."
          actions={[
            {
              label: "Restart",
              icon: RotateCcw,
              onPress: () => this.setState({ hasFailed: false }),
            },
          ]}
        />
      </Page>
    );
  }
}
