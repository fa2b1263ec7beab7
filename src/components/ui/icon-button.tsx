import { Pressable } from 'react-native';
import { tv } from 'tailwind-variants';

import { usePalette } from '@/hooks/use-theme';

import type { Glyph } from './icon';

const iconButton = tv({
  base: 'h-12 w-12 items-center justify-center rounded-full active:opacity-60',
  variants: { disabled: { true: 'opacity-40' } },
});

interface Props {
  icon: Glyph;
  label: string;
  onPress: () => void;
  color?: string;
  size?: number;
  disabled?: boolean;
  className?: string;
}

export function IconButton(props: Props) {
  const { icon: Drawing, label, onPress, color, size = 24, disabled = false, className } = props;
  const palette = usePalette();

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={iconButton({ disabled, className })}
    >
      <Drawing size={size} color={color ?? palette.ink} />
    </Pressable>
  );
}
