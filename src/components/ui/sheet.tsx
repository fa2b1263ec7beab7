import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/hooks/use-theme';

import { CloseSheetContext } from './sheet-context';
import { Text } from './text';

const MARGIN = 16;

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
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            className="gap-4 px-4"
            style={{ paddingBottom: insets.bottom + MARGIN }}
            onAccessibilityEscape={onClose}
          >
            <CloseSheetContext value={onClose}>{children}</CloseSheetContext>
          </View>
        </BottomSheetScrollView>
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
