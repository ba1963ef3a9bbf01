import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
  Button,
  Chip,
  Column,
  EmptyState,
  IconButton,
  Row,
  SectionTitle,
  SPACING,
  useDisclosure,
} from '../../../components';
import { useMemoryChannels } from '../../hooks/useMemories';
import { groupChannels, type MemoryChannel } from '../../services/memories/MemoryChannel';
import { MemoryImportSheet } from './MemoryImportSheet';
import { MemoryMenu } from './MemoryMenu';
import { MemoryRow } from './MemoryRow';
import { useMemoryImport } from './useMemoryImport';

export function MemoriesTab(): ReactNode {
  const navigation = useNavigation();
  const menu = useDisclosure();
  const { status, startImport, closeImport } = useMemoryImport();
  const channels = useMemoryChannels();
  const channelsByGroup = useMemo(() => groupChannels(channels), [channels]);
  const [chosenGroup, setChosenGroup] = useState<string>();
  const group =
    chosenGroup !== undefined && channelsByGroup.has(chosenGroup) ? chosenGroup : undefined;
  const addChannel = (): void =>
    navigation.navigate('MemoryEditor', { group: group ?? channels[0]?.group });

  return (
    <Column gap="none" isFlexible>
      {channels.length === 0 ? (
        <EmptyState
          icon={Bookmark}
          title="No memories yet"
          message="Save the frequency you’re on, or import a CSV file from CHIRP or an Icom radio."
        >
          <Button label="Add from VFO" icon={Plus} onPress={addChannel} />
          <Button label="Import CSV file" variant="link" onPress={startImport} />
        </EmptyState>
      ) : (
        <>
          <Row style={styles.toolbar}>
            <GroupChips
              groups={[...channelsByGroup.keys()]}
              selectedGroup={group}
              onSelect={setChosenGroup}
            />
            <IconButton label="Import, export and groups" icon={Ellipsis} onPress={menu.open} />
            <IconButton label="Add from VFO" icon={Plus} color="accent" onPress={addChannel} />
          </Row>
          <ChannelList key={group} channelsByGroup={channelsByGroup} selectedGroup={group} />
        </>
      )}
      {menu.isOpen && (
        <MemoryMenu
          group={group}
          onImport={startImport}
          onRename={setChosenGroup}
          onClose={menu.close}
        />
      )}
      {status && <MemoryImportSheet status={status} onRetry={startImport} onClose={closeImport} />}
    </Column>
  );
}

interface GroupChipsProps {
  groups: string[];
  selectedGroup?: string;
  onSelect: (group: string | undefined) => void;
}

function GroupChips({ groups, selectedGroup, onSelect }: GroupChipsProps): ReactNode {
  return (
    <FlatList
      horizontal
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
      data={groups}
      keyExtractor={(group) => group}
      ListHeaderComponent={
        <Chip
          label="All"
          isSelected={selectedGroup === undefined}
          onPress={() => onSelect(undefined)}
        />
      }
      renderItem={({ item }) => (
        <Chip label={item} isSelected={item === selectedGroup} onPress={() => onSelect(item)} />
      )}
    />
  );
}

interface ChannelListProps {
  channelsByGroup: Map<string, MemoryChannel[]>;
  selectedGroup?: string;
}

function ChannelList({ channelsByGroup, selectedGroup }: ChannelListProps): ReactNode {
  const items = useMemo(
    () =>
      [...channelsByGroup]
        .filter(([group]) => selectedGroup === undefined || group === selectedGroup)
        .flatMap(([group, members]) => [`${group} · ${members.length}`, ...members]),
    [channelsByGroup, selectedGroup],
  );
  return (
    <FlashList
      data={items}
      getItemType={(item) => typeof item}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <View style={styles.groupTitle}>
            <SectionTitle title={item} />
          </View>
        ) : (
          <MemoryRow channel={item} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: SPACING.sm, paddingRight: SPACING.lg },
  chips: { gap: SPACING.sm, paddingLeft: SPACING.lg, paddingVertical: 6 },
  groupTitle: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
