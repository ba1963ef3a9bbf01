import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';
import { createStyles } from './theme';
import { MAX_CONTENT_WIDTH, SPACING, TOUCH_TARGET_SIZE } from './tokens';

interface ScreenProps {
  title: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  children: ReactNode;
}

interface DetailScreenProps extends ScreenProps {
  onBack: () => void;
  /** Stays at the bottom, for the main action. */
  footer?: ReactNode;
}

function SafeColumn({
  hasBottomInset,
  children,
}: {
  hasBottomInset?: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const padding = {
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
    paddingBottom: hasBottomInset ? bottom : 0,
  };
  return (
    <View style={[styles.screen, padding]}>
      <View style={styles.column}>{children}</View>
    </View>
  );
}

/** The first screen of a bottom tab, with a large title. */
export function Screen({ title, actions, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <SafeColumn>
      <Row style={styles.header}>
        <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {actions}
      </Row>
      {children}
    </SafeColumn>
  );
}

/** A screen that covers the bottom tabs, with a back button. */
export function DetailScreen({
  title,
  actions,
  onBack,
  footer,
  children,
}: DetailScreenProps): ReactNode {
  const styles = useStyles();
  return (
    <SafeColumn hasBottomInset>
      <Row style={styles.detailHeader}>
        <IconButton label="Back" icon={ChevronLeft} shape="plain" onPress={onBack} />
        <Text
          role="heading"
          variant="subheading"
          align="center"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        <Row gap="none" style={styles.detailActions}>
          {actions}
        </Row>
      </Row>
      {children}
      {footer !== undefined && <Column style={styles.footer}>{footer}</Column>}
    </SafeColumn>
  );
}

/** The padded, scrolling body of a screen. It keeps the focused field above the keyboard. */
export function ScrollContent({ children }: { children: ReactNode }): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={2 * SPACING.xl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useStyles().scrollContent}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  header: { minHeight: 60, paddingHorizontal: SPACING.lg },
  title: { flex: 1 },
  detailHeader: { padding: SPACING.xs },
  detailActions: { minWidth: TOUCH_TARGET_SIZE },
  footer: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  scrollContent: {
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
}));
