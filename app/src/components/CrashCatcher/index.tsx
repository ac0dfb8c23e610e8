import { Component, type ReactNode } from 'react';
import FailureState from '../FailureState';
import Page from '../Page';

interface Props {
  children: ReactNode;
}

interface State {
  error: Error | null;
}

/** Turns a failure while drawing into a retry, in place of a blank screen. */
export default class CrashCatcher extends Component<Props, State> {
  override state: State = { error: null };

  static getDerivedStateFromError(error: Error): State {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (error === null) return this.props.children;
    return (
      <Page>
        <FailureState
          error={error}
          onRetry={() => this.setState({ error: null })}
        />
      </Page>
    );
  }
}
