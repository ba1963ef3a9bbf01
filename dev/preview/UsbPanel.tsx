import { type ReactNode, useState } from 'react';
import { ChoiceRow, ListCard, type Option, Section } from '../../components';
import type { UsbHost } from '../../src/services/platform/UsbHost';
import type { Preview } from './createPreview';
import { FaultSwitch } from './FaultSwitch';

const AVAILABILITY_OPTIONS: Option<UsbHost['availability']>[] = [
  { value: 'available', label: 'Android' },
  { value: 'noUsbHost', label: 'No host' },
  { value: 'unsupportedSystem', label: 'iPhone' },
];

export function UsbPanel({ preview }: { preview: Preview }): ReactNode {
  const { usb } = preview.platform;
  const [availability, setAvailability] = useState(usb.availability);
  const selectAvailability = (value: UsbHost['availability']): void => {
    Object.assign(usb, { availability: value });
    setAvailability(value);
  };
  return (
    <Section title="USB cable">
      <ListCard>
        <ChoiceRow
          label="Phone type"
          options={AVAILABILITY_OPTIONS}
          value={availability}
          onChange={selectAvailability}
        />
        <FaultSwitch label="Cable unplugged" onChange={(isOn) => usb.setCablePluggedIn(!isOn)} />
        <FaultSwitch
          label="USB access refused"
          onChange={(isOn) => Object.assign(usb, { isPermissionGranted: !isOn })}
        />
        <FaultSwitch
          label="Radio set to 19200 baud"
          onChange={(isOn) =>
            usb.radio && Object.assign(usb.radio, { baudRate: isOn ? 19_200 : 115_200 })
          }
        />
      </ListCard>
    </Section>
  );
}
