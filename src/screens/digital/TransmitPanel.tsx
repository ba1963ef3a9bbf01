import RadioTower from 'lucide-react-native/icons/radio-tower';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Chip, Column, Row, SPACING, Text, useDisclosure } from '../../../components';
import { StationSheet } from '../../components/StationSheet';
import { useDigitalPreferences, useFtxOperator } from '../../hooks/useDigital';
import { useServices } from '../../hooks/useServices';
import { useStation } from '../../hooks/useSettings';
import type { FtxMode } from '../../services/modes/ftx/ftxModes';
import { formatReport } from '../../services/modes/ftx/message/exchangeField';
import { PARITY_LABELS } from './ftxText';
import { QsoCard } from './QsoCard';
import { TransmitSheet } from './TransmitSheet';
import { useStartProblemToast } from './useStartProblemToast';

export function TransmitPanel({ mode }: { mode: FtxMode }): ReactNode {
  const sheet = useDisclosure();
  const sequence = useFtxOperator((state) => state.sequence);
  return (
    <Column gap="none" style={styles.panel}>
      <Callers />
      {sequence ? (
        <QsoCard sequence={sequence} mode={mode} onOpenSettings={sheet.open} />
      ) : (
        <CqButtons onOpenSettings={sheet.open} />
      )}
      {sheet.isOpen && <TransmitSheet mode={mode} onClose={sheet.close} />}
    </Column>
  );
}

function CqButtons({ onOpenSettings }: { onOpenSettings: () => void }): ReactNode {
  const { ftxOperator } = useServices();
  const { callsign } = useStation();
  const { cqModifier, cqParity, txOffsetHz } = useDigitalPreferences((state) => state);
  const showProblem = useStartProblemToast();
  const stationSheet = useDisclosure();
  return (
    <Row style={styles.buttons}>
      {callsign === '' ? (
        <Button isFlexible label="Set your callsign" onPress={stationSheet.open} />
      ) : (
        <Button
          isFlexible
          icon={RadioTower}
          label={`Call CQ ${cqModifier}`.trim()}
          onPress={() => showProblem(ftxOperator.callCq())}
        />
      )}
      <Button
        variant="secondary"
        icon={SlidersHorizontal}
        label={`${txOffsetHz} Hz · ${PARITY_LABELS[cqParity]}`}
        accessibilityHint="Opens the transmit settings"
        onPress={onOpenSettings}
        style={styles.settings}
      />
      {stationSheet.isOpen && <StationSheet onClose={stationSheet.close} />}
    </Row>
  );
}

function Callers(): ReactNode {
  const { ftxOperator } = useServices();
  const callers = useFtxOperator((state) => state.callers);
  const showProblem = useStartProblemToast();
  if (callers.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.callers}
    >
      <Text variant="label" color="textSecondary">
        Calling you
      </Text>
      {callers.map((caller) => (
        <Chip
          key={caller.sender}
          label={`Answer ${caller.sender}`}
          text={`${caller.sender}  ${formatReport(caller.snrDb)}`}
          color="accent"
          onPress={() => showProblem(ftxOperator.replyTo(caller))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.sm },
  buttons: { paddingHorizontal: SPACING.sm },
  settings: { flexShrink: 1 },
  callers: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
});
