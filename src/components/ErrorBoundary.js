import { Component } from 'react';
import FailurePage from './FailurePage';

export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    if (!error) {
      return this.props.children;
    }
    return (
      <FailurePage
        title="Something went wrong"
        message="Every counted case is saved on this terminal. Tap Try again before you scan more."
        detail={error.message}
        onRetry={() => this.setState({ error: null })}
      />
    );
  }
}
