import type { FaxChart } from '../../src/services/modes/fax/FaxChart';
import { FaxDecoder } from '../../src/services/modes/fax/FaxDecoder';
import { DEFAULT_LINE_RATE_LPM } from '../../src/services/modes/fax/faxFormat';

const BLOCK_LENGTH = 240;

/** Decodes a recording as the app does after Start, and returns its longest chart. */
export function decodeFaxAudio(
  samples: Float32Array,
  lineRateLpm = DEFAULT_LINE_RATE_LPM,
): FaxChart {
  const charts: FaxChart[] = [];
  const decoder = new FaxDecoder({
    getLineRateLpm: () => lineRateLpm,
    onChartStart: (chart) => charts.push(chart),
  });
  decoder.startChart();
  for (let offset = 0; offset < samples.length; offset += BLOCK_LENGTH) {
    decoder.addSamples(samples.subarray(offset, offset + BLOCK_LENGTH));
  }
  for (const chart of charts) Array.from(chart.updateImage(true));
  return charts.sort((first, second) => second.image.height - first.image.height)[0];
}
