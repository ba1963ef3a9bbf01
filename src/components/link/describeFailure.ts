import { formatCivAddress } from '../../services/radio/profileForm';
import type { RadioProfile } from '../../services/radio/RadioProfile';
import type { ConnectionErrorCode } from '../../services/transport/RadioTransport';

export interface FailureDescription {
  title: string;
  remedy: string;
}

export function describeFailure(
  code: ConnectionErrorCode,
  profile: RadioProfile,
): FailureDescription {
  switch (code) {
    case 'radioNotFound':
      return {
        title: 'Radio not found',
        remedy: `Nothing answered at ${profile.host}, port ${profile.controlPort}. Check that the radio is on with Network Control enabled, and that this phone is on its network or VPN.`,
      };
    case 'localNetworkDenied':
      return {
        title: 'No access to the local network',
        remedy: 'Allow Local Network for Fardial in the phone’s settings.',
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
        remedy: 'The network may be dropping packets. Try again.',
      };
    case 'radioBusy':
      return {
        title: 'Radio in use',
        remedy: 'The radio serves one app at a time. Disconnect the other one, then try again.',
      };
    case 'dataPortsSilent':
      return {
        title: 'No audio or control data',
        remedy:
          'Signing in worked, but the other two UDP ports are blocked. Forward all three, or use a VPN.',
      };
    case 'civSilent':
      return {
        title: 'The radio doesn’t answer commands',
        remedy: `Check that it is on and that its CI-V address is ${formatCivAddress(profile.civAddress)}.`,
      };
    case 'wrongModel':
      return {
        title: `This isn’t an ${profile.model}`,
        remedy: 'Edit the radio and choose the model that is at this address.',
      };
    case 'usbUnavailable':
      return {
        title: 'This phone can’t use USB radios',
        remedy: `The ${profile.model} needs an Android phone with USB host support.`,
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
    case 'usbOpenFailed':
      return {
        title: 'Couldn’t open the USB port',
        remedy:
          'Close any other app that uses the radio, then unplug the cable and plug it back in.',
      };
    case 'cancelled':
    case 'unexpected':
      return { title: 'Couldn’t connect', remedy: 'Check the phone’s network, then try again.' };
  }
}
