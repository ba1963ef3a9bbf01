import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Card, Chip, Column, Row, SectionTitle, Text } from '../../../components';
import { spellCallsign } from '../../components/Callsign';
import { useStation } from '../../hooks/useSettings';
import { useSpots } from '../../hooks/useSpots';
import { LocatorPrompt } from './LocatorPrompt';

const MAX_CHIP_COUNT = 10;

/** What the map offers before a callsign is looked up. */
export function OverviewCard({
  onSelectCall,
}: {
  onSelectCall: (call: string) => void;
}): ReactNode {
  const { locator } = useStation();
  const spots = useSpots().slice(0, MAX_CHIP_COUNT);
  if (!locator) {
    return (
      <Card>
        <LocatorPrompt buttonVariant="primary" />
      </Card>
    );
  }
  if (spots.length === 0) {
    return (
      <Card>
        <Column gap="xs">
          <Text weight="semibold">Where to point the antenna</Text>
          <Text variant="caption" color="textSecondary">
            Look up a callsign for its heading and distance. Stations from the cluster and your
            decoders appear here as dots.
          </Text>
        </Column>
      </Card>
    );
  }
  return (
    <Card>
      <SectionTitle title="Recently spotted" />
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row>
          {spots.map(({ id, call, alertPattern }) => (
            <Chip
              key={id}
              label={`Look up ${spellCallsign(call)}`}
              text={call}
              icon={alertPattern ? Bell : undefined}
              color={alertPattern ? 'alert' : 'text'}
              onPress={() => onSelectCall(call)}
            />
          ))}
        </Row>
      </ScrollView>
    </Card>
  );
}
