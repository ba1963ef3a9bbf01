import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  Column,
  createStyles,
  Notice,
  Row,
  SPACING,
  Text,
  withOpacity,
} from '../../../components';
import { AttemptNotice } from '../../components/link/AttemptNotice';
import { describeFailure } from '../../components/link/describeFailure';
import { DisconnectButton } from '../../components/link/DisconnectButton';
import { UNCONFIRMED_MESSAGE } from '../../components/transmit/transmitMessages';
import { useRemainingSeconds } from '../../hooks/useClock';
import { useConnection, useDisplayedLink } from '../../hooks/useConnection';
import { useServices } from '../../hooks/useServices';
import { useTransmit } from '../../hooks/useTransmit';
import type { ConnectionState } from '../../services/radio/RadioConnection';

function describeCause({ failure, holder, profile, purpose }: ConnectionState): string {
  if (holder || purpose) return '';
  if (!failure || !profile) return 'No answer from the radio. ';
  return `${describeFailure(failure.code, profile, failure.holder).title}. `;
}

export function LinkLostCard(): ReactNode {
  const styles = useStyles();
  const { connection } = useServices();
  const { phase } = useTransmit();
  const remainingSeconds = useRemainingSeconds(useConnection((state) => state.retryAtMs));
  const cause = useConnection(describeCause);
  const isRestarting = useDisplayedLink() === 'restarting';
  const standbyProfile = useConnection((state) =>
    state.failure?.code === 'standby' ? state.profile : undefined,
  );
  const isRetrying = remainingSeconds === undefined;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Card role="alert" style={styles.card}>
        <Column gap="xs">
          <Text variant="subheading">
            {isRestarting ? 'Changing audio quality' : 'Connection lost'}
          </Text>
          <Text color="textSecondary" isTabular>
            {cause}
            {isRetrying ? 'Reconnecting…' : `Retrying in ${remainingSeconds} s.`}
          </Text>
        </Column>
        <AttemptNotice />
        {phase !== 'idle' && <Notice severity="warning" text={UNCONFIRMED_MESSAGE} />}
        <Row>
          <DisconnectButton variant="secondary" isFlexible />
          {standbyProfile ? (
            <Button
              label="Wake"
              isFlexible
              onPress={() => void connection.connect(standbyProfile, 'wake')}
            />
          ) : (
            <Button
              label="Try now"
              isFlexible
              isBusy={isRetrying}
              onPress={() => connection.retryNow()}
            />
          )}
        </Row>
      </Card>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 420,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: `0 12px 32px ${withOpacity(colors.scrim, 0.3)}`,
  },
}));
