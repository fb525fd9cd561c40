import { Component } from 'react';
import Button from './Button';
import WashCard from './WashCard';

export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <WashCard
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your note drafts and recordings are still on this phone."
      >
        <Button
          label="Back to Home"
          onPress={() => this.setState({ hasFailed: false })}
        />
      </WashCard>
    );
  }
}
