import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button, Column, SPACING, Text, useLayoutSize } from '../../../components';
import { useServices } from '../../hooks/useServices';
import { useActivityFrequencyHz } from '../../hooks/useTextModes';
import { getModeFamily, type TextMode } from '../../services/modes/text/modem';
import { formatActivityFrequency } from './formatActivityFrequency';
import { SignalDrawing } from './SignalDrawing';

const MIN_HEIGHT_FOR_TITLE = 150;
const MIN_HEIGHT_FOR_DRAWING = 210;

/** Leaves out its drawing and title where they would push the button out of view. */
export function EmptyTranscript({ mode }: { mode: TextMode }): ReactNode {
  const { textReceiver } = useServices();
  const family = getModeFamily(mode);
  const activityHz = useActivityFrequencyHz(family);
  const [{ height }, handleLayout] = useLayoutSize();
  return (
    <ScrollView onLayout={handleLayout} contentContainerStyle={styles.content}>
      {height >= MIN_HEIGHT_FOR_DRAWING && <SignalDrawing family={family} />}
      <Column gap="xs" style={styles.text}>
        {height >= MIN_HEIGHT_FOR_TITLE && (
          <Text role="heading" variant="subheading" align="center">
            Listening for {mode}
          </Text>
        )}
        <Text variant="caption" color="textSecondary" align="center">
          Tap a signal in the waterfall to read it.
        </Text>
      </Column>
      {activityHz !== undefined && (
        <Button
          label={`Tune to ${formatActivityFrequency(activityHz)} MHz`}
          icon={Crosshair}
          variant="secondary"
          isCompact
          onPress={() => textReceiver.tuneToActivity(family, activityHz)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  text: { paddingHorizontal: SPACING.lg },
});
