import { Text as NativeText, type TextProps, useWindowDimensions } from 'react-native';
import { tv } from 'tailwind-variants';

const text = tv({ base: 'font-normal text-base text-ink' });

/** How far text may grow in bars that have to leave room for the screen itself. */
export const BAR_TEXT_SCALE = 1.3;

interface Props extends TextProps {
  /** Digits of one width, so that a running timer does not jitter. */
  tabular?: boolean;
  maxFontSizeMultiplier?: number;
}

export function Text({ className, tabular, style, maxFontSizeMultiplier = 2, ...props }: Props) {
  // Android caps the letters but not their line height, so past the cap the font's own is used.
  const isCapped = useWindowDimensions().fontScale > maxFontSizeMultiplier;

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      className={text({ className })}
      style={[
        tabular && { fontVariant: ['tabular-nums'] },
        isCapped && { lineHeight: undefined },
        style,
      ]}
      {...props}
    />
  );
}
