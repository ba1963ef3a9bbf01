import { type ReactNode, useState } from 'react';
import { SwitchRow } from '../../components';

/** A switch of the fault panel. It starts off. */
export function FaultSwitch({
  label,
  onChange,
}: {
  label: string;
  onChange: (isOn: boolean) => void;
}): ReactNode {
  const [isOn, setIsOn] = useState(false);
  const handleChange = (value: boolean): void => {
    setIsOn(value);
    onChange(value);
  };
  return <SwitchRow label={label} isOn={isOn} onChange={handleChange} />;
}
