import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Column, EmptyState, Row, useDisclosure } from '../../../components';
import { formatFrequency } from '../../components/format';
import { UnloggedQsoRow } from '../../components/UnloggedQsoRow';
import { useHasTransmitter } from '../../hooks/useConnection';
import { useFtxChannel } from '../../hooks/useDigital';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useRadioState } from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';
import { findNearestDialFrequency } from '../../services/bandPlan/dialFrequencies';
import type { FtxModeName } from '../../services/modes/ftx/ftxModes';
import { ClockNotice } from './ClockNotice';
import { DecodeList } from './DecodeList';
import { DialSheet } from './DialSheet';
import { SlotBar } from './SlotBar';
import { TransmitPanel } from './TransmitPanel';
import { useHasTuningControls } from './useHasTuningControls';

export function FtxPanel({ modeName }: { modeName: FtxModeName }): ReactNode {
  const channel = useFtxChannel();
  const hasTransmitter = useHasTransmitter();
  const hasTuningControls = useHasTuningControls();
  const dialSheet = useDisclosure();
  return (
    <>
      {channel ? (
        <Column isFlexible gap="none" style={styles.reception}>
          {hasTuningControls && <SlotBar channel={channel} onChooseBand={dialSheet.open} />}
          <ClockNotice />
          <DecodeList channel={channel} />
        </Column>
      ) : (
        <TunePrompt modeName={modeName} onChooseBand={dialSheet.open} />
      )}
      <UnloggedQsoRow />
      {channel && hasTransmitter && <TransmitPanel mode={channel.mode} />}
      {dialSheet.isOpen && <DialSheet modeName={modeName} onClose={dialSheet.close} />}
    </>
  );
}

function TunePrompt({
  modeName,
  onChooseBand,
}: {
  modeName: FtxModeName;
  onChooseBand: () => void;
}): ReactNode {
  const { digitalTuning } = useServices();
  const frequencyHz = useRadioState((state) => state.frequencyHz);
  const isShort = useIsShortWindow();
  const dial = findNearestDialFrequency(digitalTuning.getAvailableDials(modeName), frequencyHz);
  return (
    <EmptyState
      icon={isShort ? undefined : AudioLines}
      title={`Go to the ${modeName} frequency`}
      message="Decoding starts there by itself, and continues while you use other tabs."
    >
      {dial && (
        <Button
          label={`Tune to ${formatFrequency(dial.frequencyHz)}`}
          onPress={() => digitalTuning.tuneToDial(dial.frequencyHz)}
        />
      )}
      <Row gap="none" justify="center" isWrapping>
        <Button isCompact variant="link" label="Other band" onPress={onChooseBand} />
        <Button
          isCompact
          variant="link"
          label="Decode here"
          onPress={() => digitalTuning.tuneToDial(frequencyHz)}
        />
      </Row>
    </EmptyState>
  );
}

// When room runs out this part is clipped, so that Stop stays on the screen.
const styles = StyleSheet.create({ reception: { overflow: 'hidden' } });
