import { DECODER_SAMPLE_RATE_HZ } from '../../src/services/audio/DecoderAudio';
import { createDecoder, type DecoderSettings } from '../../src/services/modes/text/createDecoder';
import type { Decoder } from '../../src/services/modes/text/modem';

/** 20 ms, as the radio delivers it. */
const BLOCK_LENGTH = 240;
/** Longer than the delay of any decoder. */
const FLUSH_SECONDS = 5;

export function feedDecoder(decoder: Pick<Decoder, 'addSamples'>, samples: Float32Array): void {
  for (let offset = 0; offset < samples.length; offset += BLOCK_LENGTH) {
    decoder.addSamples(samples.subarray(offset, offset + BLOCK_LENGTH));
  }
}

/** Decodes a whole recording at DECODER_SAMPLE_RATE_HZ. */
export function decodeSamples(samples: Float32Array, settings: DecoderSettings): string {
  let text = '';
  const decoder = createDecoder({ ...settings, onText: (addedText) => (text += addedText) });
  feedDecoder(decoder, samples);
  feedDecoder(decoder, new Float32Array(FLUSH_SECONDS * DECODER_SAMPLE_RATE_HZ));
  return text.replace(/[\r\n]+/g, '\n').trim();
}
