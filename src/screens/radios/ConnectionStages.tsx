import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { Icon, Row, Spinner, Text } from '../../../components';
import type { ConnectionStage } from '../../services/transport/RadioTransport';

const STAGES: { stage: ConnectionStage; pendingLabel: string; doneLabel: string }[] = [
  { stage: 'findingRadio', pendingLabel: 'Finding radio', doneLabel: 'Radio found' },
  { stage: 'signingIn', pendingLabel: 'Signing in', doneLabel: 'Signed in' },
  { stage: 'startingStreams', pendingLabel: 'Starting audio', doneLabel: 'Audio started' },
];

interface ConnectionStagesProps {
  stage?: ConnectionStage;
  hasFailed?: boolean;
}

export function ConnectionStages({
  stage = 'findingRadio',
  hasFailed,
}: ConnectionStagesProps): ReactNode {
  const currentIndex = STAGES.findIndex((item) => item.stage === stage);
  const renderMarker = (index: number): ReactNode => {
    if (index < currentIndex) return <Icon glyph={CircleCheck} color="success" size={16} />;
    if (index > currentIndex) return <Icon glyph={Circle} color="textSecondary" size={16} />;
    return hasFailed ? <Icon glyph={CircleX} color="danger" size={16} /> : <Spinner />;
  };
  return (
    <Row justify="space-between" gap="xs" isWrapping>
      {STAGES.map(({ pendingLabel, doneLabel }, index) => (
        <Row key={pendingLabel} gap="xs">
          {renderMarker(index)}
          <Text variant="label" color={index > currentIndex ? 'textSecondary' : 'text'}>
            {index < currentIndex ? doneLabel : pendingLabel}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
