import BellRing from 'lucide-react-native/icons/bell-ring';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Column,
  createStyles,
  Icon,
  IconButton,
  MAX_CONTENT_WIDTH,
  RADIUS,
  SPACING,
  Text,
  Touchable,
  TRANSITION_MS,
  withOpacity,
} from '../../../components';
import type { LocalNotification } from '../../services/platform/Notifications';

interface AlertBannerProps {
  notification: LocalNotification;
  onOpen: () => void;
  onDismiss: () => void;
}

export function AlertBanner({ notification, onOpen, onDismiss }: AlertBannerProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { title, body } = notification;
  return (
    <View style={[styles.container, { top: insets.top }]}>
      <Animated.View entering={FadeIn.duration(TRANSITION_MS)} style={styles.banner}>
        <Touchable label={`${title}: ${body}`} onPress={onOpen} style={styles.content}>
          <Icon glyph={BellRing} color="alert" />
          <Column gap="none" isFlexible>
            <Text weight="semibold" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {body}
            </Text>
          </Column>
        </Touchable>
        <IconButton
          label="Dismiss alert"
          icon={X}
          shape="plain"
          color="textSecondary"
          onPress={onDismiss}
        />
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.alert,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${withOpacity(colors.scrim, 0.3)}`,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
}));
