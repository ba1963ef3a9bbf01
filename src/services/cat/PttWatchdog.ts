import type { CancelTimer, Clock } from '../platform/Clock';
import type { CatRadio } from './CatRadio';

/** Requests that follow the start of a poll within this time belong to that poll. */
const MIN_POLL_INTERVAL_MS = 500;
/** Fewer polls in one transmission may be single commands of the operator. */
const MIN_POLL_COUNT = 3;
const TOLERATED_POLL_COUNT = 2;
/** Covers a Wi-Fi stall and TCP's retransmissions after it. */
const TIMEOUT_MARGIN_MS = 5_000;

/**
 * Releases the PTT of a client that has vanished without closing its socket. Silence shows that only
 * for a client that is known to poll while it transmits: WSJT-X does, but fldigi does not.
 */
export class PttWatchdog {
  private lastPollAtMs = 0;
  /** Counted in the current transmission. */
  private pollCount = 0;
  private maxPollIntervalMs = 0;
  private isPollingClient = false;
  private cancelTimeout?: CancelTimer;

  constructor(
    private readonly clock: Clock,
    private readonly radio: CatRadio,
  ) {}

  handleClientData(): void {
    const nowMs = this.clock.getMonotonicMs();
    if (!this.radio.isTransmitOwner) {
      this.pollCount = 0;
      this.lastPollAtMs = nowMs;
    } else if (nowMs - this.lastPollAtMs >= MIN_POLL_INTERVAL_MS) {
      this.pollCount++;
      this.maxPollIntervalMs = Math.max(this.maxPollIntervalMs, nowMs - this.lastPollAtMs);
      this.lastPollAtMs = nowMs;
    }
    if (this.pollCount >= MIN_POLL_COUNT) this.isPollingClient = true;
    if (this.isPollingClient) this.restartTimeout();
  }

  close(): void {
    this.cancelTimeout?.();
  }

  private restartTimeout(): void {
    const timeoutMs = TOLERATED_POLL_COUNT * this.maxPollIntervalMs + TIMEOUT_MARGIN_MS;
    this.cancelTimeout?.();
    this.cancelTimeout = this.clock.setTimeout(() => this.radio.handleClientLoss(), timeoutMs);
  }
}
