import { Emitter } from '../../src/services/common/Emitter';
import type {
  BackgroundSession,
  Lifecycle,
  LifecycleState,
  Permissions,
} from '../../src/services/platform/system';

export class ManualLifecycle implements Lifecycle {
  private readonly emitter = new Emitter<LifecycleState>();
  readonly onChange = this.emitter.subscribe;
  private state: LifecycleState = 'active';

  getState(): LifecycleState {
    return this.state;
  }

  setState(state: LifecycleState): void {
    this.state = state;
    this.emitter.emit(state);
  }
}

export class SimulatedBackgroundSession implements BackgroundSession {
  /** Set while the session runs. */
  notification?: { title: string; status: string };
  isCaptureAllowed = false;

  start(title: string, status: string): void {
    this.notification = { title, status };
  }

  allowCapture(): void {
    this.isCaptureAllowed = true;
  }

  stop(): void {
    this.notification = undefined;
    this.isCaptureAllowed = false;
  }
}

export class ManualPermissions implements Permissions {
  isMicrophoneGranted = true;
  isLocalNetworkGranted = true;

  async requestMicrophone(): Promise<boolean> {
    return this.isMicrophoneGranted;
  }

  async requestLocalNetwork(): Promise<boolean> {
    return this.isLocalNetworkGranted;
  }

  /** Stands for an operator who grants everything in the system's settings. */
  openSystemSettings(): void {
    this.isMicrophoneGranted = true;
    this.isLocalNetworkGranted = true;
  }
}
