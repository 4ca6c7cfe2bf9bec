import {Component, type PropsWithChildren} from 'react';
import {ProblemScreen} from './ProblemScreen';

/** One screen's bug must not take the door down with it. */
export class CrashBoundary extends Component<PropsWithChildren> {
  override state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  override render() {
    return this.state.crashed ? (
      <ProblemScreen
        problem="unexpected"
        onRetry={() => this.setState({crashed: false})}
      />
    ) : (
      this.props.children
    );
  }
}
