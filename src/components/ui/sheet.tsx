import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, TextInput, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CloseSheetContext } from './sheet-context';

const MARGIN = 16;
const ROOM_FOR_LABEL = 40;

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});

// The library's own background and handle are stops for a screen reader, and do nothing there.
const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View className="rounded-t-3xl bg-card" style={style} />
);
const Handle = () => <View className="my-2.5 h-[5px] w-10 self-center rounded-full bg-edge" />;

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.close')}
    />
  );
}

function Body({ onEscape, children }: { onEscape: () => void; children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  const scrollView = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);

  // When the keyboard takes its room, the field in use and the button after it stay in sight.
  function scrollToFieldInUse() {
    if (!content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top) =>
      scrollView.current?.scrollTo({ y: top - ROOM_FOR_LABEL, animated: false }),
    );
  }

  return (
    <BottomSheetScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      onLayout={scrollToFieldInUse}
    >
      <View
        ref={content}
        collapsable={false}
        className="gap-4 px-4"
        style={{ paddingBottom: bottom + MARGIN }}
        onAccessibilityEscape={onEscape}
      >
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

export function Sheet({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  return (
    <Animated.View style={styles.layer} exiting={FadeOut.duration(150)}>
      <BottomSheet
        // Left accessible, the sheet would be one element and VoiceOver could not reach inside it.
        accessible={false}
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        topInset={insets.top + MARGIN}
        onClose={onClose}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        handleComponent={Handle}
      >
        <Body onEscape={onClose}>
          <CloseSheetContext value={onClose}>{children}</CloseSheetContext>
        </Body>
      </BottomSheet>
    </Animated.View>
  );
}
