import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Slider, SPACING } from '../../../components';
import { useRadioModel } from '../../hooks/useConnection';
import { useParameter } from '../../hooks/useRadioState';
import { ParameterChoice, ParameterSlider, ParameterSwitch } from './parameterControls';

const MAX_SEGMENT_COUNT = 4;

export function NoisePage(): ReactNode {
  return (
    <>
      <ParameterSwitch name="isNoiseReductionOn" label="Noise reduction" />
      <ParameterSlider name="noiseReductionPercent" label="NR level" />
      <Divider />
      <ParameterSwitch name="isNoiseBlankerOn" label="Noise blanker" />
      <ParameterSlider name="noiseBlankerPercent" label="NB level" />
      <Divider />
      <ParameterSwitch name="isAutoNotchOn" label="Auto notch" />
      <ParameterSwitch name="isManualNotchOn" label="Manual notch" />
      <ParameterSlider name="notchPositionPercent" label="Notch position" />
    </>
  );
}

export function RfPage(): ReactNode {
  const model = useRadioModel();
  if (!model) return null;
  return (
    <View style={styles.page}>
      <ParameterSlider name="rfGainPercent" label="RF gain" />
      <AttenuatorControl levelsDb={model.attenuatorsDb} />
      <ParameterChoice
        name="preampIndex"
        label="Preamp"
        options={model.preamps.map((label, value) => ({ value, label }))}
      />
      <ParameterChoice
        name="antennaIndex"
        label="Antenna"
        options={model.antennas.map(({ name }, value) => ({ value, label: name }))}
      />
    </View>
  );
}

function formatAttenuation(levelDb: number): string {
  return levelDb === 0 ? 'Off' : `${levelDb} dB`;
}

function AttenuatorControl({ levelsDb }: { levelsDb: readonly number[] }): ReactNode {
  const [attenuatorDb, setAttenuatorDb] = useParameter('attenuatorDb');
  if (levelsDb.length <= MAX_SEGMENT_COUNT) {
    const options = levelsDb.map((value) => ({ value, label: formatAttenuation(value) }));
    return <ParameterChoice name="attenuatorDb" label="Attenuator" options={options} />;
  }
  return (
    <Slider
      label="Attenuator"
      maximum={levelsDb.length - 1}
      value={levelsDb.indexOf(attenuatorDb)}
      valueText={formatAttenuation(attenuatorDb)}
      onChange={(index) => setAttenuatorDb(levelsDb[index])}
    />
  );
}

const styles = StyleSheet.create({ page: { paddingTop: SPACING.lg } });
