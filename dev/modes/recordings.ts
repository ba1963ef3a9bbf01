import { readFileSync } from 'node:fs';
import type { DecoderSettings } from '../../src/services/modes/text/createDecoder';
import { getFixturePath } from '../node/getFixturePath';
import { readWavFile } from '../node/wav';

/** A recording in FIXTURES_DIRECTORY. name is its path without the extension. */
export interface RecordingEntry extends DecoderSettings {
  name: string;
}

/** Transmitted by fldigi, without noise. */
export const BASELINE_RECORDINGS: readonly RecordingEntry[] = [
  { name: 'psk/fldigi-bpsk31', mode: 'BPSK31', frequencyHz: 1_000 },
  { name: 'psk/fldigi-bpsk63', mode: 'BPSK63', frequencyHz: 1_500 },
  { name: 'psk/fldigi-qpsk31', mode: 'QPSK31', frequencyHz: 1_200 },
  { name: 'rtty/fldigi-45-170', mode: 'RTTY', frequencyHz: 1_500 },
  { name: 'cw/fldigi-20wpm', mode: 'CW', frequencyHz: 700 },
];

/** Recorded off the air by DF1DS. Their transcripts are model-labelled. */
export const HAND_SENT_RECORDINGS: readonly RecordingEntry[] = [
  { name: 'cw/offair-es3yj', mode: 'CW', frequencyHz: 848 },
  { name: 'cw/offair-ik1rzd', mode: 'CW', frequencyHz: 810 },
  { name: 'cw/offair-la8ig', mode: 'CW', frequencyHz: 781 },
  { name: 'cw/offair-oy1ct-in3twx', mode: 'CW', frequencyHz: 779 },
  { name: 'cw/offair-ly2px-iz4bpf', mode: 'CW', frequencyHz: 842 },
  { name: 'cw/offair-straight-key', mode: 'CW', frequencyHz: 663 },
];

/** Band noise through a filter of 100 Hz around frequencyHz. */
export const NOISE_RECORDING: RecordingEntry = {
  name: 'cw/offair-noise-only',
  mode: 'CW',
  frequencyHz: 880,
};

export function readSamples({ name }: RecordingEntry): Float32Array {
  return readWavFile(getFixturePath(`${name}.wav`));
}

export function readTranscript(entry: RecordingEntry): string {
  const extension = HAND_SENT_RECORDINGS.includes(entry) ? 'model-labelled.txt' : 'txt';
  return readFileSync(getFixturePath(`${entry.name}.${extension}`), 'utf8').trim();
}
