import { createFakeRadioForm } from '../../../dev/simulation/installFakeRadio';
import { createStation } from '../../../dev/simulation/station';
import { createServices } from '../../../src/services/createServices';
import { createProfileForm, profileFormSchema } from '../../../src/services/radio/profileForm';

const VALID_FORM = createFakeRadioForm({ model: 'IC-705', host: 'shack.example.net' });

it.each([
  ['host', 'http://shack'],
  ['host', '192.168.1.300'],
  ['controlPort', '70000'],
  ['civPort', '0'],
  ['audioPort', 'abc'],
  ['username', ''],
  ['password', 'pässword'],
  ['password', 'x'.repeat(17)],
  ['civAddress', 'E0'],
  ['callsign', ''],
  ['locator', 'JO6'],
])('rejects %s "%s"', (field, value) => {
  const { error } = profileFormSchema.safeParse({ ...VALID_FORM, [field]: value });

  expect(error.issues.map(({ path }) => path[0])).toEqual([field]);
});

it.each([
  ['a receiver without a callsign', { model: 'IC-R8600', callsign: '' }],
  [
    'an IC-7300 without an address or login',
    { model: 'IC-7300', host: '', username: '', password: '' },
  ],
])('accepts %s', (_, changes) => {
  expect(profileFormSchema.safeParse({ ...VALID_FORM, ...changes }).success).toBe(true);
});

it('lists a saved radio after a restart', async () => {
  const { platform, profile } = await createStation();

  expect(createServices(platform).profiles.store.getState()).toEqual([profile]);
});

it('keeps the password out of ordinary storage', async () => {
  const { platform } = await createStation();

  expect([...platform.keyValueStore.values.values()].join()).not.toContain(VALID_FORM.password);
});

it('keeps the saved password when the field is left empty', async () => {
  const { profiles, profile } = await createStation();

  await profiles.saveProfile(createProfileForm(profile, profile), profile.id);

  expect(await profiles.getPassword(profile.id)).toBe(VALID_FORM.password);
});

it('removes the password with the radio', async () => {
  const { profiles, profile, platform } = await createStation();

  await profiles.deleteProfile(profile.id);

  expect(platform.secureStore.secrets.size).toBe(0);
});

it('copies the station of the first radio to the settings', async () => {
  const { settings } = await createStation();

  expect(settings.getState()).toMatchObject({ callsign: 'DL1XYZ', locator: 'JO62' });
});

it('keeps the audio quality when a profile is edited', async () => {
  const { profile, profiles } = await createStation();
  profiles.saveAudioQuality(profile.id, 'dataSaver');

  await profiles.saveProfile(VALID_FORM, profile.id);

  expect(profiles.findProfile(profile.id).audioQuality).toBe('dataSaver');
});
