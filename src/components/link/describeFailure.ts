import { formatCivAddress } from '../../services/radio/profileForm';
import type { RadioProfile } from '../../services/radio/RadioProfile';
import type { ConnectionErrorCode, RadioHolder } from '../../services/transport/RadioTransport';

export interface FailureDescription {
  title: string;
  remedy: string;
  /** Whether the remedy is in the phone's settings, not in the radio editor. */
  needsSystemSettings?: boolean;
}

/** Returns "icom-pc at 192.168.3.3", or as much of that as the radio reported. */
export function describeHolder(holder: RadioHolder | undefined): string {
  const name = holder?.name || 'another app';
  return holder?.address ? `${name} at ${holder.address}` : name;
}

export function describeFailure(
  code: ConnectionErrorCode,
  profile: RadioProfile,
  holder?: RadioHolder,
): FailureDescription {
  switch (code) {
    case 'radioNotFound':
      return {
        title: 'Radio not found',
        remedy: `Nothing answered at ${profile.host}, port ${profile.controlPort}. Check that the radio is on with Network Control enabled, and that this phone is on its network or VPN. An iPhone must also allow Fardial the Local Network.`,
      };
    case 'localNetworkDenied':
      return {
        title: 'No access to the local network',
        remedy: 'Allow Local Network for Fardial in the phone’s settings.',
        needsSystemSettings: true,
      };
    case 'loginRefused':
      return {
        title: 'Wrong user name or password',
        remedy: 'Enter the network user exactly as it is set in the radio’s Network menu.',
      };
    case 'passwordMissing':
      return {
        title: 'Password needed',
        remedy: 'Passwords don’t move between phones. Edit the radio and enter it again.',
      };
    case 'loginTimeout':
      return {
        title: 'The radio stopped answering',
        remedy: 'It may still be starting, or the network may be dropping packets. Try again.',
      };
    case 'radioBusy':
      return {
        title: `In use by ${describeHolder(holder)}`,
        remedy: 'The radio serves one app at a time. Disconnect the other one, then try again.',
      };
    case 'dataPortsSilent':
      return {
        title: 'No audio or control data',
        remedy:
          'Signing in worked, but the CI-V and audio ports don’t answer. Forward all three UDP ports, or use a VPN. If this used to work, switch the radio off and on.',
      };
    case 'civSilent':
      return {
        title: 'The radio doesn’t answer commands',
        remedy: `Check that it is an ${profile.model}, that it is on and that its CI-V address is ${formatCivAddress(profile.civAddress)}.`,
      };
    case 'standby':
      return {
        title: 'The radio is in standby',
        remedy: 'Fardial can switch it on from here.',
      };
    case 'wakeFailed':
      return {
        title: 'The radio didn’t wake up',
        remedy: 'Try again, or switch it on at its front panel.',
      };
    case 'wrongModel':
      return {
        title: `This isn’t an ${profile.model}`,
        remedy: 'Edit the radio and choose the right model.',
      };
    case 'usbUnsupportedSystem':
      return {
        title: 'An iPhone can’t use USB radios',
        remedy: `iOS gives apps no access to the ${profile.model}’s USB serial port. Use an Android phone or tablet.`,
      };
    case 'usbUnavailable':
      return {
        title: 'This phone has no USB host',
        remedy: `The ${profile.model} needs an Android phone with USB host (OTG) support.`,
      };
    case 'usbDeviceNotFound':
      return {
        title: 'No radio on the USB port',
        remedy: `Switch the ${profile.model} on and connect its USB socket to this phone with an OTG cable.`,
      };
    case 'usbPermissionDenied':
      return {
        title: 'No access to the USB radio',
        remedy: 'Try again, and choose OK when the phone asks whether Fardial may use the device.',
      };
    case 'usbMicrophoneDenied':
      return {
        title: 'Microphone access needed',
        remedy:
          'Android counts the radio’s USB audio as a microphone. Allow it for Fardial, or you would hear nothing.',
        needsSystemSettings: true,
      };
    case 'usbOpenFailed':
      return {
        title: 'Couldn’t open the USB port',
        remedy:
          'Close any other app that uses the radio, then unplug the cable and plug it back in.',
      };
    case 'usbWrongBaudRate':
      return {
        title: 'Wrong baud rate',
        remedy:
          'On the radio, open MENU › SET › Connectors › CI-V. Set CI-V USB Port to “Unlink from [REMOTE]” and CI-V USB Baud Rate to 115200, not Auto.',
      };
    case 'usbAudioFailed':
      return {
        title: 'No audio over USB',
        remedy:
          'Close other apps that record, and check that “Disable USB audio routing” is off in Android’s developer options.',
      };
    case 'cancelled':
    case 'unexpected':
      return { title: 'Couldn’t connect', remedy: 'Check the phone’s network, then try again.' };
  }
}
