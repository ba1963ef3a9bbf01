import Power from 'lucide-react-native/icons/power';
import type { ReactNode } from 'react';
import { Button, Column, Divider, Row, Text } from '../../../components';
import { describeFailure } from '../../components/link/describeFailure';
import { SetupGuideButton } from '../../components/link/SetupGuideButton';
import { useServices } from '../../hooks/useServices';
import type { ConnectionFailure } from '../../services/radio/RadioConnection';
import type { RadioProfile } from '../../services/radio/RadioProfile';
import { ConnectionStages } from './ConnectionStages';

interface FailureDetailsProps {
  profile: RadioProfile;
  failure: ConnectionFailure;
  onEdit: () => void;
}

export function FailureDetails({ profile, failure, onEdit }: FailureDetailsProps): ReactNode {
  const { connection, platform } = useServices();
  const { code, stage, holder } = failure;
  const { title, remedy, needsSystemSettings } = describeFailure(code, profile, holder);
  const isStandby = code === 'standby';
  const connect = (): void =>
    void connection.connect(profile, isStandby || code === 'wakeFailed' ? 'wake' : undefined);
  return (
    <>
      <Divider />
      {!isStandby && <ConnectionStages profile={profile} stage={stage} hasFailed />}
      <Column role="alert" gap="xs">
        <Text weight="semibold" color={isStandby ? 'text' : 'danger'}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {remedy}
        </Text>
      </Column>
      {isStandby ? (
        <Button label="Wake" icon={Power} isCompact onPress={connect} />
      ) : (
        <Column gap="xs">
          <Row>
            <Button
              label={needsSystemSettings ? 'Open settings' : 'Edit radio'}
              variant="secondary"
              isCompact
              isFlexible
              onPress={
                needsSystemSettings ? () => platform.permissions.openSystemSettings() : onEdit
              }
            />
            <Button label="Try again" isCompact isFlexible onPress={connect} />
          </Row>
          {!needsSystemSettings && <SetupGuideButton modelName={profile.model} />}
        </Column>
      )}
    </>
  );
}
