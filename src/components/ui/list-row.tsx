import { Children, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useHasLargeText } from '@/hooks/use-has-large-text';

import { Card } from './card';
import { type Glyph, Icon } from './icon';
import { SectionHeading } from './label';
import { SplitLine } from './split-line';
import { Text } from './text';

interface Props {
  icon: Glyph;
  title: string;
  subtitle?: string;
  /** The row's present value, in grey at its end. */
  value?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  role?: 'button' | 'switch' | 'radio';
  isChecked?: boolean;
}

const ROW = 'min-h-14 flex-row items-center gap-3 px-3.5 py-2';

export function ListRow(props: Props) {
  const { icon, title, subtitle, value, trailing, onPress, role = 'button', isChecked } = props;
  const hasRoomForIcon = !useHasLargeText();

  const content = (
    <>
      {hasRoomForIcon && (
        <View className="h-9 w-9 items-center justify-center rounded-xl bg-background">
          <Icon as={icon} />
        </View>
      )}
      <View className="flex-1">
        <SplitLine aside={value}>
          <Text className="shrink font-medium">{title}</Text>
        </SplitLine>
        {subtitle ? <Text className="text-sm text-muted">{subtitle}</Text> : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      onPress={() => onPress()}
      className={`${ROW} active:bg-line`}
    >
      {content}
    </Pressable>
  );
}

/** Rows on one card, with a line between each two. */
export const RowGroup = ({ title, children }: { title?: string; children: ReactNode }) => (
  <View>
    {title ? <SectionHeading>{title}</SectionHeading> : null}
    <Card>
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={index > 0 ? 'border-t border-line' : ''}>
          {row}
        </View>
      ))}
    </Card>
  </View>
);
