import Radar from 'lucide-react-native/icons/radar';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Button, Card, Column, EmptyState, Row, Spinner, Text } from '../../../components';
import { useServices } from '../../hooks/useServices';
import { useClusterNode, useClusterState } from '../../hooks/useSpots';
import { describeClusterFailure } from './clusterMessages';

interface ClusterStateProps {
  onChooseNode: () => void;
}

const INTRODUCTION = {
  title: 'See who’s on the air',
  message:
    'A DX cluster lists the stations that other operators hear right now. Tap one to tune to it.',
};

/** Fills the screen while there is no spot to list. */
export function EmptyCluster({ onChooseNode }: ClusterStateProps): ReactNode {
  const { cluster } = useServices();
  const { status, failure } = useClusterState();
  const node = useClusterNode();

  if (!node.host) {
    return (
      <EmptyState icon={Radar} {...INTRODUCTION}>
        <Button label="Choose a node" onPress={onChooseNode} />
      </EmptyState>
    );
  }
  switch (status) {
    case 'disconnected':
      return (
        <EmptyState
          icon={failure ? Unplug : Radar}
          {...(failure ? describeClusterFailure(failure, node) : INTRODUCTION)}
        >
          <Button label={failure ? 'Try again' : 'Connect'} onPress={() => cluster.connect()} />
          <Button label="Node settings" variant="link" onPress={onChooseNode} />
        </EmptyState>
      );
    case 'connected':
      return (
        <EmptyState
          icon={Radar}
          title="Waiting for spots"
          message="You’re logged in. Spots appear here as operators report them."
        />
      );
    case 'offline':
      return (
        <EmptyState
          icon={WifiOff}
          title="You’re offline"
          message="The cluster connects by itself when the phone is back on the Internet."
        />
      );
    default:
      return (
        <EmptyState
          drawing={<Spinner />}
          title="Connecting…"
          message={`Logging in to ${node.host} as ${node.login}.`}
        >
          <Button label="Cancel" variant="secondary" onPress={() => cluster.disconnect()} />
        </EmptyState>
      );
  }
}

/** Sits above the spots that remain after the connection has ended. */
export function DisconnectedCard({ onChooseNode }: ClusterStateProps): ReactNode {
  const { cluster } = useServices();
  const { failure } = useClusterState();
  const node = useClusterNode();
  const connectButton = node.host ? (
    <Button label="Connect" isCompact onPress={() => cluster.connect()} />
  ) : (
    <Button label="Choose a node" isCompact onPress={onChooseNode} />
  );

  if (!failure) {
    return (
      <Card>
        <Row>
          <Column isFlexible>
            <Text color="textSecondary">No cluster spots are coming in.</Text>
          </Column>
          {connectButton}
        </Row>
      </Card>
    );
  }
  const { title, message } = describeClusterFailure(failure, node);
  return (
    <Card role="alert">
      <Column gap="xs">
        <Text weight="semibold">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </Column>
      <Row justify="flex-end" isWrapping>
        <Button label="Node settings" variant="secondary" isCompact onPress={onChooseNode} />
        {connectButton}
      </Row>
    </Card>
  );
}
