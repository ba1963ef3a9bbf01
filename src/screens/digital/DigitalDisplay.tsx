import type { ReactNode } from 'react';
import type { ColorName } from '../../../components';
import { AudioWaterfall } from '../../components/waterfall/AudioWaterfall';
import { useHasTransmitter } from '../../hooks/useConnection';
import { useDigitalPreferences, useFtxOperator, useTxOffsetHz } from '../../hooks/useDigital';
import { useServices } from '../../hooks/useServices';
import { clamp, type FrequencyRange } from '../../services/common/numbers';
import { TX_OFFSET_RANGE } from '../../services/modes/digital/digitalPreferences';
import { isFtxMode } from '../../services/modes/digital/DigitalTuning';
import { FTX_MODES, type FtxMode } from '../../services/modes/ftx/ftxModes';
import { PskDisplay } from '../textModes/PskDisplay';

const VISIBLE_SLOT_COUNT = 2.5;

export function DigitalDisplay(): ReactNode {
  const mode = useDigitalPreferences((state) => state.mode);
  return isFtxMode(mode) ? <FtxWaterfall mode={FTX_MODES[mode]} /> : <PskDisplay mode={mode} />;
}

function FtxWaterfall({ mode: { bandwidthHz, slotMs } }: { mode: FtxMode }): ReactNode {
  const { digitalPreferences } = useServices();
  const hasTransmitter = useHasTransmitter();
  const txOffsetHz = useTxOffsetHz();
  const partnerHz = useFtxOperator((state) => state.sequence?.partner?.frequencyHz);

  const createMarker = (
    lowerHz: number,
    color: ColorName,
  ): FrequencyRange & { color: ColorName } => ({ lowerHz, upperHz: lowerHz + bandwidthHz, color });
  const setTxOffset = (offsetHz: number): void => {
    const { lowerHz, upperHz } = TX_OFFSET_RANGE;
    digitalPreferences.update({ txOffsetHz: clamp(offsetHz, lowerHz, upperHz) });
  };
  return (
    <AudioWaterfall
      label="TX offset"
      frequencyHz={txOffsetHz}
      onChange={hasTransmitter ? setTxOffset : undefined}
      markers={[
        ...(partnerHz === undefined ? [] : [createMarker(partnerHz, 'success')]),
        ...(hasTransmitter ? [createMarker(txOffsetHz, 'accent')] : []),
      ]}
      lowerHz={200}
      upperHz={2_950}
      durationSeconds={(VISIBLE_SLOT_COUNT * slotMs) / 1000}
      fftSize={2_048}
    />
  );
}
