import { subDays } from 'date-fns/subDays';
import type { Services } from '../../src/services/createServices';
import { createFakeRadioForm, type RadioLocation } from '../simulation/installFakeRadio';

export const SAMPLE_RADIOS: (RadioLocation & { name: string; idleDayCount?: number })[] = [
  { name: 'Home shack', model: 'IC-7610', host: '192.0.2.10', idleDayCount: 0 },
  { name: 'Portable', model: 'IC-705', host: '192.0.2.11', idleDayCount: 1 },
  { name: 'Club station', model: 'IC-7300', host: '192.0.2.12', idleDayCount: 27 },
  { name: 'VHF station', model: 'IC-9700', host: '192.0.2.13', idleDayCount: 5 },
  { name: 'Attic receiver', model: 'IC-R8600', host: '192.0.2.14' },
];

export async function addSampleRadios({ profiles, platform }: Services): Promise<void> {
  for (const radio of SAMPLE_RADIOS) {
    await profiles.saveProfile({ ...createFakeRadioForm(radio), name: radio.name });
  }
  profiles.store.save(
    profiles.store.getState().map((profile, index) => {
      const { idleDayCount } = SAMPLE_RADIOS[index];
      if (idleDayCount === undefined) return profile;
      return {
        ...profile,
        lastConnectedAt: subDays(platform.clock.getEpochMs(), idleDayCount).toISOString(),
      };
    }),
  );
}
