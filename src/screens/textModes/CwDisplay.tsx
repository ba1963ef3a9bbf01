import type { ReactNode } from 'react';
import { AudioWaterfall } from '../../components/waterfall/AudioWaterfall';
import { useRadioState } from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';
import { useDecoderFrequencyHz, useDecoding } from '../../hooks/useTextModes';
import { CW_SEARCH_HALF_WIDTH_HZ } from '../../services/modes/text/TextReceiver';

const MARKER_HALF_WIDTH_HZ = 22;

export function CwDisplay(): ReactNode {
  const { textReceiver } = useServices();
  const pitchHz = useRadioState((state) => state.cwPitchHz);
  const frequencyHz = useDecoderFrequencyHz('cw');
  useDecoding('CW');
  return (
    <AudioWaterfall
      label="Decoder pitch"
      frequencyHz={frequencyHz}
      lowerHz={pitchHz - CW_SEARCH_HALF_WIDTH_HZ}
      upperHz={pitchHz + CW_SEARCH_HALF_WIDTH_HZ}
      durationSeconds={4}
      fftSize={2_048}
      markers={[
        {
          lowerHz: frequencyHz - MARKER_HALF_WIDTH_HZ,
          upperHz: frequencyHz + MARKER_HALF_WIDTH_HZ,
          color: 'accent',
        },
      ]}
      onChange={(selectedHz) => textReceiver.selectSignal('cw', selectedHz)}
    />
  );
}
