import { Component, type ReactNode } from "react";
import { queryClient } from "@/services/queryClient";
import { EmptyState } from "./EmptyState";
import { FixedPage } from "./Page";

export class ErrorBoundary extends Component<{ children: ReactNode }> {
  state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  // Saved data that a newer app cannot draw would otherwise fail again on every try.
  retry = () => {
    queryClient.clear();
    this.setState({ failed: false });
  };

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <FixedPage>
        <EmptyState
          icon="alert-triangle"
          title="Something went wrong"
          message="Your bookings and payments are not affected."
          action={{ label: "Try again", onPress: this.retry }}
        />
      </FixedPage>
    );
  }
}
