import { View } from 'react-native';

import { Avatar } from '@/components/directory/avatar';

import type { Companions } from './use-companions';

/** One person with their presence, or two overlapping for a group. */
export function ThreadAvatar({ companions: { people, users } }: { companions: Companions }) {
  const [first, second] = people;
  if (!first) return null;
  if (!second) return <Avatar person={first} size={46} presence={users[0]?.presence} />;

  return (
    <View className="h-[46px] w-[46px]">
      <View className="absolute -left-0.5 -top-0.5">
        <Avatar person={first} size={30} />
      </View>
      <View className="absolute -bottom-1.5 -right-1.5 rounded-full bg-card p-0.5">
        <Avatar person={second} size={30} />
      </View>
    </View>
  );
}
