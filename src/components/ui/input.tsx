import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { tv } from 'tailwind-variants';

import { usePalette } from '@/hooks/use-theme';

import { type Glyph, Icon } from './icon';
import { useIsInSheet } from './sheet-context';

const frame = tv({
  base: 'min-h-[52px] flex-row items-center gap-2.5 rounded-xl border border-edge bg-card pl-3.5',
  variants: { isFocused: { true: 'border-ink' }, isInvalid: { true: 'border-danger-ink' } },
});

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    maxHeight: 112,
    paddingVertical: 14,
    paddingLeft: 0,
    paddingRight: 14,
    fontFamily: 'Inter_400Regular',
    fontSize: 16,
  },
});

export interface InputProps extends TextInputProps {
  label: string;
  icon?: Glyph;
  trailing?: ReactNode;
  isInvalid?: boolean;
  ref?: (input: unknown) => void;
}

export function Input({ label, icon, trailing, isInvalid, className, ...props }: InputProps) {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet rises with the keyboard only for its own kind of input.
  const Field = useIsInSheet() ? BottomSheetTextInput : TextInput;

  return (
    <View className={frame({ isFocused, isInvalid, className })}>
      {icon && <Icon as={icon} color="muted" />}
      <Field
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={palette.muted}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        {...props}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: palette.ink }, props.style]}
      />
      {trailing}
    </View>
  );
}
