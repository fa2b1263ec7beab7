import { Text as NativeText, type TextProps } from 'react-native';
import { tv } from 'tailwind-variants';

const text = tv({ base: 'font-normal text-base text-ink' });

/** How far text may grow in bars that have to leave room for the screen itself. */
export const BAR_TEXT_SCALE = 1.3;

interface Props extends TextProps {
  /** Digits of one width, so that a running timer does not jitter. */
  tabular?: boolean;
}

export const Text = ({ className, tabular, style, ...props }: Props) => (
  <NativeText
    maxFontSizeMultiplier={2}
    className={text({ className })}
    style={[tabular && { fontVariant: ['tabular-nums'] }, style]}
    {...props}
  />
);
