import debounce from 'lodash.debounce';
import ArrowDownWideNarrow from 'lucide-react-native/icons/arrow-down-wide-narrow';
import ArrowUpNarrowWide from 'lucide-react-native/icons/arrow-up-narrow-wide';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field, Icon, IconButton, Row, SPACING, useDisclosure } from '../../../components';
import type { QsoSort } from '../../services/logbook/qsoQuery';
import type { FilterProps } from './filterSheets';
import { formatQsoCount } from './qsoText';
import { SORT_NAMES, SortSheet } from './SortSheet';

const SEARCH_DELAY_MS = 150;

interface SearchFieldProps extends FilterProps {
  totalCount: number;
  sort: QsoSort;
  onSort: (sort: QsoSort) => void;
}

export function SearchField({
  totalCount,
  sort,
  filter,
  onChange,
  onSort,
}: SearchFieldProps): ReactNode {
  const sortSheet = useDisclosure();
  const [text, setText] = useState(filter.searchText ?? '');
  const applySearch = useMemo(() => debounce(onChange, SEARCH_DELAY_MS), [onChange]);
  const changeText = (value: string): void => {
    setText(value);
    applySearch({ searchText: value.trim() || undefined });
  };
  const isDefaultSort = sort.key === 'date' && sort.isDescending;
  return (
    <View style={styles.container}>
      <Field
        label="Search the log"
        isLabelHidden
        placeholder={`Search ${formatQsoCount(totalCount)}`}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={100}
        value={text}
        onChangeText={changeText}
        leading={<Icon glyph={Search} color="textSecondary" size={18} />}
        trailing={
          <Row gap="none">
            {text !== '' && (
              <IconButton
                label="Clear search"
                icon={X}
                shape="plain"
                color="textSecondary"
                onPress={() => changeText('')}
              />
            )}
            <IconButton
              label={`Sort: ${SORT_NAMES[sort.key]}`}
              icon={sort.isDescending ? ArrowDownWideNarrow : ArrowUpNarrowWide}
              shape="plain"
              color={isDefaultSort ? 'textSecondary' : 'accent'}
              onPress={sortSheet.open}
            />
          </Row>
        }
      />
      {sortSheet.isOpen && <SortSheet sort={sort} onChange={onSort} onClose={sortSheet.close} />}
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SPACING.lg } });
