import type { ReactNode } from 'react';
import type { ColorName } from '../../../components';
import { AudioWaterfall } from '../../components/waterfall/AudioWaterfall';
import { useServices } from '../../hooks/useServices';
import { useDecoderFrequencyHz, useDecoding, useTextSender } from '../../hooks/useTextModes';
import type { FrequencyRange } from '../../services/common/numbers';
import { PSK_FORMATS } from '../../services/modes/psk/pskFormats';
import type { PskMode } from '../../services/modes/text/modem';
import { DATA_AUDIO_RANGE } from '../../services/modes/text/signalTuning';

export function PskDisplay({ mode }: { mode: PskMode }): ReactNode {
  const { textReceiver } = useServices();
  const frequencyHz = useDecoderFrequencyHz('psk');
  const { heldPskFrequencyHz } = useTextSender();
  useDecoding(mode);
  const { baud } = PSK_FORMATS[mode];
  const createMarker = (
    centerHz: number,
    color: ColorName,
  ): FrequencyRange & { color: ColorName } => ({
    lowerHz: centerHz - baud,
    upperHz: centerHz + baud,
    color,
  });
  const transmitMarkers = heldPskFrequencyHz ? [createMarker(heldPskFrequencyHz, 'danger')] : [];
  return (
    <AudioWaterfall
      {...DATA_AUDIO_RANGE}
      label="Receive offset"
      frequencyHz={frequencyHz}
      durationSeconds={12}
      fftSize={2_048}
      markers={[...transmitMarkers, createMarker(frequencyHz, 'accent')]}
      onChange={(selectedHz) => textReceiver.selectSignal('psk', selectedHz)}
    />
  );
}
