import { decodeFaxAudio } from '../../../../dev/modes/decodeFaxAudio';
import { FaxBroadcast } from '../../../../dev/radio/band/createFaxSignal';
import { SeededRandom } from '../../../../dev/simulation/SeededRandom';
import { FaxDecoder } from '../../../../src/services/modes/fax/FaxDecoder';

const SAMPLE_RATE_HZ = 12_000;

function renderAudio(broadcast, { seconds = broadcast.durationSeconds, snrDb = Infinity } = {}) {
  const random = new SeededRandom(7);
  const noiseDeviation = Math.sqrt(6_000 / 2_500 / 2) * 10 ** (-snrDb / 20);
  const samples = broadcast.renderAudio(new Float32Array(Math.round(seconds * SAMPLE_RATE_HZ)));
  if (noiseDeviation === 0) return samples;
  return samples.map((sample) => sample + noiseDeviation * random.getGaussian());
}

function getMeanError({ width, height, pixels }, broadcast, firstRowIndex = 0) {
  let errorSum = 0;
  for (let rowIndex = 0; rowIndex < height; rowIndex++) {
    broadcast.getRow(firstRowIndex + rowIndex).forEach((level, column) => {
      errorSum += Math.abs(level - pixels[rowIndex * width + column]);
    });
  }
  return errorSum / pixels.length;
}

function recordChartEvents(samples) {
  const events = [];
  const decoder = new FaxDecoder({
    getLineRateLpm: () => 120,
    onChartStart: () => events.push('start'),
    onChartEnd: () => events.push('end'),
  });
  for (let offset = 0; offset < samples.length; offset += 240) {
    decoder.addSamples(samples.subarray(offset, offset + 240));
  }
  return events;
}

it.each([60, 90, 120, 240])(
  'finds %i LPM from the phasing and reproduces the chart',
  (lineRateLpm) => {
    const broadcast = new FaxBroadcast({ lineRateLpm, phasingLineCount: 10, rowCount: 24 });

    const { image } = decodeFaxAudio(renderAudio(broadcast));

    expect(image.height).toBeGreaterThanOrEqual(23);
    expect(getMeanError(image, broadcast)).toBeLessThan(8);
  },
);

it.each([300, 314, 285])(
  'starts on a %i Hz tone and ends on the stop tone, in noise',
  (startToneHz) => {
    const broadcast = new FaxBroadcast({ startToneHz, phasingLineCount: 0, rowCount: 4 });

    expect(recordChartEvents(renderAudio(broadcast, { snrDb: 6 }))).toEqual(['start', 'end']);
  },
);

it('starts on the phasing when the start tone was missed', () => {
  const broadcast = new FaxBroadcast({ elapsedSeconds: 6 });

  expect(recordChartEvents(renderAudio(broadcast, { seconds: 6, snrDb: 8 }))).toEqual(['start']);
});

it('does not start on noise', () => {
  const samples = renderAudio(new FaxBroadcast(), { seconds: 14, snrDb: -60 });

  expect(recordChartEvents(samples)).toEqual([]);
});

it.each([-250, 90])(
  'measures a slant of %i ppm in a noisy chart that was joined late',
  (slantPpm) => {
    const broadcast = new FaxBroadcast({ slantPpm, elapsedSeconds: 100.2 });

    const chart = decodeFaxAudio(renderAudio(broadcast, { seconds: 45, snrDb: 10 }));

    expect(Math.abs(chart.automaticSlantPpm - slantPpm)).toBeLessThan(6);
  },
);

it('moves the margin of a chart that was joined late to the edge', () => {
  const broadcast = new FaxBroadcast({ slantPpm: 0, elapsedSeconds: 100.2 });

  const { image } = decodeFaxAudio(renderAudio(broadcast, { seconds: 20 }));

  const isBlack = (column) => image.pixels[column] < 128;
  expect([30, 45, 1_763, 1_778].map(isBlack)).toEqual([true, false, false, true]);
});
