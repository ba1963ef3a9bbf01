import { createConnectedStation, createTransmittingStation } from '../../../dev/simulation/station';
import { measureTone, recordTransmitAudio } from '../../support/audio';
import { recordCommands, recordEvents } from '../../support/events';

const countAudibleSamples = (samples) => samples.filter((sample) => Math.abs(sample) > 0.01).length;

it('transmits the microphone', async () => {
  const { fakeRadio, clock } = await createTransmittingStation();
  const samples = recordTransmitAudio(fakeRadio);

  await clock.advanceTimeMs(1_000);

  expect(measureTone(samples, 12_000, 1_000)).toBeCloseTo(0.5, 2);
});

it('applies the microphone gain', async () => {
  const { fakeRadio, clock, audioPreferences } = await createTransmittingStation();
  audioPreferences.update({ microphoneGainDb: -6 });
  await clock.advanceTimeMs(300);
  const samples = recordTransmitAudio(fakeRadio);

  await clock.advanceTimeMs(500);

  expect(measureTone(samples, 12_000, 1_000)).toBeCloseTo(0.25, 2);
});

it('reports the microphone level', async () => {
  const { voice } = await createTransmittingStation();

  expect(voice.store.getState().microphoneLevelDb).toBeCloseTo(-6, 0);
});

it('sends 50 frames of 20 ms each second', async () => {
  const { fakeRadio, clock } = await createTransmittingStation();
  const frameLengths = recordEvents(fakeRadio.onTransmitAudio, (frame) => frame.length);

  await clock.advanceTimeMs(1_000);

  expect(frameLengths).toEqual(new Array(50).fill(240));
});

it('transmits everything that was said before the release', async () => {
  const { fakeRadio, clock, voice } = await createConnectedStation();
  const samples = recordTransmitAudio(fakeRadio);
  voice.startTalking();
  await clock.advanceTimeMs(801);

  voice.finishTalking();
  await clock.advanceTimeMs(1_000);

  // 800 ms of a 1 kHz tone, which crosses zero on 2 of every 12 samples.
  expect(countAudibleSamples(samples)).toBe(8_000);
});

it('carries no audio over from a transmission that was stopped', async () => {
  const { fakeRadio, clock, voice, transmit, platform } = await createTransmittingStation();
  transmit.stop('stopped');
  await clock.waitUntil(() => transmit.store.getState().phase === 'idle');
  platform.audioDevice.microphoneGain = 0;
  const samples = recordTransmitAudio(fakeRadio);

  voice.startTalking();
  await clock.advanceTimeMs(1_000);

  expect(countAudibleSamples(samples)).toBe(0);
});

it('closes the microphone as soon as the operator lets go', async () => {
  const { voice, platform } = await createTransmittingStation();

  voice.finishTalking();

  expect(platform.audioDevice.isMicrophoneOpen).toBe(false);
});

it('never keys for a press that ends before the radio is ready', async () => {
  const { fakeRadio, clock, voice } = await createConnectedStation();
  const commands = recordCommands(fakeRadio);

  voice.startTalking();
  voice.finishTalking();
  await clock.advanceTimeMs(1_000);

  expect(commands).not.toContain('1C 00 01');
});

it('stops when the microphone cannot be opened', async () => {
  const { platform, clock, voice, transmit } = await createConnectedStation();
  const reasons = recordEvents(transmit.onStop);
  platform.audioDevice.isMicrophoneBroken = true;

  voice.startTalking();
  await clock.advanceTimeMs(500);

  expect(reasons).toEqual(['microphoneFailed']);
});

it('refuses to talk without the microphone permission', async () => {
  const { platform, voice } = await createConnectedStation();
  platform.permissions.isMicrophoneGranted = false;
  await voice.requestMicrophone();

  expect(voice.startTalking()).toBe('microphoneDenied');
});

it('refuses to talk in CW', async () => {
  const { tuning, voice } = await createConnectedStation();
  void tuning.setMode({ name: 'CW' });

  expect(voice.startTalking()).toBe('notVoiceMode');
});
