import { Emitter, type Subscribe } from '../../common/Emitter';
import type { Clock } from '../../platform/Clock';
import { ConnectionError } from '../RadioTransport';

interface Exchange<TEvent, TReply> {
  /** Omitted when the exchange only waits for an event. */
  sendRequest?(): void;
  onEvent: Subscribe<TEvent>;
  /** Returns undefined for an event that is not the reply. */
  selectReply(event: TEvent): TReply | undefined;
  timeoutMs: number;
  retryIntervalMs?: number;
}

/** Runs requests that wait for a reply, and aborts them together. */
export class ExchangeRunner {
  private readonly abortEmitter = new Emitter();
  private isAborted = false;

  constructor(private readonly clock: Clock) {}

  /** Resolves to the reply, or to undefined on timeout. Rejects with "cancelled" after abort. */
  run<TEvent, TReply>(exchange: Exchange<TEvent, TReply>): Promise<TReply | undefined> {
    const { sendRequest, timeoutMs, retryIntervalMs } = exchange;
    return new Promise((resolve, reject) => {
      const cancel = (): void => reject(new ConnectionError('cancelled', 'Exchange aborted'));
      if (this.isAborted) return cancel();
      const finish = (settle: () => void): void => {
        disposers.forEach((dispose) => dispose());
        settle();
      };
      const disposers = [
        exchange.onEvent((event) => {
          const reply = exchange.selectReply(event);
          if (reply !== undefined) finish(() => resolve(reply));
        }),
        this.clock.setTimeout(() => finish(() => resolve(undefined)), timeoutMs),
        this.abortEmitter.subscribe(() => finish(cancel)),
      ];
      if (!sendRequest) return;
      if (retryIntervalMs) disposers.push(this.clock.setInterval(sendRequest, retryIntervalMs));
      sendRequest();
    });
  }

  abort(): void {
    this.isAborted = true;
    this.abortEmitter.emit();
  }
}
