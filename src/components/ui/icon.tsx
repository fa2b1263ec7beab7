import type { ComponentType } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/use-theme';
import type { ColorToken } from '@/theme/palettes';

export interface GlyphProps {
  size: number;
  color: string;
  strokeWidth?: number;
}

export type Glyph = ComponentType<GlyphProps>;

interface Props {
  as: Glyph;
  size?: number;
  color?: ColorToken;
  strokeWidth?: number;
}

export const Icon = ({ as: Drawing, size = 20, color = 'ink', strokeWidth }: Props) => (
  <View>
    <Drawing size={size} color={usePalette()[color]} strokeWidth={strokeWidth} />
  </View>
);
