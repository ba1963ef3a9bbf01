import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Button,
  Card,
  type ColorName,
  Column,
  Divider,
  IconButton,
  Notice,
  Row,
  SPACING,
  Text,
  Touchable,
} from '../../../components';
import { AttemptNotice } from '../../components/link/AttemptNotice';
import { DisconnectButton } from '../../components/link/DisconnectButton';
import { useEpochMs } from '../../hooks/useClock';
import { type DisplayedLink, useConnection, useDisplayedLink } from '../../hooks/useConnection';
import { useOpenOperate } from '../../hooks/useOpenOperate';
import { useServices } from '../../hooks/useServices';
import { useRecoveryRecord } from '../../hooks/useTransmit';
import type { RadioProfile } from '../../services/radio/RadioProfile';
import { ConnectionStages } from './ConnectionStages';
import { FailureDetails } from './FailureDetails';
import { RadioDrawing } from './RadioDrawing';

const MINUTE_MS = 60_000;
const LINK_STATUSES: Partial<Record<DisplayedLink, { text: string; color: ColorName }>> = {
  connecting: { text: 'Connecting…', color: 'accent' },
  connected: { text: 'Connected', color: 'success' },
  restarting: { text: 'Reconnecting…', color: 'accent' },
  lost: { text: 'Connection lost', color: 'danger' },
};

function describeLastConnection({ lastConnectedAt }: RadioProfile, nowMs: number): string {
  if (!lastConnectedAt) return 'Never connected';
  const dayCount = differenceInCalendarDays(nowMs, lastConnectedAt);
  if (dayCount === 0) return 'Used today';
  if (dayCount === 1) return 'Used yesterday';
  return `Used ${format(lastConnectedAt, isSameYear(nowMs, lastConnectedAt) ? 'd MMM' : 'd MMM yyyy')}`;
}

export function RadioCard({ profile }: { profile: RadioProfile }): ReactNode {
  const navigation = useNavigation();
  const openOperate = useOpenOperate();
  const { connection } = useServices();
  const isInUse = useConnection((state) => state.profile?.id === profile.id);
  const displayedLink = useDisplayedLink();
  const stage = useConnection((state) => state.stage);
  const failure = useConnection((state) =>
    state.failure?.profileId === profile.id ? state.failure : undefined,
  );
  const isReleasePending = useRecoveryRecord(profile.id)?.isReleasePending;
  const lastConnection = describeLastConnection(profile, useEpochMs(MINUTE_MS));

  const link = isInUse ? displayedLink : 'idle';
  const hasSession = link !== 'idle' && link !== 'connecting';
  const status = LINK_STATUSES[link] ?? { text: lastConnection, color: 'textSecondary' };
  const summary = `${profile.model} · ${profile.connection === 'usb' ? 'USB' : 'Network'}`;
  const editProfile = (): void => navigation.navigate('RadioEditor', { profileId: profile.id });
  const handlePress = (): void => {
    if (hasSession) openOperate();
    else if (link === 'idle') void connection.connect(profile);
  };

  return (
    <Card>
      <Row gap="none" style={styles.header}>
        <Touchable
          label={`${profile.name}, ${summary}, ${status.text}`}
          onPress={handlePress}
          style={styles.summary}
        >
          <RadioDrawing width={88} isActive={link !== 'idle'} />
          <Column gap="none" isFlexible>
            <Text variant="subheading" numberOfLines={2}>
              {profile.name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {summary}
            </Text>
            <Text variant="caption" color={status.color}>
              {status.text}
            </Text>
          </Column>
        </Touchable>
        {link === 'connecting' ? (
          <IconButton
            label="Cancel connecting"
            icon={X}
            shape="plain"
            color="textSecondary"
            onPress={() => void connection.disconnect()}
          />
        ) : (
          <IconButton
            label={`Edit ${profile.name}`}
            icon={Pencil}
            shape="plain"
            color="textSecondary"
            onPress={editProfile}
          />
        )}
      </Row>
      {link === 'connecting' && (
        <>
          <Divider />
          <ConnectionStages profile={profile} stage={stage} />
          <AttemptNotice />
        </>
      )}
      {link === 'idle' && failure && (
        <FailureDetails profile={profile} failure={failure} onEdit={editProfile} />
      )}
      {link === 'idle' && isReleasePending && (
        <Notice
          severity="warning"
          text="This radio never confirmed the last PTT release. Connect to release it."
        />
      )}
      {hasSession && (
        <Row>
          <DisconnectButton variant="secondary" isFlexible />
          <Button label="Operate" isFlexible onPress={openOperate} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { margin: -SPACING.lg, paddingRight: SPACING.xs },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    paddingRight: 0,
  },
});
