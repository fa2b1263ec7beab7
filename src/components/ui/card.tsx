import { View, type ViewProps } from 'react-native';
import { tv } from 'tailwind-variants';

const card = tv({ base: 'overflow-hidden rounded-2xl border border-line bg-card' });

export const Card = ({ className, ...props }: ViewProps) => (
  <View className={card({ className })} {...props} />
);

const slice = tv({
  base: 'overflow-hidden border-x border-b border-line bg-card',
  variants: {
    // Android draws none of a clipped view's children once a border width is removed, not zeroed.
    isFirst: { true: 'rounded-t-2xl border-t', false: 'border-t-0' },
    isLast: { true: 'rounded-b-2xl' },
  },
});

interface SliceProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's share of a card, for a list that draws its rows one by one. */
export const CardSlice = ({ isFirst, isLast, ...props }: SliceProps) => (
  <View className={slice({ isFirst, isLast })} {...props} />
);
