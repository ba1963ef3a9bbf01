import type { ReactNode } from 'react';
import { Notice, Slider } from '../../../components';
import { formatSigned } from '../../components/format';
import { useAudioPreferences } from '../../hooks/useAudioPreferences';
import { useHasTransmitter } from '../../hooks/useConnection';
import { useRadioState } from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';
import { MAX_MICROPHONE_GAIN_DB } from '../../services/audio/audioPreferences';
import { DualWatchControls } from './DualWatchControls';
import { SheetTile } from './SheetTile';

export function VolumeSlider({ isLabelHidden }: { isLabelHidden?: boolean }): ReactNode {
  const { audioPreferences } = useServices();
  const { volumePercent } = useAudioPreferences();
  return (
    <Slider
      label="Volume"
      isLabelHidden={isLabelHidden}
      value={volumePercent}
      valueText={`${volumePercent}%`}
      onChange={(value) => audioPreferences.update({ volumePercent: value, isMuted: false })}
    />
  );
}

export function AudioTile(): ReactNode {
  const { audioPreferences } = useServices();
  const { volumePercent, isMuted, microphoneGainDb } = useAudioPreferences();
  const isDualWatch = useRadioState((state) => state.isDualWatch);
  const hasTransmitter = useHasTransmitter();
  return (
    <SheetTile label="Volume" sheetTitle="Audio" value={isMuted ? 'Muted' : `${volumePercent}%`}>
      <VolumeSlider />
      {isDualWatch && <DualWatchControls />}
      {hasTransmitter && (
        <>
          <Slider
            label="Microphone gain"
            minimum={-MAX_MICROPHONE_GAIN_DB}
            maximum={MAX_MICROPHONE_GAIN_DB}
            value={microphoneGainDb}
            valueText={`${formatSigned(microphoneGainDb)} dB`}
            onChange={(value) => audioPreferences.update({ microphoneGainDb: value })}
          />
          <Notice text="While you talk, the Mic reading should peak between −12 and −3 dB." />
        </>
      )}
    </SheetTile>
  );
}
