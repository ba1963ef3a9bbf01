import type { CivClient } from '../civ/CivClient';
import { COMMAND } from '../civ/commands';
import type { CancelTimer, Clock } from '../platform/Clock';

const REPEAT_INTERVAL_MS = 250;

/** Sends the release, ahead of every other command, until the radio reports receive. */
export class ReleaseSender {
  private release?: { cancelRepeat: CancelTimer };

  constructor(
    private readonly clock: Clock,
    private readonly civ: CivClient,
    private readonly onConfirmed: () => void,
  ) {}

  start(): void {
    this.stop();
    this.release = {
      cancelRepeat: this.clock.setInterval(() => void this.sendRelease(), REPEAT_INTERVAL_MS),
    };
    void this.sendRelease();
  }

  stop(): void {
    this.release?.cancelRepeat();
    this.release = undefined;
  }

  private async sendRelease(): Promise<void> {
    const { civ, release } = this;
    void civ.write(COMMAND.abortCw, { role: 'release' });
    void civ.write(COMMAND.pttOff, { role: 'release' });
    const result = await civ.read(COMMAND.ptt, { role: 'release' });
    const isReceiving = result.status === 'ok' && result.data[0] === 0;
    // A late reply to an earlier release says nothing about the current one.
    if (!isReceiving || release !== this.release) return;
    this.stop();
    this.onConfirmed();
  }
}
