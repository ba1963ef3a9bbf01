import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ContextType, type ReactNode } from 'react';
import { Button, EmptyState } from '../../../components';
import { ServicesContext } from '../../hooks/useServices';

interface CrashState {
  hasCrashed: boolean;
}

/** Releases the transmitter when a screen throws, because its PTT button has gone with it. */
export class CrashBoundary extends Component<{ children: ReactNode }, CrashState> {
  static override contextType = ServicesContext;
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): CrashState {
    return { hasCrashed: true };
  }

  override componentDidCatch(): void {
    (this.context as ContextType<typeof ServicesContext>)?.transmit.stop('screenCrashed');
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        icon={TriangleAlert}
        title="This screen stopped working"
        message="Any transmission has been stopped. Your radios and your log are safe."
      >
        <Button label="Reopen Fardial" onPress={() => this.setState({ hasCrashed: false })} />
      </EmptyState>
    );
  }
}
