import type { ReactNode } from 'react';
import { ChoiceRow, type Option, Slider, SwitchRow } from '../../../components';
import { formatPercent } from '../../components/formatControls';
import { useHasParameter, useParameter, useParameterText } from '../../hooks/useRadioState';
import type { WritableParameterName } from '../../services/radio/RadioParameters';
import type { ParameterNameOf, RadioState } from '../../services/radio/RadioState';

// Controls bound to one parameter. Each renders nothing when the connected model lacks it.

interface ParameterSliderProps {
  name: ParameterNameOf<number>;
  label: string;
  formatValue?: (value: number) => string;
  minimum?: number;
  maximum?: number;
}

export function ParameterSlider({
  name,
  formatValue = formatPercent,
  ...props
}: ParameterSliderProps): ReactNode {
  const [value, setValue] = useParameter(name);
  const valueText = useParameterText(name, formatValue);
  if (!useHasParameter(name)) return null;
  return <Slider {...props} value={value} valueText={valueText} onChange={setValue} />;
}

interface ParameterSwitchProps {
  name: ParameterNameOf<boolean> & WritableParameterName;
  label: string;
  description?: string;
  /** Shown while the switch is on. */
  children?: ReactNode;
}

export function ParameterSwitch({ name, children, ...props }: ParameterSwitchProps): ReactNode {
  const [isOn, setIsOn] = useParameter(name);
  if (!useHasParameter(name)) return null;
  return (
    <>
      <SwitchRow {...props} isOn={isOn} onChange={setIsOn} />
      {isOn && children}
    </>
  );
}

interface ParameterChoiceProps<Name extends WritableParameterName> {
  name: Name;
  label: string;
  options: readonly Option<RadioState[Name]>[];
}

export function ParameterChoice<Name extends WritableParameterName>({
  name,
  ...props
}: ParameterChoiceProps<Name>): ReactNode {
  const [value, setValue] = useParameter(name);
  if (!useHasParameter(name)) return null;
  return <ChoiceRow {...props} value={value} onChange={setValue} />;
}
