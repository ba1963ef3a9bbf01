import { waitForState } from '../../common/stores';
import type { CoreServices } from '../../createCoreServices';
import type { ModeSetting } from '../../radio/radioModes';
import { getTransmitFrequencyHz } from '../../radio/RadioState';

/** High enough for its harmonics to fall outside the transmit filter. */
export const KEYING_TONE_HZ = 1_500;

const VFO_A = { frequency: 'frequencyHz', mode: 'mode' } as const;
const VFO_B = { frequency: 'frequencyBHz', mode: 'modeB' } as const;

interface VfoSetting {
  frequencyHz: number;
  mode: ModeSetting;
}

interface VfoChange {
  vfo: typeof VFO_A | typeof VFO_B;
  original: VfoSetting;
  temporary: VfoSetting;
}

/** Moves the transmit VFO to a data mode in which a tone has the frequency of the CW carrier. */
export class ToneKeyingMode {
  private change?: VfoChange;
  private restoration?: Promise<void>;

  constructor(
    private readonly dependencies: Pick<CoreServices, 'connection' | 'parameters' | 'transmit'>,
  ) {
    dependencies.connection.addDisconnectTask(async () => {
      if (dependencies.transmit.store.getState().phase === 'idle') await this.restoreVfoOnce();
    });
  }

  /** Resolves to whether the radio is ready. restoreMode must follow in either case. */
  async enterMode(): Promise<boolean> {
    const { parameters, transmit } = this.dependencies;
    // Checked before the dial moves, while it still shows the frequency that will be radiated.
    const refusal = transmit.findRefusal();
    if (refusal) {
      transmit.refuse('cw', refusal);
      return false;
    }
    const state = parameters.store.getState();
    const vfo = state.isSplit ? VFO_B : VFO_A;
    const original = { frequencyHz: state[vfo.frequency], mode: state[vfo.mode] };
    const isUpperSideband = transmit.ranges.containsFrequency(
      getTransmitFrequencyHz(state) - KEYING_TONE_HZ,
    );
    const temporary: VfoSetting = {
      frequencyHz: original.frequencyHz + (isUpperSideband ? -KEYING_TONE_HZ : KEYING_TONE_HZ),
      mode: { name: isUpperSideband ? 'USB' : 'LSB', isData: true, filterNumber: 1 },
    };
    this.change = { vfo, original, temporary };
    this.restoration = undefined;
    // The mode goes first, because a radio can be set to shift its dial between CW and SSB.
    return (
      (await parameters.write(vfo.mode, temporary.mode)) &&
      parameters.write(vfo.frequency, temporary.frequencyHz)
    );
  }

  /** Waits for confirmed receive, also through a lost link, and then restores the VFO. */
  async restoreMode(): Promise<void> {
    const { connection, transmit } = this.dependencies;
    if (!this.change) return;
    await waitForState(transmit.store, ({ phase }) => phase === 'idle');
    await waitForState(connection.store, ({ link }) => link !== 'lost');
    await this.restoreVfoOnce();
  }

  private restoreVfoOnce(): Promise<void> {
    return (this.restoration ??= this.restoreVfo());
  }

  /** Leaves alone what the operator has changed in the meantime. */
  private async restoreVfo(): Promise<void> {
    const { parameters } = this.dependencies;
    if (!this.change) return;
    const { vfo, original, temporary } = this.change;
    const { [vfo.frequency]: frequencyHz, [vfo.mode]: mode } = parameters.store.getState();
    this.change = undefined;
    await Promise.all([
      mode.isData && mode.name === temporary.mode.name && parameters.write(vfo.mode, original.mode),
      frequencyHz === temporary.frequencyHz &&
        parameters.write(vfo.frequency, original.frequencyHz),
    ]);
  }
}
