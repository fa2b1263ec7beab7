import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export const Label = ({ children }: { children: string }) => (
  <Text className="font-semibold text-sm text-muted">{children}</Text>
);

export const Labelled = ({ label, children }: { label: string; children: ReactNode }) => (
  <View className="gap-2">
    <Label>{label}</Label>
    {children}
  </View>
);

export const SectionHeading = ({ children }: { children: string }) => (
  <Text role="heading" className="px-1 pb-2 pt-3 font-semibold text-sm text-muted">
    {children}
  </Text>
);
