import type { Subscribe } from '../common/Emitter';

/** "unfocused" is visible but covered, such as by the Android notification shade. */
export type LifecycleState = 'active' | 'unfocused' | 'background';

export interface Lifecycle {
  getState(): LifecycleState;
  onChange: Subscribe<LifecycleState>;
}

export interface Permissions {
  /** Each request resolves to whether the permission is granted, and prompts only if needed. */
  requestMicrophone(): Promise<boolean>;
  requestLocalNetwork(): Promise<boolean>;
  openSystemSettings(): void;
}

export interface KeepAwake {
  setEnabled(isEnabled: boolean): void;
}

/** Keeps the app, its clock and its Wi-Fi running while the screen is locked. */
export interface BackgroundSession {
  /** The system may show title and status. Call it again to change them. */
  start(title: string, status: string): void;
  /** Lets audio capture continue too, until stop. It needs the microphone permission. */
  allowCapture(): void;
  stop(): void;
}

export type HapticEffect = 'step' | 'impact' | 'warning';

export interface Haptics {
  play(effect: HapticEffect): void;
}

export interface Random {
  getBytes(byteCount: number): Uint8Array;
}
