import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon, type IconGlyph } from './Icon';
import { Column } from './layout';
import { Text } from './Text';
import { createStyles } from './theme';
import { type ColorName, RADIUS, SPACING, TRANSITION_MS } from './tokens';
import { Touchable } from './Touchable';

const SWITCH_TRAVEL = 20;

interface RowContentProps {
  label: string;
  description?: string;
  icon?: IconGlyph;
  color?: ColorName;
}

interface ListRowProps extends RowContentProps {
  value?: string;
  isDisabled?: boolean;
  /** Without it, the row only displays its value. */
  onPress?: () => void;
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
}

function RowContent({ label, description, icon, color }: RowContentProps): ReactNode {
  return (
    <>
      {icon && <Icon glyph={icon} color={color ?? 'textSecondary'} />}
      <Column gap="none" isFlexible>
        <Text color={color}>{label}</Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </Column>
    </>
  );
}

export function ListRow({ value, isDisabled, onPress, ...contentProps }: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      <RowContent {...contentProps} />
      {value !== undefined && (
        <Text color="textSecondary" align="right" style={styles.value}>
          {value}
        </Text>
      )}
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  const label = value === undefined ? contentProps.label : `${contentProps.label}: ${value}`;
  return (
    <Touchable
      label={label}
      accessibilityHint={contentProps.description}
      isDisabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
      <Icon glyph={ChevronRight} color="textSecondary" size={18} />
    </Touchable>
  );
}

export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...contentProps
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? SWITCH_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));
  return (
    <Touchable
      role="switch"
      label={contentProps.label}
      accessibilityHint={contentProps.description}
      aria-checked={isOn}
      isDisabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowContent {...contentProps} />
      <View style={[styles.switchTrack, isOn && styles.switchTrackOn]}>
        <Animated.View style={[styles.switchThumb, isOn && styles.switchThumbOn, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  value: { maxWidth: '50%' },
  switchTrack: {
    width: 48,
    padding: SPACING.xs,
    borderRadius: RADIUS.round,
    backgroundColor: colors.border,
  },
  switchTrackOn: { backgroundColor: colors.primaryFill },
  switchThumb: {
    width: 20,
    height: 20,
    borderRadius: RADIUS.round,
    backgroundColor: colors.textSecondary,
  },
  switchThumbOn: { backgroundColor: colors.onPrimaryFill },
}));
