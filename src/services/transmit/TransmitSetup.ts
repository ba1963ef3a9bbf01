import { encodeBcd } from '../civ/bcd';
import type { CivClient } from '../civ/CivClient';
import { MENU_SETTINGS, type MenuSetting, MODELS } from '../radio/models';
import type { RadioProfile } from '../radio/RadioProfile';
import type { TransmitRecovery } from './TransmitRecovery';

/** The shortest setting of the radio's time-out timer: 3 minutes. */
const TIMEOUT_TIMER_CODE = 0x01;
const MODULATION_INPUTS = ['voiceInput', 'dataInput'] as const;

/** Changes the radio's menu settings for transmitting from the app, and restores them. */
export class TransmitSetup {
  /** The settings known to have the app's value on the current link. */
  private readonly appliedSettings = new Set<MenuSetting>();
  /** The latest prepareRadio, whose writes continue after a release. */
  private preparation?: Promise<boolean[]>;

  constructor(
    private readonly civ: CivClient,
    private readonly recovery: TransmitRecovery,
  ) {
    civ.onAttach(() => this.appliedSettings.clear());
  }

  /** Resolves to whether the radio is ready. Throws StorageError before any unrecorded change. */
  async prepareRadio(profile: RadioProfile, hasAppAudio: boolean): Promise<boolean> {
    const appInputCode = MODELS[profile.model].transmitter?.appInputCode;
    if (appInputCode === undefined) return false;
    this.preparation = Promise.all([
      this.overrideSetting(profile, 'timeoutTimer', TIMEOUT_TIMER_CODE),
      ...MODULATION_INPUTS.map((setting) =>
        hasAppAudio
          ? this.overrideSetting(profile, setting, appInputCode)
          : this.restoreSetting(profile, setting),
      ),
    ]);
    return (await this.preparation).every(Boolean);
  }

  /** Does nothing while a release is pending: the radio would transmit its own microphone. */
  async restoreRadio(profile: RadioProfile): Promise<void> {
    await Promise.allSettled([this.preparation]);
    if (this.recovery.getRecord(profile.id).isReleasePending) return;
    await Promise.allSettled(MENU_SETTINGS.map((setting) => this.restoreSetting(profile, setting)));
  }

  /** Records the radio's own value for restoreRadio, then changes it. Throws StorageError. */
  async overrideSetting(
    profile: RadioProfile,
    setting: MenuSetting,
    code: number,
  ): Promise<boolean> {
    if (this.appliedSettings.has(setting)) return true;
    const command = getMenuCommand(profile, setting);
    const reading = await this.civ.read(command);
    if (reading.status !== 'ok') return false;
    if (reading.data[0] !== code) {
      const { originalValues } = this.recovery.getRecord(profile.id);
      this.recovery.updateRecord(profile.id, {
        originalValues: { ...originalValues, [setting]: reading.data[0] },
      });
      if ((await this.civ.write([...command, code])).status !== 'ok') return false;
    }
    this.appliedSettings.add(setting);
    return true;
  }

  private async restoreSetting(profile: RadioProfile, setting: MenuSetting): Promise<boolean> {
    const originalCode = this.recovery.getRecord(profile.id).originalValues[setting];
    if (originalCode === undefined) return true;
    this.appliedSettings.delete(setting);
    const result = await this.civ.write([...getMenuCommand(profile, setting), originalCode]);
    if (result.status !== 'ok') return false;
    const originalValues = { ...this.recovery.getRecord(profile.id).originalValues };
    delete originalValues[setting];
    this.recovery.updateRecord(profile.id, { originalValues });
    return true;
  }
}

function getMenuCommand(profile: RadioProfile, setting: MenuSetting): number[] {
  const { transmitter } = MODELS[profile.model];
  if (!transmitter) throw new RangeError(`Model ${profile.model} has no menu item ${setting}`);
  return [0x1a, 0x05, ...encodeBcd(transmitter.menuItems[setting], 2)];
}
