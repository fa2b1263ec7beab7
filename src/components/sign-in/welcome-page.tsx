import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Text } from '@/components/ui/text';
import mark from '@assets/images/mark.png';

/** Room under the field in use for its error and the button. */
const ROOM_ABOVE_KEYBOARD = 120;

interface Props {
  subtitle: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The mark and the name above a form: the page of both the sign-in and the lock. */
export function WelcomePage({ subtitle, footer, children }: Props) {
  const { t } = useTranslation();

  return (
    <KeyboardAwareScrollView
      bottomOffset={ROOM_ABOVE_KEYBOARD}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className="w-full max-w-md grow justify-center gap-4 self-center px-6 py-6">
        <View className="mb-4 items-center">
          <Image source={mark} style={{ width: 88, height: 88, borderRadius: 22 }} />
          <Text role="heading" className="mt-4 font-bold text-3xl" maxFontSizeMultiplier={1.5}>
            {t('common.appName')}
          </Text>
          <Text className="text-center text-muted">{subtitle}</Text>
        </View>
        {children}
      </View>
      <View className="px-6 pb-4">{footer}</View>
    </KeyboardAwareScrollView>
  );
}
