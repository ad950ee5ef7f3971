import {
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../constants/theme';
import { createStylesHook } from '../hooks/createStylesHook';
import { IsSheetOpeningContext } from '../hooks/useAutoFocus';
import { SheetContext } from '../hooks/useDiscardGuard';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { AppText } from './AppText';
import { ConfirmPrompt } from './ConfirmPrompt';
import { IconButton } from './IconButton';
import { SheetContainer } from './SheetContainer';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetDecorations';

/**
 * Ignores updates to `children` while closed. An update that lands as the closing animation ends
 * puts the content back into the library's portal, where nothing removes it.
 */
const FrozenWhileClosed = memo(
  function FrozenWhileClosed({ children }: Pick<SheetProps, 'isOpen' | 'children'>) {
    return children;
  },
  (previous, next) => !previous.isOpen && !next.isOpen,
);

interface SheetProps {
  isOpen: boolean;
  /** Called when the user closes the sheet, and not when `isOpen` turns false. */
  onClose: () => void;
  title: string;
  /** Keep an input's state inside `children`: state held outside the sheet drops keystrokes. */
  children: ReactNode;
}

export function Sheet({ isOpen, onClose, title, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  const hasUnsavedTextRef = useRef(false);
  const [isOpening, setIsOpening] = useState(true);
  const [hasUnsavedText, setHasUnsavedText] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  function handleDismiss() {
    setIsOpening(true);
    setIsConfirmingDiscard(false);
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  function requestClose() {
    Keyboard.dismiss();
    if (hasUnsavedText) setIsConfirmingDiscard(!isConfirmingDiscard);
    else onClose();
  }

  useHardwareBack(isOpen, requestClose);

  const reportUnsavedText = useCallback((hasText: boolean) => {
    hasUnsavedTextRef.current = hasText;
    setHasUnsavedText(hasText);
  }, []);

  // The library renders the backdrop through a portal, a render late, so a tap reads the ref.
  const renderBackdrop = useCallback((backdropProps: BottomSheetBackdropProps) => {
    function handleBackdropPress() {
      Keyboard.dismiss();
      if (!hasUnsavedTextRef.current) modalRef.current?.dismiss();
    }
    return <SheetBackdrop {...backdropProps} onPress={handleBackdropPress} />;
  }, []);

  return (
    <FrozenWhileClosed isOpen={isOpen}>
      <BottomSheetModal
        ref={modalRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        containerComponent={SheetContainer}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        stackBehavior="push"
        topInset={insets.top + SPACING.sm}
        enablePanDownToClose={!hasUnsavedText}
        keyboardBlurBehavior="restore"
        backdropComponent={renderBackdrop}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
        style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
        onChange={() => setIsOpening(false)}
        onDismiss={handleDismiss}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            onAccessibilityEscape={requestClose}
            style={[
              styles.content,
              !isOpen && styles.closing,
              { paddingBottom: insets.bottom + SPACING.lg },
            ]}
          >
            <View style={styles.header}>
              <AppText variant="title" role="heading" style={styles.title}>
                {isConfirmingDiscard ? 'Discard what you typed?' : title}
              </AppText>
              <IconButton icon={X} label="Close" onPress={requestClose} />
            </View>
            {isConfirmingDiscard && (
              <ConfirmPrompt
                message="It hasn't been saved."
                confirmLabel="Discard"
                cancelLabel="Keep editing"
                onConfirm={onClose}
                onCancel={() => setIsConfirmingDiscard(false)}
              />
            )}
            <View style={isConfirmingDiscard ? styles.hidden : styles.body}>
              <SheetContext value={reportUnsavedText}>
                <IsSheetOpeningContext value={isOpening}>{children}</IsSheetOpeningContext>
              </SheetContext>
            </View>
          </View>
        </BottomSheetScrollView>
      </BottomSheetModal>
    </FrozenWhileClosed>
  );
}

const useStyles = createStylesHook((colors) => ({
  background: {
    backgroundColor: colors.background,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
  handle: { width: 36, backgroundColor: colors.border },
  content: { paddingHorizontal: SPACING.lg, gap: SPACING.sm },
  // A second tap must not repeat an action while the sheet slides away.
  closing: { pointerEvents: 'none' },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.sm },
  title: { flex: 1, marginVertical: SPACING.xs },
  body: { gap: SPACING.lg },
  hidden: { display: 'none' },
}));
