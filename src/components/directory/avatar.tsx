import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { usePersonColors } from '@/hooks/use-theme';
import { initials } from '@/lib/words';
import type { Presence } from '@contract/accounts';

const SMALLEST_TEXT = 12;

/** Full, half or hollow, so that presence does not rest on colour alone. */
const DOTS = {
  onDuty: <View className="h-3.5 w-3.5 rounded-full bg-success" />,
  loggedIn: (
    <View className="h-3.5 w-3.5 overflow-hidden rounded-full border-2 border-warning-deep">
      <View className="h-full w-1/2 bg-warning-deep" />
    </View>
  ),
  offline: <View className="h-3.5 w-3.5 rounded-full border-2 border-muted" />,
};

export interface Person {
  displayName: string;
  colorHex?: string;
}

interface Props {
  person: Person;
  size: number;
  presence?: Presence;
}

export function Avatar({ person, size, presence }: Props) {
  const { fill, onFill, outline } = usePersonColors(person.colorHex);

  return (
    <View
      className="items-center justify-center rounded-full border"
      style={{ width: size, height: size, backgroundColor: fill, borderColor: outline }}
    >
      <Text
        aria-hidden
        allowFontScaling={false}
        className="font-semibold"
        style={{ color: onFill, fontSize: Math.max(SMALLEST_TEXT, size * 0.37) }}
      >
        {initials(person.displayName)}
      </Text>
      {presence && (
        <View
          testID={`dot-${presence}`}
          className="absolute -bottom-1 -right-1 rounded-full bg-card p-0.5"
        >
          {DOTS[presence]}
        </View>
      )}
    </View>
  );
}
