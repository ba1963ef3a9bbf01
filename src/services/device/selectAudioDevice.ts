export interface AudioDeviceInfo {
  id: number;
  /** A TYPE constant of Android's AudioDeviceInfo. */
  type: number;
  isSource: boolean;
  name: string;
}

export type AudioRoute = 'radio' | 'phone';

const DEVICE_TYPE = {
  speaker: 2,
  wiredHeadset: 3,
  wiredHeadphones: 4,
  bluetoothA2dp: 8,
  usbDevice: 11,
  microphone: 15,
  usbHeadset: 22,
  hearingAid: 23,
  bluetoothLeHeadset: 26,
};

// In order of preference. A Bluetooth microphone works only during a call.
const PHONE_SOURCE_TYPES = [DEVICE_TYPE.wiredHeadset, DEVICE_TYPE.microphone];
const PHONE_SINK_TYPES = [
  DEVICE_TYPE.wiredHeadset,
  DEVICE_TYPE.wiredHeadphones,
  DEVICE_TYPE.hearingAid,
  DEVICE_TYPE.bluetoothLeHeadset,
  DEVICE_TYPE.bluetoothA2dp,
  DEVICE_TYPE.speaker,
];
/** Android calls a codec a headset when its descriptors resemble one. */
const RADIO_TYPES = [DEVICE_TYPE.usbDevice, DEVICE_TYPE.usbHeadset];

/** Returns the id of the preferred source or sink for route. */
export function selectAudioDevice(
  devices: readonly AudioDeviceInfo[],
  route: AudioRoute,
  direction: 'source' | 'sink',
): number | undefined {
  const isSource = direction === 'source';
  const phoneTypes = isSource ? PHONE_SOURCE_TYPES : PHONE_SINK_TYPES;
  const candidates = (route === 'radio' ? RADIO_TYPES : phoneTypes).flatMap((type) =>
    devices.filter((device) => device.type === type && device.isSource === isSource),
  );
  // The radio's codec is named "USB Audio CODEC". A hub may hold other USB audio devices too.
  return (candidates.find(({ name }) => name.includes('CODEC')) ?? candidates.at(0))?.id;
}
