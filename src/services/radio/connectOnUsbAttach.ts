import type { UsbHost } from '../platform/UsbHost';
import { findSerialDevice } from '../transport/usb/findSerialDevice';
import type { Profiles } from './Profiles';
import type { RadioConnection } from './RadioConnection';

/** Plugging the cable in resumes a lost link, or repeats an attempt that found no cable. */
export function connectOnUsbAttach(
  usb: UsbHost,
  connection: RadioConnection,
  profiles: Profiles,
): void {
  usb.onAttach(() => {
    if (!findSerialDevice(usb)) return;
    const { profile, failure } = connection.store.getState();
    if (profile?.connection === 'usb') return connection.retryNow();
    const failedProfile = profiles.store.getState().find(({ id }) => id === failure?.profileId);
    if (failedProfile && failure?.code === 'usbDeviceNotFound')
      void connection.connect(failedProfile);
  });
}
