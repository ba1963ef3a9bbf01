import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { Icon, Row, Spinner, Text } from '../../../components';
import type { RadioProfile } from '../../services/radio/RadioProfile';
import type { ConnectionStage } from '../../services/transport/RadioTransport';

const STAGES: Record<RadioProfile['connection'], ConnectionStage[]> = {
  network: ['findingRadio', 'signingIn', 'startingStreams'],
  usb: ['findingRadio', 'requestingAccess', 'startingStreams'],
};
const STAGE_LABELS: Record<ConnectionStage, { pending: string; done: string }> = {
  findingRadio: { pending: 'Finding radio', done: 'Radio found' },
  signingIn: { pending: 'Signing in', done: 'Signed in' },
  requestingAccess: { pending: 'USB access', done: 'USB allowed' },
  startingStreams: { pending: 'Starting audio', done: 'Audio started' },
};

interface ConnectionStagesProps {
  profile: RadioProfile;
  stage?: ConnectionStage;
  hasFailed?: boolean;
}

export function ConnectionStages({
  profile,
  stage = 'findingRadio',
  hasFailed,
}: ConnectionStagesProps): ReactNode {
  const stages = STAGES[profile.connection];
  const currentIndex = stages.indexOf(stage);
  const renderMarker = (index: number): ReactNode => {
    if (index < currentIndex) return <Icon glyph={CircleCheck} color="success" size={16} />;
    if (index > currentIndex) return <Icon glyph={Circle} color="textSecondary" size={16} />;
    return hasFailed ? <Icon glyph={CircleX} color="danger" size={16} /> : <Spinner />;
  };
  return (
    <Row justify="space-between" gap="xs" isWrapping>
      {stages.map((name, index) => (
        <Row key={name} gap="xs">
          {renderMarker(index)}
          <Text variant="label" color={index > currentIndex ? 'textSecondary' : 'text'}>
            {STAGE_LABELS[name][index < currentIndex ? 'done' : 'pending']}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
