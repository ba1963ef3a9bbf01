import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  createStyles,
  getAdjustableProps,
  RADIUS,
  Text,
  Touchable,
  useLayoutSize,
} from '../../components';
import { useRadioState } from '../hooks/useRadioState';
import { useServices } from '../hooks/useServices';
import { useTuningStepHz } from '../hooks/useTuning';
import { formatFrequency } from './format';

/** Advance widths of Inter's tabular figures, as fractions of the font size. */
const DIGIT_WIDTH = 0.635;
const POINT_WIDTH = 0.27;
const HERTZ_DIGIT_COUNT = 3;

interface FrequencyDisplayProps {
  isCompact?: boolean;
  onPress: () => void;
}

/** VFO A's frequency, as large as its width allows. The digit of the tuning step is underlined. */
export function FrequencyDisplay({ isCompact, onPress }: FrequencyDisplayProps): ReactNode {
  const styles = useStyles();
  const { tuning } = useServices();
  const frequencyHz = useRadioState((state) => state.frequencyHz);
  const stepExponent = Math.floor(Math.log10(useTuningStepHz()));
  const [{ width }, handleLayout] = useLayoutSize();

  const text = formatFrequency(frequencyHz);
  const textWidth = (text.length - 2) * DIGIT_WIDTH + 2 * POINT_WIDTH;
  const maxFontSize = isCompact ? 26 : 44;
  const fontSize = width > 0 ? Math.min(maxFontSize, width / textWidth) : maxFontSize;
  const stepIndex = text.length - 1 - stepExponent - Math.floor(stepExponent / 3);

  return (
    <Touchable
      {...getAdjustableProps('Frequency', `${frequencyHz / 1e6} MHz`, (direction) =>
        tuning.tuneBySteps(direction),
      )}
      label="Frequency"
      accessibilityHint="Opens the keypad"
      hitSlop={{ top: 6, bottom: 6 }}
      onLayout={handleLayout}
      onPress={onPress}
      style={styles.row}
    >
      {Array.from(text, (character, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            { width: fontSize * (character === '.' ? POINT_WIDTH : DIGIT_WIDTH) },
          ]}
        >
          <Text
            variant="display"
            isTabular
            allowFontScaling={false}
            color={
              !isCompact && (character === '.' || index >= text.length - HERTZ_DIGIT_COUNT)
                ? 'textSecondary'
                : 'text'
            }
            style={[styles.character, { fontSize, lineHeight: maxFontSize + 6, width: fontSize }]}
          >
            {frequencyHz === 0 && character !== '.' ? '–' : character}
          </Text>
          {!isCompact && index === stepIndex && <View style={styles.stepMarker} />}
        </View>
      ))}
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: { flex: 1, minWidth: 0, flexDirection: 'row' },
  cell: { alignItems: 'center' },
  character: { textAlign: 'center' },
  stepMarker: {
    position: 'absolute',
    left: 1,
    right: 1,
    bottom: 0,
    height: 2,
    borderRadius: RADIUS.round,
    backgroundColor: colors.accent,
  },
}));
