import { join } from 'node:path';

// @ts-expect-error NativeWind ships this preset with an empty declaration file.
import nativewind from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { palettes } from './src/theme/palettes';

const colors = Object.fromEntries(
  Object.keys(palettes.light).map((token) => [token, `var(--${token})`]),
);

export default {
  content: [join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [nativewind],
  // Each weight of Inter is a font of its own, so `font-bold` names a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontFamily: {
      normal: 'Inter_400Regular',
      medium: 'Inter_500Medium',
      semibold: 'Inter_600SemiBold',
      bold: 'Inter_700Bold',
    },
    fontSize: {
      xs: ['12px', '16px'],
      sm: ['14px', '20px'],
      base: ['16px', '22px'],
      lg: ['17px', '24px'],
      xl: ['20px', '25px'],
      '2xl': ['26px', '32px'],
      '3xl': ['30px', '36px'],
      '4xl': ['40px', '46px'],
    },
    extend: { borderRadius: { xl: '12px', '2xl': '14px', '3xl': '24px' } },
  },
} satisfies Config;
