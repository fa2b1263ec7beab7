import type { ReactNode } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';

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
    <Path d="M12 10.5C7.5 8.8 5 6.8 5 4.6 5 2.9 8 2 12 2s7 .9 7 2.6c0 2.2-2.5 4.2-7 5.9" />
    <Circle cx="12" cy="16.25" r="5.75" />
    <Path d="M12 14.25v4M10 16.25h4" />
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

/** A cord with its triangular handle, to be pulled down. */
export const PullCord = (props: GlyphProps) => (
  <Drawing {...props}>
    <Path d="M9 2v11" />
    <Path d="m9 13 6 9H3z" />
    <Path d="M19 4v9m-3-3 3 3 3-3" />
  </Drawing>
);

/** Someone going over backwards, above the floor. */
export const Fall = (props: GlyphProps) => (
  <Drawing {...props}>
    <Circle cx="4.5" cy="6" r="2" />
    <Path d="m7.5 10.5 5 6 4-5.5 5-.5" />
    <Path d="m12.5 16.5 5-1L21 18" />
    <Path d="M12.5 3 12 7.5l-4.5 3L4 16" />
    <Path d="M2 22h20" />
  </Drawing>
);

/** An arched window on its sill. */
export const Window = (props: GlyphProps) => (
  <Drawing {...props}>
    <Path d="M5 21V10a7 7 0 0 1 14 0v11M12 3v18M5 12h14M2 21h20" />
  </Drawing>
);
