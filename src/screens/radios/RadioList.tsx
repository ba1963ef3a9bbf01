import { type ReactNode, useRef } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACING, useLayoutSize } from '../../../components';
import { useConnection } from '../../hooks/useConnection';
import type { RadioProfile } from '../../services/radio/RadioProfile';
import { RadioCard } from './RadioCard';

/** A card grows to show its progress or failure, so the list scrolls to keep that card in view. */
export function RadioList({ profiles }: { profiles: readonly RadioProfile[] }): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const [viewport, handleLayout] = useLayoutSize();
  const isMotionReduced = useReducedMotion();
  const activeProfileId = useConnection(
    ({ profile, failure }) => profile?.id ?? failure?.profileId,
  );

  const scrollIntoView = ({ y, height }: LayoutRectangle): void => {
    // A card that is taller than the viewport shows its end, which holds the remedy.
    const offset = y + height + SPACING.sm - viewport.height;
    if (viewport.height > 0 && offset > scrollOffset.current) {
      scrollView.current?.scrollTo({ y: offset, animated: !isMotionReduced });
    }
  };

  return (
    <ScrollView
      ref={scrollView}
      contentContainerStyle={styles.content}
      scrollEventThrottle={16}
      onLayout={handleLayout}
      onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
    >
      {profiles.map((profile) => (
        <View
          key={profile.id}
          onLayout={({ nativeEvent }) => {
            if (profile.id === activeProfileId) scrollIntoView(nativeEvent.layout);
          }}
        >
          <RadioCard profile={profile} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
});
