import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import licences from '../../../assets/licences.json';
import { DetailScreen, Divider, ListRow, Sheet, SPACING, Text } from '../../../components';
import type { RootScreenProps } from '../root/routes';

/** Joins the lines of each paragraph, which licence files wrap at 80 columns. */
function unwrapParagraphs(text: string): string {
  return text.replace(/(\S) *\r?\n *(?=\S)/g, '$1 ');
}

export function LicencesScreen({ navigation }: RootScreenProps<'Licences'>): ReactNode {
  const [selected, setSelected] = useState<(typeof licences)[number]>();
  return (
    <DetailScreen title="Licences" onBack={navigation.goBack}>
      <FlashList
        data={licences}
        keyExtractor={({ name }) => name}
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <ListRow label={item.name} description={item.licence} onPress={() => setSelected(item)} />
        )}
      />
      {selected && (
        <Sheet
          title={selected.name}
          subtitle={selected.licence}
          onClose={() => setSelected(undefined)}
        >
          <Text variant="caption">{unwrapParagraphs(selected.text)}</Text>
        </Sheet>
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: SPACING.lg } });
