import type { ReactNode } from 'react';
import { Chip, Column, Row, Sheet, type SheetProps, Text } from '../../../components';
import { useRadioState } from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';
import { FAX_STATIONS, getFaxDialHz, isSameFaxChannel } from '../../services/modes/fax/faxStations';

export function FaxStationSheet({ onClose }: SheetProps): ReactNode {
  const { faxReceiver } = useServices();
  const dialHz = useRadioState((state) => state.frequencyHz);
  const selectFrequency = (frequencyKhz: number): void => {
    faxReceiver.tuneToStation(frequencyKhz);
    onClose();
  };
  return (
    <Sheet
      title="Fax stations"
      subtitle="In kHz. Lower frequencies carry at night, higher ones by day."
      onClose={onClose}
    >
      {FAX_STATIONS.map(({ name, area, frequenciesKhz }) => (
        <Column key={name}>
          <Text weight="semibold">
            {name}
            <Text variant="caption" color="textSecondary">{`  ${area}`}</Text>
          </Text>
          <Row isWrapping>
            {frequenciesKhz.map((frequencyKhz) => (
              <Chip
                key={frequencyKhz}
                label={`${name}, ${frequencyKhz} kHz`}
                text={String(frequencyKhz)}
                isSelected={isSameFaxChannel(getFaxDialHz(frequencyKhz), dialHz)}
                onPress={() => selectFrequency(frequencyKhz)}
              />
            ))}
          </Row>
        </Column>
      ))}
    </Sheet>
  );
}
