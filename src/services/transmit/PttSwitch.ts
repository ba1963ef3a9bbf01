import { createStore } from 'zustand/vanilla';
import { watchStore } from '../common/stores';
import type { Platform } from '../platform/Platform';
import type { TransmitController } from './TransmitController';
import type { VoiceTransmitter } from './VoiceTransmitter';

export type PttPosition = 'released' | 'held' | 'latched';

/** The on-screen PTT: hold it to talk, or latch it and press again to stop. */
export class PttSwitch {
  readonly store = createStore<{ position: PttPosition }>(() => ({ position: 'released' }));

  constructor(
    private readonly platform: Pick<Platform, 'haptics' | 'lifecycle'>,
    private readonly transmit: TransmitController,
    private readonly voice: VoiceTransmitter,
  ) {
    watchStore(
      transmit.store,
      (state) => state.owner,
      (owner) => owner !== 'voice' && this.store.setState({ position: 'released' }),
    );
    // A window that has lost focus never receives the end of the touch.
    platform.lifecycle.onChange((state) => state === 'unfocused' && this.cancelTouch());
  }

  startTouch(): void {
    if (this.position === 'latched') this.finishTalking();
    else if (this.voice.startTalking() === undefined) this.setPosition('held');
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
    this.voice.finishTalking();
  }

  private setPosition(position: PttPosition): void {
    this.platform.haptics.play('impact');
    this.store.setState({ position });
  }
}
