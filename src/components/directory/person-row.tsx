import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Check, MessageCircle } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { useMe } from '@/hooks/use-shift';
import { useFacility } from '@/hooks/use-stores';
import { lastSeenText, postText } from '@/lib/people';
import { dotted, spoken } from '@/lib/words';
import type { User } from '@contract/accounts';

import { Avatar } from './avatar';

const Tick = ({ isOn }: { isOn: boolean }) => (
  <View
    className={`h-7 w-7 items-center justify-center rounded-full border-2 ${isOn ? 'border-primary bg-primary' : 'border-muted'}`}
  >
    {isOn && <Icon as={Check} size={16} color="on-primary" strokeWidth={3} />}
  </View>
);

interface Props {
  user: User;
  /** Given only while several people are being chosen. */
  isChosen?: boolean;
  onPress: (user: User) => void;
}

export function PersonRow({ user, isChosen, onPress }: Props) {
  const { t } = useTranslation();
  const isMe = useMe().id === user.id;
  const post = useFacility(({ zones }) => postText(user, zones));
  const lastSeen = useNow((now) => (isMe ? '' : lastSeenText(user, now)));
  const name = isMe ? t('directory.me', { name: user.displayName }) : user.displayName;
  const isChoosing = isChosen !== undefined;

  return (
    <Pressable
      role={isChoosing ? 'checkbox' : 'button'}
      aria-checked={isChosen}
      aria-label={spoken(name, t(`directory.presence.${user.presence}`), post, lastSeen)}
      disabled={isMe}
      onPress={() => onPress(user)}
      className="flex-row items-center gap-3.5 px-3.5 py-2.5 active:bg-line"
    >
      <Avatar person={user} size={46} presence={user.presence} />
      <View className="flex-1">
        <Text className="font-semibold" numberOfLines={2}>
          {name}
        </Text>
        <Text className="text-sm text-muted">{dotted(post, lastSeen)}</Text>
      </View>
      {isChoosing ? (
        <Tick isOn={isChosen} />
      ) : (
        !isMe && <Icon as={MessageCircle} size={22} color="muted" />
      )}
    </Pressable>
  );
}
