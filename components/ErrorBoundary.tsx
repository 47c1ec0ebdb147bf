import { Component, type ReactNode } from 'react';
import { logError } from '@/lib/log';
import { Button } from './Button';
import { CenteredScreen } from './CenteredScreen';
import { StatePanel } from './StatePanel';

export class ErrorBoundary extends Component<{ children: ReactNode }> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch(error: unknown) {
    logError('A screen crashed', error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <CenteredScreen>
        <StatePanel
          icon="error-outline"
          title="Something went wrong"
          message="Your votes, RSVPs and claims are safe. Try opening the screen again."
        >
          <Button
            label="Try again"
            onPress={() => this.setState({ crashed: false })}
          />
        </StatePanel>
      </CenteredScreen>
    );
  }
}
