import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Column,
  Icon,
  IconButton,
  Screen,
  SPACING,
  Tag,
  Text,
  Touchable,
  useDisclosure,
} from '../../../components';
import { formatCount } from '../../components/format';
import { useClusterNode, useClusterState, useSpots } from '../../hooks/useSpots';
import { isListedSpot } from '../../services/spots/spotFilter';
import { STATUS_TAGS } from './clusterMessages';
import { DisconnectedCard, EmptyCluster } from './ClusterStates';
import { FilterBar } from './FilterBar';
import { NodeSheet } from './NodeSheet';
import { QueuedSpots } from './QueuedSpots';
import { SendSpotSheet } from './SendSpotSheet';
import { SpotList } from './SpotList';

export function ClusterScreen(): ReactNode {
  const navigation = useNavigation();
  const spots = useSpots().filter(isListedSpot);
  const isDisconnected = useClusterState().status === 'disconnected';
  const nodeSheet = useDisclosure();
  const sendSheet = useDisclosure();
  const hasSpots = spots.length > 0;

  const actions = (
    <>
      <IconButton label="Alerts" icon={Bell} onPress={() => navigation.navigate('Alerts')} />
      {!isDisconnected && <IconButton label="Send a spot" icon={Send} onPress={sendSheet.open} />}
    </>
  );
  return (
    <Screen title="Cluster" actions={actions}>
      <Column gap="md" style={styles.header}>
        <NodeStatus spotCount={spots.length} onPress={nodeSheet.open} />
        {hasSpots && isDisconnected && <DisconnectedCard onChooseNode={nodeSheet.open} />}
        <QueuedSpots />
        {hasSpots && <FilterBar />}
      </Column>
      {hasSpots ? <SpotList spots={spots} /> : <EmptyCluster onChooseNode={nodeSheet.open} />}
      {nodeSheet.isOpen && <NodeSheet onClose={nodeSheet.close} />}
      {sendSheet.isOpen && <SendSpotSheet onClose={sendSheet.close} />}
    </Screen>
  );
}

function NodeStatus({ spotCount, onPress }: { spotCount: number; onPress: () => void }): ReactNode {
  const { host } = useClusterNode();
  const tag = STATUS_TAGS[useClusterState().status];
  if (!host) return null;
  return (
    <Touchable
      label={`Node: ${host}, ${tag.text}`}
      hitSlop={SPACING.md}
      onPress={onPress}
      style={styles.status}
    >
      <Tag {...tag} />
      <Text
        variant="caption"
        color="textSecondary"
        isTabular
        numberOfLines={1}
        style={styles.statusText}
      >
        {spotCount > 0 ? `${host} · ${formatCount(spotCount, 'spot')}` : host}
      </Text>
      <Icon glyph={ChevronDown} color="textSecondary" size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  statusText: { flexShrink: 1 },
});
