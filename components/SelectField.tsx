import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { useControlFill } from './theme';
import { RADIUS, SPACING } from './tokens';
import { Touchable } from './Touchable';

interface SelectFieldProps {
  label: string;
  value: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Looks like a Field, and opens a picker. */
export function SelectField({ label, value, isDisabled, onPress }: SelectFieldProps): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="caption" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <Touchable
        label={`${label}: ${value}`}
        isDisabled={isDisabled}
        onPress={onPress}
        style={[styles.box, { backgroundColor: useControlFill() }]}
      >
        <Text numberOfLines={1} style={styles.value}>
          {value}
        </Text>
        <Icon glyph={ChevronDown} color="textSecondary" size={18} />
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: 47,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
  },
  value: { flex: 1 },
});
