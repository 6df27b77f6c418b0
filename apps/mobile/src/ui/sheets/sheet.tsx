import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore, type StoreApi } from 'zustand';
import { IconButton } from '../button';
import { IsInSheetContext } from '../input';
import { Column, Row } from '../layout';
import { Text } from '../text';
import { RADII, SCREEN_MARGIN } from '../theme/metrics';
import { createStyles } from '../theme/theme';
import { hideToast } from '../toast';
import { useBackHandler } from '../use-back-handler';

export interface SheetProps {
  title: string;
  subtitle?: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

/** Keeps VoiceOver inside the sheet. */
function ModalContainer({ children }: { children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

interface SheetContentProps {
  label: string;
  isOpenStore: StoreApi<boolean>;
  children: ReactNode;
}

/** The portal keeps this mounted while the sheet closes. It then ignores touches, so that a double tap acts once. */
function SheetContent({ label, isOpenStore, children }: SheetContentProps): ReactNode {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + 8, SCREEN_MARGIN);
  const isOpen = useStore(isOpenStore);
  return (
    <Column
      role="dialog"
      aria-label={label}
      gap={12}
      style={[styles.content, { paddingBottom }, !isOpen && styles.closingContent]}
    >
      <IsInSheetContext value>{children}</IsInSheetContext>
    </Column>
  );
}

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet … />}`.
 * Its children render in a portal, so they see only the contexts above the account's navigator.
 */
export function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const [isOpenStore] = useState(() => createStore<boolean>(() => false));
  useBackHandler(onClose);
  useEffect(() => {
    // An earlier toast would cover the sheet's controls.
    hideToast();
    modalRef.current?.present();
    isOpenStore.setState(true);
    return () => {
      isOpenStore.setState(false);
      Keyboard.dismiss();
    };
  }, [isOpenStore]);

  function handleDismiss(): void {
    // The modal also reports the exit animation that follows an unmount.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      topInset={insets.top}
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.handleIndicator}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" showsVerticalScrollIndicator={false}>
        <SheetContent label={title} isOpenStore={isOpenStore}>
          <Row gap={12}>
            <Column fill>
              <Text role="heading" variant={subtitle === undefined ? 'title1' : 'title2'}>
                {title}
              </Text>
              {subtitle !== undefined && (
                <Text variant="footnote" color="textSecondary">
                  {subtitle}
                </Text>
              )}
            </Column>
            <IconButton icon={X} iconSize={20} label="Close" background="surfaceRaised" onPress={onClose} />
          </Row>
          {children}
        </SheetContent>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStyles((colors) => ({
  container: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.scrim },
  background: { backgroundColor: colors.surface, borderRadius: RADII.sheet },
  handle: { paddingTop: 8, paddingBottom: 6 },
  handleIndicator: { width: 36, height: 5, backgroundColor: colors.borderStrong },
  content: { paddingHorizontal: SCREEN_MARGIN },
  closingContent: { pointerEvents: 'none' },
}));
