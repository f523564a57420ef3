import { Component } from 'react';
import { TextButton } from '../ui/buttons';
import { Empty } from '../ui/states';

/** If a screen cannot be drawn, offers a way on instead of a blank page. */
export class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Empty
        icon="alert-outline"
        title="This screen could not be shown"
        note="Your systems and schedules keep running."
      >
        <TextButton onPress={() => this.setState({ crashed: false })}>Try again</TextButton>
      </Empty>
    );
  }
}
