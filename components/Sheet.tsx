import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, useContext, useLayoutEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { Text } from './Text';
import { createStyles, SurfaceContext } from './theme';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, TRANSITION_MS } from './tokens';
import { useBackButton } from './useBackButton';

const ANIMATION = { duration: TRANSITION_MS };

/** Content for the top of every sheet, for a status that no sheet may hide. */
export const SheetBannerContext = createContext<ReactNode>(null);

export interface SheetProps {
  onClose: () => void;
}

interface SheetFrameProps extends SheetProps {
  title: string;
  subtitle?: string;
  /** Shown beside the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

/** A bottom sheet that is open while it is rendered. It fits its content, and scrolls beyond that. */
export function Sheet({
  title,
  subtitle,
  accessory,
  onClose,
  children,
}: SheetFrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const banner = useContext(SheetBannerContext);
  const modalRef = useRef<BottomSheetModal>(null);
  useBackButton(onClose);
  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    // A modal that is only unmounted stays on the screen if it had not finished opening.
    return () => modal?.dismiss();
  }, []);

  // The modal also reports the closing that follows unmounting, when another sheet may be open.
  const handleDismiss = (): void => {
    if (modalRef.current) onClose();
  };

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      animationConfigs={ANIMATION}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      topInset={insets.top + SPACING.sm}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <SurfaceContext value="sheet">
          <Column
            role="dialog"
            aria-modal
            aria-label={title}
            gap="lg"
            style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            {banner}
            <Row align="flex-start">
              <Column gap="xs" isFlexible>
                <Row>
                  <Text role="heading" variant="heading" style={styles.title}>
                    {title}
                  </Text>
                  {accessory}
                </Row>
                {subtitle !== undefined && (
                  <Text variant="caption" color="textSecondary">
                    {subtitle}
                  </Text>
                )}
              </Column>
              <IconButton
                label="Close"
                icon={X}
                shape="plain"
                color="textSecondary"
                onPress={onClose}
                style={styles.closeButton}
              />
            </Row>
            {children}
          </Column>
        </SurfaceContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles((colors) => ({
  background: { backgroundColor: colors.surface, borderRadius: RADIUS.sheet },
  handle: { width: 36, backgroundColor: colors.border },
  content: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  title: { flexShrink: 1 },
  closeButton: { margin: -SPACING.sm },
}));
