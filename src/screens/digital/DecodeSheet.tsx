import type { ReactNode } from 'react';
import {
  Button,
  Column,
  Grid,
  Notice,
  Row,
  Sheet,
  type SheetProps,
  Text,
} from '../../../components';
import { formatSigned } from '../../components/format';
import { useHasTransmitter } from '../../hooks/useConnection';
import { useOpenLookup } from '../../hooks/useOpenLookup';
import { useServices } from '../../hooks/useServices';
import { formatUtcTime } from '../../services/logbook/utcTime';
import type { ReceivedMessage } from '../../services/modes/digital/activity';
import { formatSignedSeconds } from './ftxText';
import { useStartProblemToast } from './useStartProblemToast';
import { useStationDetails } from './useStationDetails';

export function DecodeSheet({
  entry,
  slotMs,
  onClose,
}: SheetProps & { entry: ReceivedMessage; slotMs: number }): ReactNode {
  const { ftxOperator } = useServices();
  const hasTransmitter = useHasTransmitter();
  const openLookup = useOpenLookup();
  const showProblem = useStartProblemToast();
  const { sender, grid } = entry;
  const { country, distance = '–', heading = '–' } = useStationDetails(sender, grid);
  const figures = {
    Signal: `${formatSigned(entry.snrDb)} dB`,
    DT: `${formatSignedSeconds(entry.timeOffsetSeconds)} s`,
    Offset: `${entry.frequencyHz} Hz`,
    UTC: formatUtcTime(entry.slotIndex * slotMs),
    Heading: heading,
    Distance: distance,
  };
  return (
    <Sheet
      title={sender ?? 'Message'}
      subtitle={[country, grid].filter(Boolean).join(' · ') || undefined}
      onClose={onClose}
    >
      <Text isMono selectable>
        {entry.message}
      </Text>
      {entry.isLowConfidence && (
        <Notice
          severity="warning"
          text="The signal was weak or incomplete, so this decode may be wrong."
        />
      )}
      <Grid columnCount={3}>
        {Object.entries(figures).map(([label, value]) => (
          <Column key={label} gap="none">
            <Text variant="label" color="textSecondary">
              {label}
            </Text>
            <Text variant="subheading">{value}</Text>
          </Column>
        ))}
      </Grid>
      {sender !== undefined && (
        <Row>
          <Button
            isFlexible
            variant="secondary"
            label="Look up"
            onPress={() => {
              onClose();
              openLookup(sender);
            }}
          />
          {hasTransmitter && (
            <Button
              isFlexible
              label={`Call ${sender}`}
              onPress={() => {
                onClose();
                showProblem(ftxOperator.replyTo(entry));
              }}
            />
          )}
        </Row>
      )}
    </Sheet>
  );
}
