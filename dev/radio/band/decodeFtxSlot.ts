import type {
  FtxDecode,
  SlotDecoderOptions,
} from '../../../src/services/modes/ftx/decoder/decoderTypes';
import { SlotDecoder } from '../../../src/services/modes/ftx/decoder/SlotDecoder';
import type { FtxMode } from '../../../src/services/modes/ftx/ftxModes';
import { CallsignHashTable } from '../../../src/services/modes/ftx/message/CallsignHashTable';

/** 20 ms, as a radio sends it. */
const FRAME_LENGTH = 240;

/** Streams a slot through the decoder. Each step yields the number of samples given so far. */
export function* streamFtxSlot(
  samples: Float32Array,
  options: SlotDecoderOptions,
): Generator<number, void> {
  const decoder = new SlotDecoder(options);
  for (let startIndex = 0; startIndex < samples.length; startIndex += FRAME_LENGTH) {
    const endIndex = Math.min(startIndex + FRAME_LENGTH, samples.length);
    decoder.addSamples(samples.subarray(startIndex, endIndex), startIndex);
    if (endIndex === samples.length) decoder.endAudio();
    if (!decoder.hasPendingWork) continue;
    const task = decoder.runPendingWork();
    while (!task.next().done) yield endIndex;
    yield endIndex;
  }
}

/** Returns the decodes of audio that starts with its slot. */
export function decodeFtxSlot(
  mode: FtxMode,
  samples: Float32Array,
  options: Partial<Omit<SlotDecoderOptions, 'mode' | 'onDecode'>> = {},
): FtxDecode[] {
  const decodes: FtxDecode[] = [];
  const onDecode = (decode: FtxDecode): number => decodes.push(decode);
  Array.from(
    streamFtxSlot(samples, { mode, hashTable: new CallsignHashTable(), onDecode, ...options }),
  );
  return decodes;
}
