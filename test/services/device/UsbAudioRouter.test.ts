import { SimulatedAudioDevice } from '../../../dev/simulation/SimulatedAudioDevice';
import { VirtualClock } from '../../../dev/simulation/VirtualClock';
import { UsbAudioRouter } from '../../../src/services/device/UsbAudioRouter';
import { recordEvents } from '../../support/events';

const SPEAKER = { id: 1, type: 2, isSource: false, name: 'Phone' };
const MICROPHONE = { id: 2, type: 15, isSource: true, name: 'Phone' };
const RADIO_SINK = { id: 3, type: 22, isSource: false, name: 'USB-Audio - USB Audio CODEC' };
const RADIO_SOURCE = { ...RADIO_SINK, id: 4, isSource: true };
const HEADPHONES = { id: 5, type: 8, isSource: false, name: 'Earbuds' };
const MIXER_SOURCE = { id: 6, type: 11, isSource: true, name: 'USB-Audio - DJ mixer' };
const FULL_SCALE_SAMPLE = Uint8Array.of(0xff, 0x7f);
const BLOCK = new Float32Array(240);

function createRouter(devices = [SPEAKER, MICROPHONE, RADIO_SINK, RADIO_SOURCE]) {
  const clock = new VirtualClock();
  const android = {
    devices,
    /** The device of each block that was played. */
    playedDeviceIds: [],
    listDevices: () => android.devices,
    startCapture: (deviceId) => (android.captureDeviceId = deviceId),
    stopCapture: () => (android.captureDeviceId = null),
    startPlayback: (deviceId) => (android.playbackDeviceId = deviceId),
    stopPlayback: () => (android.playbackDeviceId = null),
    writePlayback: () => android.playedDeviceIds.push(android.playbackDeviceId),
    getPlaybackDeviceId: () => android.playbackDeviceId,
    getQueuedByteCount: () => 960,
  };
  const defaultAudio = new SimulatedAudioDevice(clock);
  return { android, clock, defaultAudio, router: new UsbAudioRouter(clock, android, defaultAudio) };
}

async function createReceivingRouter(devices) {
  const context = createRouter(devices);
  const radioSamples = [];
  const radioAudio = context.router.openRadioAudio(12_000, (block) => radioSamples.push(...block));
  return { ...context, radioAudio, radioSamples, speaker: await context.router.openOutput(12_000) };
}

it('uses the default devices without a USB radio', async () => {
  const { defaultAudio, router } = createRouter();

  await router.openMicrophone(12_000, () => undefined);

  expect(defaultAudio.isMicrophoneOpen).toBe(true);
});

it('captures the radio and plays on the speaker while receiving', async () => {
  const { android } = await createReceivingRouter();

  expect(android).toMatchObject({ captureDeviceId: RADIO_SOURCE.id, playbackDeviceId: SPEAKER.id });
});

it('prefers the radio’s codec to another USB audio device', async () => {
  const { android } = await createReceivingRouter([MIXER_SOURCE, RADIO_SOURCE]);

  expect(android.captureDeviceId).toBe(RADIO_SOURCE.id);
});

it('captures the microphone and plays into the radio while talking', async () => {
  const { android, radioAudio, router } = await createReceivingRouter();

  await router.openMicrophone(12_000, () => undefined);
  radioAudio.play(BLOCK);

  expect(android).toMatchObject({
    captureDeviceId: MICROPHONE.id,
    playbackDeviceId: RADIO_SINK.id,
  });
});

it('returns to the receiving routes after talking', async () => {
  const { android, radioAudio, router } = await createReceivingRouter();
  const microphone = await router.openMicrophone(12_000, () => undefined);
  radioAudio.play(BLOCK);

  microphone.close();
  radioAudio.stopPlayback();

  expect(android).toMatchObject({ captureDeviceId: RADIO_SOURCE.id, playbackDeviceId: SPEAKER.id });
});

it('plays none of the speaker’s audio into the radio', async () => {
  const { android, radioAudio, speaker } = await createReceivingRouter();
  radioAudio.play(BLOCK);

  speaker.enqueue(BLOCK, BLOCK);

  expect(android.playedDeviceIds).toEqual([RADIO_SINK.id]);
});

it('gives none of the radio’s audio to the microphone', async () => {
  const { router } = await createReceivingRouter();
  const microphoneSamples = [];
  await router.openMicrophone(12_000, (block) => microphoneSamples.push(...block));

  router.handleCapturedBlock({ deviceId: RADIO_SOURCE.id, bytes: FULL_SCALE_SAMPLE });

  expect(microphoneSamples).toEqual([]);
});

it('continues the radio’s stream with silence while the microphone is open', async () => {
  const { radioSamples, router } = await createReceivingRouter();
  router.handleCapturedBlock({ deviceId: RADIO_SOURCE.id, bytes: FULL_SCALE_SAMPLE });
  await router.openMicrophone(12_000, () => undefined);

  router.handleCapturedBlock({ deviceId: MICROPHONE.id, bytes: FULL_SCALE_SAMPLE });

  expect(radioSamples).toEqual([1, 0]);
});

it('reports the speaker’s queue in milliseconds', async () => {
  const { speaker } = await createReceivingRouter();

  expect(speaker.getQueuedMs()).toBe(20);
});

it('moves to headphones that are connected later', async () => {
  const { android, clock } = await createReceivingRouter();

  android.devices.push(HEADPHONES);
  await clock.advanceTimeMs(500);

  expect(android.playbackDeviceId).toBe(HEADPHONES.id);
});

it('reports an interruption when the microphone delivers nothing', async () => {
  const { clock, router } = await createReceivingRouter();
  const interruptions = recordEvents(router.onInterruption);

  await router.openMicrophone(12_000, () => undefined);
  await clock.advanceTimeMs(1_500);

  expect(interruptions).toHaveLength(1);
});

it('reports an interruption when the phone plays a transmission on another device', async () => {
  const { android, clock, radioAudio, router } = await createReceivingRouter();
  const interruptions = recordEvents(router.onInterruption);
  radioAudio.play(BLOCK);

  android.playbackDeviceId = SPEAKER.id;
  await clock.advanceTimeMs(1_500);

  expect(interruptions).toHaveLength(1);
});

it('releases both devices when the session ends', async () => {
  const { android, radioAudio, speaker } = await createReceivingRouter();

  radioAudio.close();
  speaker.close();

  expect(android).toMatchObject({ captureDeviceId: null, playbackDeviceId: null });
});
