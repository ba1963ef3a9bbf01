import type { Region } from '../bandPlan/region';
import { findSegment, type SegmentType } from '../bandPlan/segments';
import type { SpotReport } from './Spot';

const SEGMENT_MODES: Partial<Record<SegmentType, string>> = {
  CW: 'CW',
  BCN: 'CW',
  DIGI: 'DATA',
  FM: 'FM',
};

export function inferMode({ freqHz }: SpotReport, region: Region): string {
  return SEGMENT_MODES[findSegment(region, freqHz)?.type ?? 'ALL'] ?? 'SSB';
}
