import type { ReactNode } from 'react';
import { OptionGrid, SelectField, Sheet, useDisclosure } from '../../../components';
import { formatBandName } from '../../components/format';
import { QSO_BANDS } from '../../services/logbook/qsoBands';

const BAND_OPTIONS = QSO_BANDS.map(({ name }) => ({ value: name, label: formatBandName(name) }));

interface BandFieldProps {
  label?: string;
  value: string;
  isDisabled?: boolean;
  onChange: (bandName: string) => void;
}

export function BandField({
  label = 'Band',
  value,
  isDisabled,
  onChange,
}: BandFieldProps): ReactNode {
  const sheet = useDisclosure();
  const selectBand = (bandName: string): void => {
    onChange(bandName);
    sheet.close();
  };
  return (
    <>
      <SelectField
        label={label}
        value={formatBandName(value) || '–'}
        isDisabled={isDisabled}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title="Band" onClose={sheet.close}>
          <OptionGrid
            label="Band"
            columnCount={4}
            options={BAND_OPTIONS}
            value={value}
            onChange={selectBand}
          />
        </Sheet>
      )}
    </>
  );
}
