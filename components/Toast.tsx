import { createContext, type ReactNode, useCallback, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon';
import { SEVERITIES, type Severity } from './Notice';
import { Text } from './Text';
import { createStyles } from './theme';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, TRANSITION_MS, withOpacity } from './tokens';

const BASE_DURATION_MS = 2_000;
const DURATION_PER_CHARACTER_MS = 45;
/** Clears a screen's header and the frequency, and stays above the keyboard. */
const TOP_OFFSET = 184;

type ShowToast = (message: string, severity?: Severity) => void;

const ToastContext = createContext<ShowToast | undefined>(undefined);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider');
  return showToast;
}

/** Shows one message at a time. It never takes a touch. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; severity: Severity }>();
  const showToast = useCallback<ShowToast>(
    (message, severity = 'success') => setToast({ message, severity }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = BASE_DURATION_MS + DURATION_PER_CHARACTER_MS * toast.message.length;
    const timer = setTimeout(() => setToast(undefined), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.container, { top: insets.top + TOP_OFFSET }]}>
          <Animated.View
            key={toast.message}
            role="status"
            entering={FadeIn.duration(TRANSITION_MS)}
            style={styles.toast}
          >
            <Icon
              glyph={SEVERITIES[toast.severity].icon}
              color={SEVERITIES[toast.severity].color}
            />
            <Text weight="medium" style={styles.message}>
              {toast.message}
            </Text>
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStyles((colors) => ({
  container: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexShrink: 1,
    maxWidth: MAX_CONTENT_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${withOpacity(colors.scrim, 0.3)}`,
  },
  message: { flexShrink: 1 },
}));
