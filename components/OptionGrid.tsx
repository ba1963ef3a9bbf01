import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Grid } from './Grid';
import { Text } from './Text';
import { useColors, useControlFill } from './theme';
import { RADIUS, SPACING } from './tokens';
import { Touchable } from './Touchable';

export interface Option<TValue> {
  value: TValue;
  label: string;
  description?: string;
  isDisabled?: boolean;
}

export interface ChoiceProps<TValue> {
  label: string;
  options: readonly Option<TValue>[];
  value: TValue | undefined;
  onChange: (value: TValue) => void;
}

export function OptionGrid<TValue>({
  label,
  options,
  value,
  onChange,
  columnCount,
}: ChoiceProps<TValue> & { columnCount: number }): ReactNode {
  const colors = useColors();
  const backgroundColor = useControlFill();
  return (
    <View role="radiogroup" aria-label={label}>
      <Grid columnCount={columnCount}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.label}
              role="radio"
              label={option.label}
              accessibilityHint={option.description}
              aria-checked={isSelected}
              isDisabled={option.isDisabled}
              onPress={() => onChange(option.value)}
              style={[
                styles.option,
                !option.description && styles.centered,
                { backgroundColor, borderColor: isSelected ? colors.accent : backgroundColor },
              ]}
            >
              <Text weight="semibold" color={isSelected ? 'accent' : 'text'}>
                {option.label}
              </Text>
              {option.description !== undefined && (
                <Text variant="micro" color="textSecondary">
                  {option.description}
                </Text>
              )}
            </Touchable>
          );
        })}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    minHeight: 48,
    justifyContent: 'center',
    padding: SPACING.sm,
    borderWidth: 1.5,
    borderRadius: RADIUS.field,
  },
  centered: { alignItems: 'center', paddingHorizontal: 0 },
});
