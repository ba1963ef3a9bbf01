import { createStore } from 'zustand/vanilla';
import { watchStore } from '../common/stores';
import type { Platform } from '../platform/Platform';
import type { TransmitController } from './TransmitController';
import type { VoiceTransmitter } from './VoiceTransmitter';

export type PttPosition = 'released' | 'held' | 'latched';

/** The on-screen PTT: hold it to talk, or latch it and press again to stop. */
export class PttSwitch {
  readonly store = createStore<{ position: PttPosition }>(() => ({ position: 'released' }));
  /** True from a normal release until the radio confirms it. A press meanwhile waits for that. */
  private isFinishing = false;

  constructor(
    private readonly platform: Pick<Platform, 'haptics' | 'lifecycle'>,
    private readonly transmit: TransmitController,
    private readonly voice: VoiceTransmitter,
  ) {
    transmit.onStop(() => this.reset());
    watchStore(
      transmit.store,
      (state) => state.phase,
      (phase) => {
        if (phase === 'idle') this.handleIdle();
        if (phase === 'unconfirmed') this.reset();
      },
    );
    // A window that has lost focus never receives the end of the touch.
    platform.lifecycle.onChange((state) => state === 'unfocused' && this.cancelTouch());
  }

  startTouch(): void {
    if (this.position === 'latched') this.finishTalking();
    else if (this.isFinishing || this.voice.startTalking() === undefined) this.setPosition('held');
  }

  latchTouch(): void {
    if (this.position === 'held') this.setPosition('latched');
  }

  endTouch(): void {
    if (this.position === 'held') this.finishTalking();
  }

  cancelTouch(): void {
    if (this.position === 'held') this.transmit.stop('touchCancelled');
  }

  private get position(): PttPosition {
    return this.store.getState().position;
  }

  private finishTalking(): void {
    this.setPosition('released');
    this.isFinishing = true;
    this.voice.finishTalking();
  }

  private handleIdle(): void {
    const isPressWaiting = this.isFinishing && this.position !== 'released';
    this.isFinishing = false;
    if (!isPressWaiting || this.voice.startTalking() !== undefined) this.reset();
  }

  private reset(): void {
    this.isFinishing = false;
    this.store.setState({ position: 'released' });
  }

  private setPosition(position: PttPosition): void {
    this.platform.haptics.play('impact');
    this.store.setState({ position });
  }
}
