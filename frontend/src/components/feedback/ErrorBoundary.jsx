import { Component } from 'react';
import { ErrorState } from './QueryState';

/** Keeps a screen that cannot be drawn from blanking the whole app. */
export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    const { frame, children } = this.props;
    if (!error) return children;
    return frame(<ErrorState error={error} onRetry={() => this.setState({ error: null })} />);
  }
}
