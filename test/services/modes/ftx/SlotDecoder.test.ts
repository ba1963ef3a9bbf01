import { decodeFtxSlot } from '../../../../dev/radio/band/decodeFtxSlot';
import { SeededRandom } from '../../../../dev/simulation/SeededRandom';
import { synthesizeFtxSlot } from '../../../../dev/simulation/synthesizeFtxSlot';
import { SlotDecoder } from '../../../../src/services/modes/ftx/decoder/SlotDecoder';
import { FTX_MODES } from '../../../../src/services/modes/ftx/ftxModes';
import { CallsignHashTable } from '../../../../src/services/modes/ftx/message/CallsignHashTable';

const { FT8 } = FTX_MODES;
const CQ = { message: 'CQ G4ABC IO91', frequencyHz: 700, snrDb: -5, timeOffsetSeconds: 0.2 };
const REPLY = { message: 'K1ABC W9XYZ R-09', frequencyHz: 2_000, snrDb: -12, timeOffsetSeconds: 0 };
const getQsoContext = () => ({
  ownCallsign: 'K1ABC',
  partnerCallsign: 'W9XYZ',
  priorityFrequencyHz: 2_000,
});

function createAudio(mode, ...signals) {
  return synthesizeFtxSlot(mode, signals, new SeededRandom(1));
}

function decodeMessages(mode, audio, options?) {
  return decodeFtxSlot(mode, audio, options).map(({ message }) => message);
}

/** Gives an FT8 decoder the audio between two slot times, without ending the slot. */
function decodePart(audio, startSeconds, endSeconds) {
  const messages = [];
  const decoder = new SlotDecoder({
    mode: FT8,
    hashTable: new CallsignHashTable(),
    onDecode: ({ message }) => messages.push(message),
  });
  decoder.addSamples(
    audio.subarray(12_000 * startSeconds, 12_000 * endSeconds),
    12_000 * startSeconds,
  );
  Array.from(decoder.runPendingWork());
  return messages;
}

describe.each(Object.values(FTX_MODES))('SlotDecoder in $name', (mode) => {
  it('reports a message once, with its SNR, time offset and frequency', () => {
    expect(decodeFtxSlot(mode, createAudio(mode, CQ))).toEqual([
      {
        message: 'CQ G4ABC IO91',
        snrDb: -5,
        timeOffsetSeconds: expect.closeTo(0.2),
        frequencyHz: 700,
        isLowConfidence: false,
      },
    ]);
  });

  it('decodes audio that has no noise', () => {
    expect(decodeFtxSlot(mode, synthesizeFtxSlot(mode, [CQ]))).toMatchObject([
      { message: CQ.message, frequencyHz: 700 },
    ]);
  });

  it('decodes at both edges of the passband', () => {
    const audio = createAudio(mode, { ...CQ, frequencyHz: 160 }, { ...REPLY, frequencyHz: 3_080 });

    expect(decodeMessages(mode, audio).sort()).toEqual([CQ.message, REPLY.message]);
  });

  it('finds a signal under one that is 20 dB stronger', () => {
    const audio = createAudio(mode, { ...CQ, frequencyHz: 2_010, snrDb: 8 }, REPLY);

    expect(decodeMessages(mode, audio)).toEqual([CQ.message, REPLY.message]);
  });

  it('decodes the partner before a stronger station', () => {
    expect(decodeMessages(mode, createAudio(mode, CQ, REPLY), { getQsoContext })).toEqual([
      REPLY.message,
      CQ.message,
    ]);
  });

  it('decodes audio that is clipped to full scale', () => {
    expect(decodeMessages(mode, createAudio(mode, CQ).map(Math.sign))).toEqual([CQ.message]);
  });

  it('finds no reply in a slot that ends after 10 ms', () => {
    const audio = createAudio(mode, REPLY).subarray(0, 120);

    expect(decodeMessages(mode, audio, { getQsoContext })).toEqual([]);
  });

  it('finds no reply in noise', () => {
    expect(decodeMessages(mode, createAudio(mode), { getQsoContext })).toEqual([]);
  });

  it('finds no reply in digital silence', () => {
    expect(decodeMessages(mode, synthesizeFtxSlot(mode, []), { getQsoContext })).toEqual([]);
  });
});

describe('SlotDecoder', () => {
  it('decodes a signal before it ends', () => {
    expect(decodePart(createAudio(FT8, CQ), 0, 12)).toEqual([CQ.message]);
  });

  it('decodes a slot that it joins 4 s late', () => {
    expect(decodePart(createAudio(FT8, CQ), 4, 15)).toEqual([CQ.message]);
  });

  it('decodes audio that lost every tenth packet', () => {
    const audio = createAudio(FT8, REPLY).map((sample, index) =>
      index % 2_400 < 240 ? 0 : sample,
    );

    expect(decodeMessages(FT8, audio)).toEqual([REPLY.message]);
  });

  it.each([-2.4, 2.4])('finds a station whose clock is off by %d s', (timeOffsetSeconds) => {
    const [decode] = decodeFtxSlot(FT8, createAudio(FT8, { ...CQ, timeOffsetSeconds }));

    expect(decode.timeOffsetSeconds).toBeCloseTo(timeOffsetSeconds);
  });

  it('decodes a message that replaced another 4 s into the slot', () => {
    const audio = createAudio(FT8, { ...CQ, message: 'W9XYZ G4ABC -12' });
    audio.set(createAudio(FT8, CQ).subarray(0, 4 * 12_000));

    expect(decodeMessages(FT8, audio)).toEqual(['W9XYZ G4ABC -12']);
  });

  it('resolves a hash with a callsign from an earlier slot', () => {
    const hashTable = new CallsignHashTable();
    decodeMessages(FT8, createAudio(FT8, { ...CQ, message: 'CQ PJ4/K1ABC' }), { hashTable });
    const audio = createAudio(FT8, { ...CQ, message: 'W9XYZ <PJ4/K1ABC> +03' });

    expect(decodeMessages(FT8, audio, { hashTable })).toEqual(['W9XYZ <PJ4/K1ABC> +03']);
  });
});

describe('a reply at -24 dB', () => {
  const audio = synthesizeFtxSlot(FT8, [{ ...REPLY, snrDb: -24 }], new SeededRandom(2));

  it('is too weak without a-priori knowledge', () => {
    expect(decodeMessages(FT8, audio)).toEqual([]);
  });

  it('is decoded during the QSO', () => {
    expect(decodeMessages(FT8, audio, { getQsoContext })).toEqual([REPLY.message]);
  });

  it('is decoded when its sender was heard in the slot before last', () => {
    const earlierDecodes = [{ ...REPLY, message: 'K1ABC W9XYZ EN37' }];

    expect(decodeMessages(FT8, audio, { earlierDecodes })).toEqual([REPLY.message]);
  });
});
