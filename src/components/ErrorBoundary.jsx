import { Component } from 'react';
import { View } from 'react-native';
import ErrorState from './ErrorState';
import Screen from './Screen';

/** Replaces `children` with a recovery screen after a render error. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }

    return (
      <Screen>
        <View className="grow justify-center">
          <ErrorState onRetry={() => this.setState({ hasError: false })} />
        </View>
      </Screen>
    );
  }
}

export default ErrorBoundary;
