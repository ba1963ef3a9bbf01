import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Chip,
  Column,
  type Option,
  OptionGrid,
  ProgressBar,
  Row,
  Sheet,
  SPACING,
  Text,
  useDisclosure,
} from '../../../components';
import { formatBandName } from '../../components/format';
import { useDigitalPreferences, useSlotClock } from '../../hooks/useDigital';
import { useServices } from '../../hooks/useServices';
import { useIsOnAir } from '../../hooks/useTransmit';
import { findBand } from '../../services/bandPlan/bands';
import { formatUtcTime } from '../../services/logbook/utcTime';
import type { DigitalPreferences } from '../../services/modes/digital/digitalPreferences';
import type { FtxChannel } from '../../services/modes/digital/DigitalTuning';
import { getSlotIndex, getSlotParity } from '../../services/modes/digital/slots';
import type { FtxMode } from '../../services/modes/ftx/ftxModes';
import { PARITY_LABELS } from './ftxText';

const FILTER_OPTIONS: Option<DigitalPreferences['decodeFilter']>[] = [
  { value: 'all', label: 'All', description: 'Every decode' },
  { value: 'cq', label: 'CQ', description: 'Stations calling CQ' },
  { value: 'new', label: 'New', description: 'New country, band or grid' },
  { value: 'own', label: 'For you', description: 'Only your own QSOs' },
];

export function SlotBar({
  channel,
  onChooseBand,
}: {
  channel: FtxChannel;
  onChooseBand: () => void;
}): ReactNode {
  const band = findBand(channel.dialHz);
  const bandText = band ? formatBandName(band.name) : 'Band';
  return (
    <Row gap="md" style={styles.bar}>
      <Chip
        label={`${channel.mode.name} band: ${bandText}`}
        text={bandText}
        trailingIcon={ChevronDown}
        onPress={onChooseBand}
      />
      <SlotProgress mode={channel.mode} />
      <FilterChip />
    </Row>
  );
}

function SlotProgress({ mode }: { mode: FtxMode }): ReactNode {
  const epochMs = useSlotClock((nowMs) => nowMs);
  const isOnAir = useIsOnAir();
  return (
    <Column gap="xs" isFlexible>
      <Text variant="micro" color="textSecondary" isTabular numberOfLines={1}>
        {formatUtcTime(epochMs)} · {PARITY_LABELS[getSlotParity(getSlotIndex(mode, epochMs))]} slot
      </Text>
      <ProgressBar
        label="Slot progress"
        fraction={(epochMs % mode.slotMs) / mode.slotMs}
        color={isOnAir ? 'danger' : 'info'}
      />
    </Column>
  );
}

function FilterChip(): ReactNode {
  const { digitalPreferences } = useServices();
  const sheet = useDisclosure();
  const filter = useDigitalPreferences((state) => state.decodeFilter);
  const text = FILTER_OPTIONS.find(({ value }) => value === filter)?.label;
  return (
    <>
      <Chip
        label={`Show: ${text}`}
        text={text}
        trailingIcon={ListFilter}
        isSelected={filter !== 'all'}
        onPress={sheet.open}
      />
      {sheet.isOpen && (
        <Sheet title="Show" subtitle="Messages for you always show." onClose={sheet.close}>
          <OptionGrid
            label="Show"
            columnCount={2}
            options={FILTER_OPTIONS}
            value={filter}
            onChange={(decodeFilter) => {
              digitalPreferences.update({ decodeFilter });
              sheet.close();
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
