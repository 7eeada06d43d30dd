import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { createContext, useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDismissKey } from '../../services/dismissKey';
import { AppText } from '../display/AppText';
import { IconButton } from '../forms/IconButton';
import { useFocusedInputScroll } from './focusedInputScroll';
import { CONTENT_CLASSES, useBottomMargin } from './ScreenFrame';

const ANIMATION_CONFIG = { duration: 180 };
const TOP_MARGIN = 24;

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

export const IsSheetContext = createContext(false);

/** VoiceOver skips only the siblings of a modal view, so this one covers the whole screen. */
function SheetContainer({ children }) {
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

function SheetBackdrop(props) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  );
}

function SheetBackground() {
  return <View className="absolute inset-0 rounded-t-dialog bg-background" />;
}

function SheetHandle() {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-muted/40" />;
}

/** A bottom sheet that is open while mounted: `{isOpen ? <Sheet onClose={close} /> : null}`. */
export function Sheet({ title, onClose, children }) {
  const { t } = useTranslation();
  const modalRef = useRef(null);
  const presentedModalRef = useRef(null);
  const insets = useSafeAreaInsets();
  const paddingBottom = useBottomMargin();
  const { ref: scrollRef } = useFocusedInputScroll();
  // The sheet renders in a portal, outside its screen's navigation context.
  const navigation = useContext(NavigationContext);
  useDismissKey(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    presentedModalRef.current = modalRef.current;
    modalRef.current.present();
  }, []);

  // The portal is above the navigator, so an open sheet would cover the next screen.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  // The library still opens a sheet that unmounted before its animation began.
  function dismissIfUnmounted(snapIndex) {
    if (snapIndex >= 0 && !modalRef.current) presentedModalRef.current.dismiss();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // The library also reports a dismissal after unmount, when another sheet may be open.
      onDismiss={() => modalRef.current && onClose()}
      onChange={dismissIfUnmounted}
      stackBehavior="push"
      topInset={insets.top + TOP_MARGIN}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBlurBehavior="restore"
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    >
      <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={() => onClose()}
          className={`${CONTENT_CLASSES} gap-4`}
          style={{ paddingBottom }}
        >
          <View className="flex-row items-center gap-3">
            <AppText role="heading" variant="heading" className="flex-1">
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <NavigationContext value={navigation}>
            <IsSheetContext value>{children}</IsSheetContext>
          </NavigationContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
