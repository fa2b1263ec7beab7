import { useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { palettes, type Scheme } from '@/theme/palettes';
import { personColors } from '@/theme/person-colors';
import { typeColors } from '@/theme/type-colors';

export const useScheme = (): Scheme => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const usePalette = () => palettes[useScheme()];

export function useTypeColors(colorHex: string) {
  const scheme = useScheme();
  return useMemo(() => typeColors(colorHex, scheme), [colorHex, scheme]);
}

/** Someone who has left the directory is grey. */
export function usePersonColors(colorHex = palettes.light.muted) {
  const scheme = useScheme();
  return useMemo(() => personColors(colorHex, scheme), [colorHex, scheme]);
}
