import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { type ReactNode, useRef, useState } from 'react';
import { type NativeScrollEvent, ScrollView, StyleSheet } from 'react-native';
import { IconButton, SPACING } from '../../../components';
import { useConversation } from '../../hooks/useTextModes';
import { getModeFamily, type TextMode } from '../../services/modes/text/modem';
import { TranscriptEntry } from './TranscriptEntry';

const END_TOLERANCE = 24;

/** Follows the newest text, except while the operator has scrolled back. */
export function Transcript({ mode }: { mode: TextMode }): ReactNode {
  const family = getModeFamily(mode);
  const entries = useConversation(family, (state) => state.entries);
  const receivingId = useConversation(family, (state) => state.receivingId);
  const scrollRef = useRef<ScrollView>(null);
  const previousOffsetRef = useRef(0);
  const [isFollowing, setIsFollowing] = useState(true);

  const scrollToEnd = (): void => scrollRef.current?.scrollToEnd({ animated: false });
  const handleResize = (): void => {
    if (isFollowing) scrollToEnd();
  };
  const handleScroll = ({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void => {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceToEnd < END_TOLERANCE) setIsFollowing(true);
    else if (contentOffset.y < previousOffsetRef.current) setIsFollowing(false);
    previousOffsetRef.current = contentOffset.y;
  };

  return (
    <>
      <ScrollView
        ref={scrollRef}
        aria-label="Received and sent text"
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        contentContainerStyle={styles.content}
        onContentSizeChange={handleResize}
        onLayout={handleResize}
        onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
      >
        {entries.map((entry) => (
          <TranscriptEntry
            key={entry.id}
            mode={mode}
            entry={entry}
            isReceiving={entry.id === receivingId}
          />
        ))}
      </ScrollView>
      {!isFollowing && (
        <IconButton
          label="Go to the newest text"
          icon={ArrowDown}
          color="accent"
          onPress={scrollToEnd}
          style={styles.endButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  endButton: { position: 'absolute', right: SPACING.lg, bottom: SPACING.sm },
});
