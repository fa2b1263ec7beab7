import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useHasLargeText } from '@/hooks/use-has-large-text';

import { Text } from './text';

/** A title with a grey aside at the end of its line, or under it when the phone's text is large. */
export function SplitLine({ aside, children }: { aside?: string; children: ReactNode }) {
  const isStacked = useHasLargeText();
  return (
    <View className={isStacked ? '' : 'flex-row items-baseline justify-between gap-2'}>
      {children}
      {aside ? (
        <Text
          tabular
          className={`text-sm text-muted ${isStacked ? '' : 'max-w-[50%] shrink-0 text-right'}`}
        >
          {aside}
        </Text>
      ) : null}
    </View>
  );
}
