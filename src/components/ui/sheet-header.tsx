import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Text } from './text';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function SheetHeader({ title, subtitle, leading, trailing }: Props) {
  useAnnouncement(title);

  return (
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
}
