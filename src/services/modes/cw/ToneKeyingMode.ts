import { z } from 'zod';
import { waitForState } from '../../common/stores';
import type { CoreServices } from '../../createCoreServices';
import { RADIO_MODES } from '../../radio/radioModes';
import { getTransmitFrequencyHz } from '../../radio/RadioState';
import type { PreferenceStore } from '../../storage/Storage';

/** High enough for its harmonics to fall outside the transmit filter. */
export const KEYING_TONE_HZ = 1_500;
/** A dial that has moved further than this is on another signal, and is not restored. */
const MAX_DIAL_MOVEMENT_HZ = 700;

const VFO_PARAMETERS = {
  A: { frequency: 'frequencyHz', mode: 'mode' },
  B: { frequency: 'frequencyBHz', mode: 'modeB' },
} as const;

const vfoSettingSchema = z.object({
  frequencyHz: z.int().positive(),
  mode: z.object({ name: z.enum(RADIO_MODES), isData: z.boolean(), filterNumber: z.int() }),
});
const vfoChangeSchema = z.object({
  vfoName: z.enum(['A', 'B']),
  original: vfoSettingSchema,
  temporary: vfoSettingSchema,
});
const storeSchema = z.object({
  changesByProfileId: z.record(z.string(), vfoChangeSchema.optional()),
});

type VfoSetting = z.infer<typeof vfoSettingSchema>;
type VfoChange = z.infer<typeof vfoChangeSchema>;
type Dependencies = Pick<CoreServices, 'connection' | 'parameters' | 'storage' | 'transmit'>;

/**
 * Moves the transmit VFO to a data mode in which a tone has the frequency of the CW carrier. The
 * change is stored until it is undone, so the next connection undoes it if this one ends first.
 */
export class ToneKeyingMode {
  private readonly store: PreferenceStore<z.infer<typeof storeSchema>>;
  private pendingRestoration?: Promise<void>;

  constructor(private readonly dependencies: Dependencies) {
    const { connection, storage, transmit } = dependencies;
    this.store = storage.openPreferences({
      key: 'toneKeying',
      schema: storeSchema,
      defaults: { changesByProfileId: {} },
    });
    // This stop precedes the change of band, mode or VFO, which thus starts from the CW setting.
    transmit.onStop((reason) => {
      if (reason === 'retuned') void this.restoreVfoOnce();
    });
    connection.onLinkChange((link) => {
      if (link === 'connected') void this.restoreStoredChange();
    });
    connection.addDisconnectTask(async () => {
      if (transmit.store.getState().phase === 'idle') await this.restoreVfoOnce();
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
    const vfoName = state.isSplit ? 'B' : 'A';
    const original = this.getVfoSetting(vfoName);
    const isUpperSideband = transmit.ranges.containsFrequency(
      getTransmitFrequencyHz(state) - KEYING_TONE_HZ,
    );
    const temporary: VfoSetting = {
      frequencyHz: original.frequencyHz + (isUpperSideband ? -KEYING_TONE_HZ : KEYING_TONE_HZ),
      mode: { name: isUpperSideband ? 'USB' : 'LSB', isData: true, filterNumber: 1 },
    };
    this.storeChange({ vfoName, original, temporary });
    return this.writeVfoSetting(vfoName, temporary);
  }

  /** Waits for confirmed receive, also through a lost link, and then restores the VFO. */
  async restoreMode(): Promise<void> {
    const { connection, transmit } = this.dependencies;
    if (!this.getChange()) return;
    await waitForState(transmit.store, ({ phase }) => phase === 'idle');
    await waitForState(connection.store, ({ link }) => link !== 'lost');
    await this.restoreVfoOnce();
  }

  /** Reads the VFO first, because the radio may have been used in the meantime. */
  private async restoreStoredChange(): Promise<void> {
    const change = this.getChange();
    if (!change) return;
    const names = Object.values(VFO_PARAMETERS[change.vfoName]);
    const values = await Promise.all(names.map((name) => this.dependencies.parameters.read(name)));
    if (!values.includes(undefined)) await this.restoreMode();
  }

  private restoreVfoOnce(): Promise<void> {
    this.pendingRestoration ??= this.restoreVfo().finally(() => {
      this.pendingRestoration = undefined;
    });
    return this.pendingRestoration;
  }

  private async restoreVfo(): Promise<void> {
    const change = this.getChange();
    if (!change) return;
    const setting = findRestoredSetting(change, this.getVfoSetting(change.vfoName));
    const isRestored = !setting || (await this.writeVfoSetting(change.vfoName, setting));
    if (isRestored) this.storeChange(undefined);
  }

  private getVfoSetting(vfoName: VfoChange['vfoName']): VfoSetting {
    const state = this.dependencies.parameters.store.getState();
    const vfo = VFO_PARAMETERS[vfoName];
    return { frequencyHz: state[vfo.frequency], mode: state[vfo.mode] };
  }

  private async writeVfoSetting(
    vfoName: VfoChange['vfoName'],
    { frequencyHz, mode }: VfoSetting,
  ): Promise<boolean> {
    const { parameters } = this.dependencies;
    const vfo = VFO_PARAMETERS[vfoName];
    // The mode goes first, because a radio can be set to shift its dial between CW and SSB.
    const writes = [parameters.write(vfo.mode, mode), parameters.write(vfo.frequency, frequencyHz)];
    return (await Promise.all(writes)).every(Boolean);
  }

  private getChange(): VfoChange | undefined {
    const { profile } = this.dependencies.connection.store.getState();
    return profile && this.store.getState().changesByProfileId[profile.id];
  }

  private storeChange(change: VfoChange | undefined): void {
    const { profile } = this.dependencies.connection.store.getState();
    if (!profile) return;
    const { changesByProfileId } = this.store.getState();
    this.store.update({ changesByProfileId: { ...changesByProfileId, [profile.id]: change } });
  }
}

/** Returns undefined if the operator has since chosen another signal or mode. */
function findRestoredSetting(
  { original, temporary }: VfoChange,
  { frequencyHz, mode }: VfoSetting,
): VfoSetting | undefined {
  // A lost link can leave the mode of one setting with the frequency of the other.
  const settings = [temporary, original];
  const hasKnownMode = settings.some(
    (setting) => setting.mode.name === mode.name && setting.mode.isData === mode.isData,
  );
  const dialMovementHz = settings
    .map((setting) => frequencyHz - setting.frequencyHz)
    .find((movementHz) => Math.abs(movementHz) <= MAX_DIAL_MOVEMENT_HZ);
  if (!hasKnownMode || dialMovementHz === undefined) return undefined;
  return { mode: original.mode, frequencyHz: original.frequencyHz + dialMovementHz };
}
