import { SeededRandom } from '../../../../dev/simulation/SeededRandom';
import { synthesizeFtxSlot } from '../../../../dev/simulation/synthesizeFtxSlot';
import { encodeTones } from '../../../../src/services/modes/ftx/coding/channelCoding';
import { Channelizer } from '../../../../src/services/modes/ftx/decoder/Channelizer';
import { CoarseSync } from '../../../../src/services/modes/ftx/decoder/CoarseSync';
import { demodulateTones } from '../../../../src/services/modes/ftx/decoder/demodulateTones';
import { FineSync } from '../../../../src/services/modes/ftx/decoder/FineSync';
import { Spectrogram } from '../../../../src/services/modes/ftx/decoder/Spectrogram';
import { SubBands } from '../../../../src/services/modes/ftx/decoder/SubBands';
import { Subtractor } from '../../../../src/services/modes/ftx/decoder/Subtractor';
import { FTX_MODES } from '../../../../src/services/modes/ftx/ftxModes';
import { packMessage } from '../../../../src/services/modes/ftx/message/messageCodec';

const RANGE = { lowerHz: 800, upperHz: 1_300 };
const SIGNAL = {
  message: 'CQ K1ABC FN42',
  frequencyHz: 1_021.3,
  snrDb: -10,
  timeOffsetSeconds: 0.333,
};

function runTask(task) {
  for (;;) {
    const { done, value } = task.next();
    if (done) return value;
  }
}

function getEnergy(samples) {
  return samples.reduce((sum, sample) => sum + sample * sample, 0);
}

describe.each(Object.values(FTX_MODES))('in $name', (mode) => {
  const tones = encodeTones(mode, packMessage(SIGNAL.message));

  function channelizeSignal(random?) {
    const audio = synthesizeFtxSlot(mode, [SIGNAL], random);
    const subBands = new SubBands(mode, RANGE);
    const channelizer = new Channelizer(subBands);
    while (channelizer.processedLength < audio.length) runTask(channelizer.processNextBlock(audio));
    const startSample =
      subBands.sampleRateHz * (mode.waveformStartMs / 1000 + SIGNAL.timeOffsetSeconds);
    const { bandIndex } = subBands.locateSignal(SIGNAL.frequencyHz);
    return { subBands, bandIndex, position: { frequencyHz: SIGNAL.frequencyHz, startSample } };
  }

  it('Channelizer keeps a signal 50 dB down two sub-bands away', () => {
    const { subBands, bandIndex } = channelizeSignal();

    expect(
      getEnergy(subBands.samples[bandIndex + 2]) / getEnergy(subBands.samples[bandIndex]),
    ).toBeLessThan(1e-5);
  });

  it('CoarseSync ranks the signal first among the noise', () => {
    const { subBands, position } = channelizeSignal(new SeededRandom(1));

    const [best] = runTask(
      new CoarseSync(subBands, new Spectrogram(subBands), 1_000).findCandidates(RANGE, true),
    );

    expect(Math.abs(best.frequencyHz - position.frequencyHz)).toBeLessThan(mode.toneSpacingHz / 2);
    expect(Math.abs(best.startSample - position.startSample)).toBeLessThan(
      subBands.samplesPerSymbol / 2,
    );
  });

  it('CoarseSync does not offer unchanged audio twice', () => {
    const { subBands } = channelizeSignal();
    const coarseSync = new CoarseSync(subBands, new Spectrogram(subBands), 1_000);
    runTask(coarseSync.findCandidates(RANGE, true));

    expect(runTask(coarseSync.findCandidates(RANGE, true))).toEqual([]);
  });

  it('FineSync corrects a fifth of a tone and of a symbol', () => {
    const { subBands, position } = channelizeSignal();

    const refined = new FineSync(subBands).refinePosition({
      frequencyHz: position.frequencyHz + mode.toneSpacingHz / 5,
      startSample: Math.round(position.startSample - subBands.samplesPerSymbol / 5),
    }).position;

    expect(refined.frequencyHz).toBeCloseTo(position.frequencyHz, 0);
    expect(refined.startSample).toBeCloseTo(position.startSample, 0);
  });

  it('demodulateTones gives all sent tones the same phase', () => {
    const { subBands, position } = channelizeSignal();
    const values = new Float32Array(2 * mode.symbolCount * mode.toneCount);

    demodulateTones(subBands, position, values);

    const sums = [0, 1].map((part) =>
      tones.reduce(
        (sum, tone, symbol) => sum + values[2 * (symbol * mode.toneCount + tone) + part],
        0,
      ),
    );
    expect(getEnergy(sums) / (mode.symbolCount * getEnergy(values))).toBeGreaterThan(0.95);
  });

  it.each([
    ['its own', 0],
    ['the adjacent', 1],
  ])('Subtractor removes 99%% of the energy from %s sub-band', (_, bandOffset) => {
    const { subBands, bandIndex, position } = channelizeSignal();
    const samples = subBands.samples[bandIndex + bandOffset];
    const energyBefore = getEnergy(samples);

    runTask(
      new Subtractor(subBands).subtractSymbols(
        { ...position, tones },
        { first: 0, end: mode.symbolCount },
      ),
    );

    expect(getEnergy(samples) / energyBefore).toBeLessThan(0.01);
  });
});
