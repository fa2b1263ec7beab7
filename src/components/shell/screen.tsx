import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlarmStrip } from '@/components/alarms/alarm-strip';
import { BAR_TEXT_SCALE, Text } from '@/components/ui/text';

import { BackButton } from './back-button';
import { StatusBanners } from './status-banners';

interface Props {
  title: string;
  subtitle?: string;
  /** For a screen that lies over the tabs. */
  hasBack?: boolean;
  leading?: ReactNode;
  actions?: ReactNode;
  /** Off only where the alarms themselves are shown. */
  hasStrip?: boolean;
  children: ReactNode;
}

/** The frame of a signed-in screen: its header, then whatever must not be missed, then itself. */
export function Screen({
  title,
  subtitle,
  hasBack,
  leading,
  actions,
  hasStrip = true,
  children,
}: Props) {
  const { top } = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background">
      <View className="border-b border-line bg-card" style={{ paddingTop: top }}>
        <View
          className={`flex-row items-center gap-2 py-2 pr-4 ${hasBack ? 'pl-1' : 'min-h-[72px] pl-4'}`}
        >
          {hasBack && <BackButton />}
          {leading}
          <View className="flex-1">
            <Text
              role="heading"
              numberOfLines={1}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              className={`font-bold ${hasBack ? 'text-xl' : 'text-2xl'}`}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text
                numberOfLines={2}
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
                className="text-sm text-muted"
              >
                {subtitle}
              </Text>
            ) : null}
          </View>
          {actions}
        </View>
      </View>
      <StatusBanners />
      {hasStrip && <AlarmStrip />}
      {children}
    </View>
  );
}
