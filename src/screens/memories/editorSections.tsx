import type { ReactNode } from 'react';
import { useController, type UseFormReturn, useWatch } from 'react-hook-form';
import { FlatList, StyleSheet } from 'react-native';
import {
  Chip,
  FieldPair,
  FormField,
  ListCard,
  Section,
  SegmentedControl,
  SPACING,
  SwitchRow,
} from '../../../components';
import { PickerRow } from '../../components/PickerRow';
import { DUPLEX_OPTIONS, ToneFields } from '../../components/repeaterFields';
import { useRadioModel } from '../../hooks/useConnection';
import { useMemoryChannels } from '../../hooks/useMemories';
import { useServices } from '../../hooks/useServices';
import type { ChannelForm } from '../../services/memories/channelForm';
import { type ChannelDraft, MAX_NAME_LENGTH } from '../../services/memories/MemoryChannel';
import type { Slot } from '../../services/memories/SlotAllocator';
import { isDataCapableMode, RADIO_MODES } from '../../services/radio/radioModes';
import { FILTER_OPTIONS } from '../controls/radioTiles';

const MEMORY_FILTER_OPTIONS = [{ value: 0, label: 'Keep current' }, ...FILTER_OPTIONS];

interface SectionProps {
  form: UseFormReturn<ChannelForm, unknown, ChannelDraft>;
}

export function ChannelSection({
  form: { control, setValue },
  initialSlot,
}: SectionProps & { initialSlot: Slot }): ReactNode {
  const { memories } = useServices();
  const groups = [...new Set(useMemoryChannels().map(({ group }) => group))];
  const currentGroup = useWatch({ control, name: 'group' });
  const selectGroup = (group: string): void => {
    const slot = group === initialSlot.group ? initialSlot : memories.findFreeSlot(group);
    setValue('group', slot.group, { shouldDirty: true });
    setValue('number', String(slot.number), { shouldDirty: true, shouldValidate: true });
  };
  return (
    <Section title="Channel">
      <FormField
        label="Name"
        control={control}
        name="name"
        placeholder="Optional"
        maxLength={MAX_NAME_LENGTH}
        enterKeyHint="done"
      />
      <FieldPair>
        <FormField label="Group" control={control} name="group" enterKeyHint="done" />
        <FormField label="Number" control={control} name="number" isMono inputMode="numeric" />
      </FieldPair>
      {groups.length > 0 && (
        <FlatList
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
          data={groups}
          keyExtractor={(group) => group}
          renderItem={({ item }) => (
            <Chip
              label={`Group ${item}`}
              text={item}
              isSelected={item === currentGroup}
              onPress={() => selectGroup(item)}
            />
          )}
        />
      )}
    </Section>
  );
}

export function TuningSection({ form: { control } }: SectionProps): ReactNode {
  const modes = useRadioModel()?.modes ?? RADIO_MODES;
  const { field: mode } = useController({ control, name: 'mode' });
  const { field: isData } = useController({ control, name: 'isData' });
  const { field: filter } = useController({ control, name: 'filterNumber' });
  const { field: isReceiveOnly } = useController({ control, name: 'isReceiveOnly' });
  return (
    <Section title="Tuning">
      <FormField
        label="Frequency (MHz)"
        control={control}
        name="frequency"
        isMono
        inputMode="decimal"
      />
      <ListCard>
        <PickerRow
          label="Mode"
          columnCount={4}
          options={modes.map((name) => ({ value: name, label: name }))}
          value={mode.value}
          onChange={mode.onChange}
        />
        <PickerRow
          label="Filter"
          columnCount={2}
          options={MEMORY_FILTER_OPTIONS}
          value={filter.value}
          onChange={filter.onChange}
        />
        {isDataCapableMode(mode.value) && (
          <SwitchRow label="Data mode" isOn={isData.value} onChange={isData.onChange} />
        )}
        <SwitchRow
          label="Receive only"
          description="Blocks transmit after you recall it"
          isOn={isReceiveOnly.value}
          onChange={isReceiveOnly.onChange}
        />
      </ListCard>
    </Section>
  );
}

export function RepeaterSection({ form: { control } }: SectionProps): ReactNode {
  const { field: duplex } = useController({ control, name: 'duplex' });
  const { field: tone } = useController({ control, name: 'tone' });
  return (
    <Section title="Repeater">
      <SegmentedControl
        label="Duplex"
        options={DUPLEX_OPTIONS}
        value={duplex.value}
        onChange={duplex.onChange}
      />
      {duplex.value !== 'simplex' && (
        <FormField
          label="Offset (MHz)"
          control={control}
          name="offset"
          isMono
          inputMode="decimal"
        />
      )}
      <ListCard>
        <ToneFields value={tone.value} onChange={tone.onChange} />
      </ListCard>
    </Section>
  );
}

const styles = StyleSheet.create({ chips: { gap: SPACING.sm, paddingVertical: SPACING.xs } });
