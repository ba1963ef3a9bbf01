import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { OptionGrid, Section } from '../../../components';
import { MODEL_NAMES, type ModelName } from '../../services/radio/models';

/** At a font scale of 1. In a narrower window "IC-R8600" would wrap. */
const THREE_COLUMN_MIN_WIDTH = 300;
const MODEL_DESCRIPTIONS: Record<ModelName, string> = {
  'IC-705': 'HF to 70 cm',
  'IC-7300': 'HF, 6 m',
  'IC-7610': 'HF, 6 m',
  'IC-9700': '2 m to 23 cm',
  'IC-R8600': 'Receiver',
};
const MODEL_OPTIONS = MODEL_NAMES.map((name) => ({
  value: name,
  label: name,
  description: MODEL_DESCRIPTIONS[name],
}));

interface ModelPickerProps {
  value: ModelName;
  onChange: (name: ModelName) => void;
}

export function ModelPicker(props: ModelPickerProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width >= THREE_COLUMN_MIN_WIDTH * fontScale ? 3 : 2;
  return (
    <Section title="Model">
      <OptionGrid label="Model" columnCount={columnCount} options={MODEL_OPTIONS} {...props} />
    </Section>
  );
}
