import { parseSpotLine, startsLikeSpot } from '../../src/services/spots/cluster/parseSpotLine';
import { MAX_LINE_BYTES, TelnetReader } from '../../src/services/spots/cluster/TelnetReader';
import type { SpotReport } from '../../src/services/spots/Spot';

interface ParsedTranscript {
  records: (Omit<SpotReport, 'at'> & { at: string })[];
  skippedRecords: { lineNumber: number; reason: string }[];
}

/** Returns one record per spot line. Banners, prompts and announcements are not records. */
export function parseClusterTranscript(
  chunks: readonly Uint8Array[],
  nowMs: number,
): ParsedTranscript {
  const { records, skippedRecords }: ParsedTranscript = { records: [], skippedRecords: [] };
  let lineNumber = 0;
  const reader = new TelnetReader({
    onLine(line) {
      lineNumber++;
      const report = parseSpotLine(line, nowMs)?.report;
      if (report) records.push({ ...report, at: new Date(report.at).toISOString() });
      else if (startsLikeSpot(line)) {
        skippedRecords.push({ lineNumber, reason: 'The frequency, call or time is invalid' });
      }
    },
    onLongLine() {
      lineNumber++;
      skippedRecords.push({ lineNumber, reason: `The line exceeds ${MAX_LINE_BYTES} bytes` });
    },
  });
  for (const chunk of chunks) reader.pushBytes(chunk);
  reader.finishLine();
  return { records, skippedRecords };
}
