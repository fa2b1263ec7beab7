import { Children, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from './card';
import { type Glyph, Icon } from './icon';
import { SectionHeading } from './label';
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

  const content = (
    <>
      <View className="h-9 w-9 items-center justify-center rounded-xl bg-background">
        <Icon as={icon} />
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text className="shrink font-medium">{title}</Text>
          {value ? <Text className="shrink text-sm text-muted">{value}</Text> : null}
        </View>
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
