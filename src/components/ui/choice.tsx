import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { tv } from 'tailwind-variants';

import { haptics } from '@/device/haptics';

import { Icon } from './icon';
import { Check } from './icons';
import { Labelled } from './label';
import { Text } from './text';

// The tick takes its room from the padding, so choosing one never moves its neighbours.
const choice = tv({
  base: 'min-h-12 max-w-full grow flex-row items-center justify-center gap-1 rounded-xl border py-2 active:opacity-70',
  variants: {
    isChosen: { true: 'border-primary bg-primary px-2', false: 'border-edge bg-card px-[18px]' },
  },
});

interface Props {
  role: 'radio' | 'checkbox';
  label: string;
  isChosen: boolean;
  onPress: () => void;
}

export function Choice({ role, label, isChosen, onPress }: Props) {
  function choose() {
    haptics.selection();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-checked={isChosen}
      onPress={choose}
      className={choice({ isChosen })}
    >
      {isChosen && <Icon as={Check} size={16} color="on-primary" strokeWidth={3} />}
      <Text
        className={`shrink text-center font-medium ${isChosen ? 'text-on-primary' : 'text-ink'}`}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export const ChoiceGroup = ({ label, children }: { label: string; children: ReactNode[] }) =>
  children.length > 0 && (
    <Labelled label={label}>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </Labelled>
  );
