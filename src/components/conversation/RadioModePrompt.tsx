import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Notice, SPACING } from '../../../components';
import { useRadioState } from '../../hooks/useRadioState';
import { useServices } from '../../hooks/useServices';
import type { ModeFamily } from '../../services/modes/text/modem';
import { formatMode } from '../format';

/** Stands in for the send box while the radio's mode cannot transmit family. */
export function RadioModePrompt({ family }: { family: ModeFamily }): ReactNode {
  const { textReceiver } = useServices();
  const radioMode = useRadioState((state) => formatMode(state.mode));
  const requiredMode = family === 'cw' ? 'CW' : 'USB-D';
  return (
    <Card style={styles.card}>
      <Column isFlexible>
        <Notice text={`The radio is in ${radioMode}. Sending needs ${requiredMode}.`} />
      </Column>
      <Button
        label={`Use ${requiredMode}`}
        isCompact
        onPress={() => textReceiver.selectRadioMode(family)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    padding: SPACING.md,
  },
});
