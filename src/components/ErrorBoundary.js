import { Component } from 'react';

import RecoveryScreen from './RecoveryScreen';

/**
 * Retrying mounts the children again. The kiosk lock lives in the store above, so it holds.
 * `recoveryAction` is an optional second button.
 */
export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    return this.state.hasFailed ? (
      <RecoveryScreen onRetry={() => this.setState({ hasFailed: false })}>{this.props.recoveryAction}</RecoveryScreen>
    ) : (
      this.props.children
    );
  }
}
