import { type ModelName, MODELS } from '../../src/services/radio/models';
import {
  createProfileForm,
  formatCivAddress,
  type ProfileForm,
} from '../../src/services/radio/profileForm';
import { DEFAULT_CONTROL_PORT } from '../../src/services/radio/RadioProfile';
import { FakeRadio } from '../FakeRadio';
import type { Band } from '../radio/band/BandSignal';
import { TEST_CREDENTIALS } from '../radio/network/NetworkServer';
import { UsbInterface } from '../radio/usb/UsbInterface';
import type { SimulatedPlatform } from './createSimulatedPlatform';

const TEST_STATION = { callsign: 'DL1XYZ', locator: 'JO62' };

export interface RadioLocation {
  model: ModelName;
  host: string;
}

/** Puts a fake radio where the simulated phone can reach it: at host, or on the USB cable. */
export async function installFakeRadio(
  { clock, random, network, usb }: SimulatedPlatform,
  { model, host }: RadioLocation,
  band?: Band,
): Promise<FakeRadio> {
  const fakeRadio = new FakeRadio({ clock, random, udp: network.createHost(host) }, model, band);
  const { civAddress, connection } = MODELS[model];
  if (connection === 'usb') {
    usb.radio = new UsbInterface(clock, fakeRadio, civAddress, () => fakeRadio.rig.setPtt(true));
  } else {
    await fakeRadio.network.listen(DEFAULT_CONTROL_PORT);
  }
  return fakeRadio;
}

/** Returns the editor's values for a radio that installFakeRadio has installed. */
export function createFakeRadioForm({ model, host }: RadioLocation): ProfileForm {
  const civAddress = formatCivAddress(MODELS[model].civAddress);
  return {
    ...createProfileForm(undefined, TEST_STATION),
    ...TEST_CREDENTIALS,
    model,
    host,
    civAddress,
  };
}
