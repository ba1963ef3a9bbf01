import { PHONE_HOST, type SimulatedPlatform } from './createSimulatedPlatform';

const CELLULAR_ADDRESS = '198.51.100.2';

/** Moves the phone from Wi-Fi to mobile data, or back. */
export function switchPhoneNetwork({ internet, network }: SimulatedPlatform): void {
  if (internet.status.getState().type === 'cellular') {
    network.moveHost(PHONE_HOST, PHONE_HOST);
    internet.status.setState({ type: 'wifi', localAddress: PHONE_HOST });
  } else {
    network.moveHost(PHONE_HOST, CELLULAR_ADDRESS);
    internet.status.setState({ type: 'cellular', localAddress: undefined });
  }
}
