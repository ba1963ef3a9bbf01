import type { ReactNode } from 'react';
import { AudioWaterfall } from '../../components/waterfall/AudioWaterfall';
import { useServices } from '../../hooks/useServices';
import { useDecoderFrequencyHz, useDecoding, useTextPreferences } from '../../hooks/useTextModes';
import { DATA_AUDIO_RANGE } from '../../services/modes/text/signalTuning';

export function RttyDisplay(): ReactNode {
  const { textReceiver } = useServices();
  const frequencyHz = useDecoderFrequencyHz('rtty');
  const { baud, shiftHz } = useTextPreferences().rttyFormat;
  const halfWidthHz = shiftHz / 2 + 1.5 * baud;
  useDecoding('RTTY');
  return (
    <AudioWaterfall
      {...DATA_AUDIO_RANGE}
      label="Centre between mark and space"
      frequencyHz={frequencyHz}
      durationSeconds={8}
      fftSize={2_048}
      markers={[
        { lowerHz: frequencyHz - halfWidthHz, upperHz: frequencyHz + halfWidthHz, color: 'accent' },
      ]}
      onChange={(selectedHz) => textReceiver.selectSignal('rtty', selectedHz)}
    />
  );
}
