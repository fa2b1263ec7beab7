import type { ReactNode } from 'react';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

import type { GlyphProps } from '@/components/ui/icon';

/** Lucide's grid and pen, so that these sit among its icons as one family. */
const Drawing = (props: GlyphProps & { children: ReactNode }) => (
  <Svg
    width={props.size}
    height={props.size}
    viewBox="0 0 24 24"
    fill="none"
    stroke={props.color}
    strokeWidth={props.strokeWidth ?? 2}
    strokeLinecap="round"
    strokeLinejoin="round"
  >
    {props.children}
  </Svg>
);

/** A round button hanging from its neck cord. */
export const Pendant = (props: GlyphProps) => (
  <Drawing {...props}>
    <Path d="M4.5 2c0 4.5 3.5 7.5 7.5 7.5s7.5-3 7.5-7.5" />
    <Rect x="7.5" y="9.5" width="9" height="12.5" rx="4.5" />
    <Circle cx="12" cy="16.5" r="1" />
  </Drawing>
);

/** A finger on a button. */
export const CallButton = (props: GlyphProps) => (
  <Drawing {...props}>
    <Path d="M5.3 10.5a5.75 5.75 0 1 1 10.4-1.2" />
    <Path d="M8.5 16.5V8a1.75 1.75 0 0 1 3.5 0v5l5.9 1.2a2.6 2.6 0 0 1 2.1 2.9L19.3 22" />
    <Path d="m8.5 16.5-1.7-1.2a1.7 1.7 0 0 0-2.3 2.4L8 22" />
  </Drawing>
);

/** A cord from the ceiling, with its triangular handle. */
export const PullCord = (props: GlyphProps) => (
  <Drawing {...props}>
    <Path d="M5 2h10M10 2v12" />
    <Path d="m10 14 5 8H5z" />
    <Path d="M19 7v7m-2.5-2.5L19 14l2.5-2.5" />
  </Drawing>
);

/** Someone going over backwards, above the floor. */
export const Fall = (props: GlyphProps) => (
  <Drawing {...props}>
    <Circle cx="5" cy="6.5" r="2" />
    <Path d="m8.5 10.5 4.5 5 4-3.5 4.5 1" />
    <Path d="m13 15.5 5 2.5" />
    <Path d="M12.5 3.5 12 8l-3.5 2.5-3.5 2L4 17" />
    <Path d="M2 22h20" />
  </Drawing>
);

/** An arched window on its sill. */
export const Window = (props: GlyphProps) => (
  <Drawing {...props}>
    <Path d="M5 21V10a7 7 0 0 1 14 0v11M12 3v18M5 12h14M2 21h20" />
  </Drawing>
);
