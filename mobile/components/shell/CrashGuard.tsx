import { Component, type ComponentType, type ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';

interface Props {
  /** What the apology is drawn in. */
  frame: ComponentType<{ centred: boolean; children: ReactNode }>;
  children: ReactNode;
}

export class CrashGuard extends Component<Props, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    const { frame: Frame, children } = this.props;
    if (!this.state.crashed) return children;
    return (
      <Frame centred>
        <EmptyState
          icon="construct-outline"
          title="Something went wrong"
          hint="Everything that you saved is safe, including items waiting to be sent."
          action={{ label: 'Try again', onPress: () => this.setState({ crashed: false }) }}
        />
      </Frame>
    );
  }
}
