import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, TextInput, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/hooks/use-theme';

import { CloseSheetContext } from './sheet-context';
import { Text } from './text';

const MARGIN = 16;
const ROOM_FOR_LABEL = 40;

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
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  return (
    <Animated.View style={StyleSheet.absoluteFill} exiting={FadeOut.duration(150)}>
      <BottomSheet
        // Left accessible, the sheet would be one element and VoiceOver could not reach inside it.
        accessible={false}
        enablePanDownToClose
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        topInset={insets.top + MARGIN}
        onClose={onClose}
        backdropComponent={Backdrop}
        backgroundStyle={{ backgroundColor: palette.card, borderRadius: 24 }}
        handleIndicatorStyle={{ backgroundColor: palette.edge, width: 40, height: 5 }}
      >
        <Body onEscape={onClose}>
          <CloseSheetContext value={onClose}>{children}</CloseSheetContext>
        </Body>
      </BottomSheet>
    </Animated.View>
  );
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export const SheetHeader = ({ title, subtitle, leading, trailing }: HeaderProps) => (
  <View className="flex-row items-center gap-3.5">
    {leading}
    <View className="flex-1 gap-0.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" className="shrink font-bold text-xl">
          {title}
        </Text>
        {trailing}
      </View>
      {subtitle ? <Text className="text-sm text-muted">{subtitle}</Text> : null}
    </View>
  </View>
);
