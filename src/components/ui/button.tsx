import { ActivityIndicator, Pressable } from 'react-native';
import { tv } from 'tailwind-variants';

import { usePalette } from '@/hooks/use-theme';

import { type Glyph, Icon } from './icon';
import { Text } from './text';

const button = tv({
  base: 'flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 active:opacity-70',
  variants: {
    variant: {
      primary: 'bg-primary',
      danger: 'bg-danger',
      outline: 'border border-edge bg-card',
      dangerOutline: 'border border-line bg-card',
      quiet: '',
    },
    size: { regular: 'min-h-12', main: 'min-h-14' },
    disabled: { true: 'opacity-40' },
  },
});

const INK = {
  primary: 'on-primary',
  danger: 'white',
  outline: 'ink',
  dangerOutline: 'danger-ink',
  quiet: 'ink',
} as const;

interface Props {
  label: string;
  onPress: () => void;
  icon?: Glyph;
  variant?: keyof typeof INK;
  size?: 'regular' | 'main';
  disabled?: boolean;
  busy?: boolean;
  className?: string;
}

export function Button(props: Props) {
  const { label, onPress, icon, variant = 'primary', size = 'regular' } = props;
  const { disabled = false, busy = false, className } = props;
  const color = usePalette()[INK[variant]];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={button({ variant, size, disabled, className })}
    >
      {busy ? <ActivityIndicator color={color} /> : icon && <Icon as={icon} color={INK[variant]} />}
      <Text
        className={`shrink text-center font-semibold ${size === 'main' ? 'text-lg' : 'text-base'}`}
        style={{ color }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
