const { cos, hypot, PI, sin } = Math;

/** Returns the amplitude of the component of samples at frequencyHz. */
export function measureTone(samples, sampleRateHz, frequencyHz) {
  let real = 0;
  let imaginary = 0;
  for (let index = 0; index < samples.length; index++) {
    const radians = (2 * PI * frequencyHz * index) / sampleRateHz;
    real += samples[index] * cos(radians);
    imaginary += samples[index] * sin(radians);
  }
  return (2 * hypot(real, imaginary)) / samples.length;
}

/** Advances the station by durationMs and returns what its speaker played. */
export async function recordSpeaker({ platform, clock }, durationMs) {
  const recording = { left: [], right: [], sampleRateHz: 0 };
  const unsubscribe = platform.audioDevice.onPlayback(({ left, right, sampleRateHz }) => {
    recording.left.push(...left);
    recording.right.push(...right);
    recording.sampleRateHz = sampleRateHz;
  });
  await clock.advanceTimeMs(durationMs);
  unsubscribe();
  return recording;
}

/** Returns an array that grows with the audio that fakeRadio puts on the air, at 12 kHz. */
export function recordTransmitAudio(fakeRadio) {
  const samples = [];
  fakeRadio.onTransmitAudio((frame) => samples.push(...frame));
  return samples;
}
