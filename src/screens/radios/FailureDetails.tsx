import type { ReactNode } from 'react';
import { Button, Column, Divider, Row, Text } from '../../../components';
import { describeFailure } from '../../components/link/describeFailure';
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
  const { title, remedy } = describeFailure(failure.code, profile);
  return (
    <>
      <Divider />
      <ConnectionStages stage={failure.stage} hasFailed />
      <Column role="alert" gap="xs">
        <Text weight="semibold" color="danger">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {remedy}
        </Text>
      </Column>
      <Row>
        {failure.code === 'localNetworkDenied' ? (
          <Button
            label="Open settings"
            variant="secondary"
            isCompact
            isFlexible
            onPress={() => platform.permissions.openSystemSettings()}
          />
        ) : (
          <Button label="Edit radio" variant="secondary" isCompact isFlexible onPress={onEdit} />
        )}
        <Button
          label="Try again"
          isCompact
          isFlexible
          onPress={() => void connection.connect(profile)}
        />
      </Row>
    </>
  );
}
