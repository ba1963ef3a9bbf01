import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, SegmentedControl, Sheet, type SheetProps } from '../../../components';
import { useHasParameter } from '../../hooks/useRadioState';
import { RepeaterPage, RitPage, SplitPage } from './offsetPages';
import { NoisePage, RfPage } from './receivePages';

const PAGES = {
  Noise: NoisePage,
  RF: RfPage,
  Split: SplitPage,
  RIT: RitPage,
  Repeater: RepeaterPage,
};
/** Fits every page, so that the page selector stays under the finger. */
const SHEET_CONTENT_HEIGHT = 456;

export type MorePage = keyof typeof PAGES;

/** The controls that have no tile, in pages. */
export function MoreControls({ initialPage = 'Noise' }: { initialPage?: MorePage }): ReactNode {
  const [page, setPage] = useState(initialPage);
  const availability: Partial<Record<MorePage, boolean>> = {
    Split: useHasParameter('isSplit'),
    RIT: useHasParameter('isRitOn'),
  };
  const options = (Object.keys(PAGES) as MorePage[])
    .filter((name) => availability[name] ?? true)
    .map((name) => ({ value: name, label: name }));
  const Page = PAGES[page];
  return (
    <Column>
      <SegmentedControl label="Controls" options={options} value={page} onChange={setPage} />
      <View>
        <Page />
      </View>
    </Column>
  );
}

export function MoreSheet({
  initialPage,
  onClose,
}: SheetProps & { initialPage: MorePage }): ReactNode {
  return (
    <Sheet title="More controls" onClose={onClose}>
      <View style={styles.content}>
        <MoreControls initialPage={initialPage} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ content: { minHeight: SHEET_CONTENT_HEIGHT } });
