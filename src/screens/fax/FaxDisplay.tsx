import type { ReactNode } from 'react';
import { AudioWaterfall } from '../../components/waterfall/AudioWaterfall';
import { FAX_CENTER_HZ, FAX_DEVIATION_HZ } from '../../services/modes/fax/faxFormat';

const MARKERS = [
  {
    lowerHz: FAX_CENTER_HZ - FAX_DEVIATION_HZ,
    upperHz: FAX_CENTER_HZ + FAX_DEVIATION_HZ,
    color: 'accent',
  },
] as const;

/** A correctly tuned signal has black on the left line and white on the right one. */
export function FaxDisplay(): ReactNode {
  return (
    <AudioWaterfall
      markers={MARKERS}
      lowerHz={900}
      upperHz={2_900}
      durationSeconds={12}
      fftSize={1_024}
    />
  );
}
