import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { type ReactNode, useRef, useState } from 'react';
import { Chip, createStyles, SPACING } from '../../../components';

const FOLLOW_THRESHOLD = 40;

/** At the top it shows new items as they arrive. Scrolled down, it keeps its position instead. */
export function NewestFirstList<TItem>(props: FlashListProps<TItem>): ReactNode {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<TItem>>(null);
  const [isFollowing, setIsFollowing] = useState(true);
  return (
    <>
      <FlashList
        {...props}
        ref={listRef}
        maintainVisibleContentPosition={{ disabled: isFollowing }}
        onScroll={({ nativeEvent }) =>
          setIsFollowing(nativeEvent.contentOffset.y < FOLLOW_THRESHOLD)
        }
      />
      {!isFollowing && (
        <Chip
          label="Newest"
          icon={ArrowUp}
          color="accent"
          onPress={() => listRef.current?.scrollToOffset({ offset: 0, animated: false })}
          style={styles.chip}
        />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    position: 'absolute',
    top: SPACING.xs,
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
