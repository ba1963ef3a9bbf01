import { type ReactNode, useContext } from 'react';
import { View } from 'react-native';
import type { ChoiceProps } from './OptionGrid';
import { Text } from './Text';
import { createStyles, SurfaceContext } from './theme';
import { RADIUS, SPACING } from './tokens';
import { Touchable } from './Touchable';

export function SegmentedControl<TValue>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<TValue>): ReactNode {
  const styles = useStyles();
  const isOnScreen = useContext(SurfaceContext) === 'screen';
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isOnScreen && styles.trackOnScreen]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            isDisabled={option.isDisabled}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
            >
              {option.label}
            </Text>
            {option.description !== undefined && (
              <Text variant="micro" color="textSecondary" align="center">
                {option.description}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADIUS.field,
    backgroundColor: colors.background,
  },
  trackOnScreen: { backgroundColor: colors.surface },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 36,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.field - SPACING.xs,
  },
  selected: { backgroundColor: colors.surfaceRaised },
}));
