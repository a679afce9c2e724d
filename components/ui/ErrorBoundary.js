import { Component } from "react";

import ErrorState from "./ErrorState";
import Screen from "./Screen";

/** Replaces a tree that failed to render with a Restart button, which mounts it again. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleRestart = () => this.setState({ hasError: false });

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen isScrollable>
        <ErrorState
          title="Something went wrong"
          message="Your requests and messages are saved on this phone. Restart to carry on."
          retryLabel="Restart Greentag"
          onRetry={this.handleRestart}
        />
      </Screen>
    );
  }
}
