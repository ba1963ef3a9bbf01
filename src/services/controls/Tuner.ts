import { COMMAND } from '../civ/commands';
import { Emitter } from '../common/Emitter';
import { watchStore } from '../common/stores';
import type { CoreServices } from '../createCoreServices';
import type { CancelTimer } from '../platform/Clock';
import type { RefusalReason, ReleaseReason } from '../transmit/transmitTypes';

export const TUNER_TIMEOUT_MS = 30_000;
const ABORT_INTERVAL_MS = 250;
/** The cycle has ended or was never requested, so an abort would only switch the tuner off. */
const REASONS_WITHOUT_ABORT: readonly ReleaseReason[] = [
  'completed',
  'setupFailed',
  'storageFailed',
];

type TunerDependencies = Pick<
  CoreServices,
  'civ' | 'connection' | 'parameters' | 'platform' | 'transmit'
>;

/** Runs a cycle of the antenna tuner, which transmits a carrier until it has found a match. */
export class Tuner {
  private readonly resultEmitter = new Emitter<{ isMatched: boolean }>();
  /** Fires when the radio has ended a cycle by itself. */
  readonly onResult = this.resultEmitter.subscribe;
  private cancelAbort?: CancelTimer;

  constructor(private readonly dependencies: TunerDependencies) {
    const { connection, parameters, transmit } = dependencies;
    watchStore(
      parameters.store,
      (state) => state.tunerState,
      (tunerState, previousState) => {
        if (previousState !== 'tuning' || transmit.store.getState().owner !== 'tuner') return;
        transmit.finish('tuner');
        this.resultEmitter.emit({ isMatched: tunerState === 'on' });
      },
    );
    // The operator's Stop also ends a cycle that was started at the radio's panel.
    transmit.onStop((reason) => {
      const isTuning = parameters.store.getState().tunerState === 'tuning';
      if (reason === 'stopped' && isTuning) this.startAbort();
    });
    connection.onLinkChange((link) => link === 'idle' && this.stopAbort());
  }

  startTuning(): RefusalReason | undefined {
    const { parameters, transmit } = this.dependencies;
    if (this.cancelAbort) return transmit.refuse('tuner', 'busy');
    return transmit.start({
      owner: 'tuner',
      keyCommand: COMMAND.tunerStart,
      timeoutMs: TUNER_TIMEOUT_MS,
      onKeyed: () => parameters.applyReportedValue('tunerState', 'tuning'),
      onRelease: (reason) => !REASONS_WITHOUT_ABORT.includes(reason) && this.startAbort(),
    });
  }

  /** PTT-off is not known to end a cycle, so this switches the tuner off until the radio answers. */
  private startAbort(): void {
    if (this.cancelAbort) return;
    const { clock } = this.dependencies.platform;
    this.cancelAbort = clock.setInterval(() => void this.sendAbort(), ABORT_INTERVAL_MS);
    void this.sendAbort();
  }

  private async sendAbort(): Promise<void> {
    const { civ, parameters } = this.dependencies;
    void civ.write(COMMAND.tunerOff, { role: 'release' });
    const tunerState = await parameters.read('tunerState', { role: 'release' });
    const hasNoTuner =
      !parameters.hasParameter('tunerState') || parameters.getRefusalCount('tunerState') > 0;
    if (tunerState === 'off' || tunerState === 'on' || hasNoTuner) this.stopAbort();
  }

  private stopAbort(): void {
    this.cancelAbort?.();
    this.cancelAbort = undefined;
  }
}
