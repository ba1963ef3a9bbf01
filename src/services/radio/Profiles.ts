import { createId } from '../common/createId';
import type { Platform } from '../platform/Platform';
import { adoptStation, type Settings } from '../settings/settings';
import type { PersistentStore, PreferenceStore, Storage } from '../storage/Storage';
import { getSavedSessionKey } from '../transport/network/SavedSession';
import { createProfile, type ProfileForm } from './profileForm';
import { type AudioQuality, type RadioProfile, radioProfileSchema } from './RadioProfile';

function getPasswordKey(profileId: string): string {
  return `radio-password.${profileId}`;
}

/** The saved radios and their passwords. */
export class Profiles {
  readonly store: PersistentStore<readonly RadioProfile[]>;

  constructor(
    private readonly platform: Pick<Platform, 'clock' | 'random' | 'secureStore'>,
    private readonly storage: Storage,
    private readonly settings: PreferenceStore<Settings>,
  ) {
    this.store = storage.openList({ key: 'profiles', recordSchema: radioProfileSchema });
  }

  findProfile(profileId: string | undefined): RadioProfile | undefined {
    return this.store.getState().find(({ id }) => id === profileId);
  }

  /** Adds a profile, or replaces the one with profileId. Rejects when it cannot be stored. */
  async saveProfile(form: ProfileForm, profileId?: string): Promise<RadioProfile> {
    const existing = this.findProfile(profileId);
    const id = existing?.id ?? createId(this.platform.random);
    const edited = createProfile(id, form);
    const { audioQuality, lastConnectedAt } = existing ?? edited;
    const profile = { ...edited, audioQuality, lastConnectedAt };
    if (profile.connection === 'usb') {
      await this.platform.secureStore.removeSecret(getPasswordKey(id));
    } else if (form.password !== '') {
      await this.platform.secureStore.setSecret(getPasswordKey(id), form.password);
    }
    if (existing) this.updateProfile(id, profile);
    else this.store.save([...this.store.getState(), profile]);
    adoptStation(this.settings, profile);
    return profile;
  }

  async deleteProfile(profileId: string): Promise<void> {
    this.store.save(this.store.getState().filter(({ id }) => id !== profileId));
    await this.platform.secureStore.removeSecret(getPasswordKey(profileId));
    await this.platform.secureStore.removeSecret(getSavedSessionKey(profileId));
  }

  /** Resolves to undefined when the password is absent or unreadable, as after a restore. */
  getPassword(profileId: string): Promise<string | undefined> {
    return this.platform.secureStore.getSecret(getPasswordKey(profileId)).catch(() => undefined);
  }

  recordConnection(profileId: string): void {
    const lastConnectedAt = new Date(this.platform.clock.getEpochMs()).toISOString();
    this.storage.reportWriteFailure('profiles', () =>
      this.updateProfile(profileId, { lastConnectedAt }),
    );
  }

  saveAudioQuality(profileId: string, audioQuality: AudioQuality): void {
    this.storage.reportWriteFailure('profiles', () =>
      this.updateProfile(profileId, { audioQuality }),
    );
  }

  private updateProfile(profileId: string, changes: Partial<RadioProfile>): void {
    const profiles = this.store.getState();
    this.store.save(
      profiles.map((item) => (item.id === profileId ? { ...item, ...changes } : item)),
    );
  }
}
