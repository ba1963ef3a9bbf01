import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, ListCard, Row, SPACING, Text } from '../../../components';
import { Callsign } from '../../components/Callsign';
import { useServices } from '../../hooks/useServices';
import { useQueuedSpots } from '../../hooks/useSpots';

/** The operator's spots that wait for the connection. */
export function QueuedSpots(): ReactNode {
  const { spotOutbox } = useServices();
  const queuedSpots = useQueuedSpots();
  if (queuedSpots.length === 0) return null;
  return (
    <ListCard>
      {queuedSpots.map(({ call }) => (
        <Row key={call}>
          <Callsign call={call} />
          <Text variant="caption" color="textSecondary" style={styles.description}>
            Waiting to be sent
          </Text>
          <IconButton
            label={`Cancel the spot for ${call}`}
            icon={X}
            shape="plain"
            color="textSecondary"
            onPress={() => spotOutbox.cancelSpot(call)}
            style={styles.cancelButton}
          />
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  description: { flex: 1 },
  cancelButton: { marginRight: -SPACING.md },
});
