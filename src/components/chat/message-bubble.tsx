import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/directory/avatar';
import { Button } from '@/components/ui/button';
import { Check, CircleAlert, Clock } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-services';
import { useMe } from '@/hooks/use-shift';
import { useDirectory } from '@/hooks/use-stores';
import { usePalette, usePersonColors } from '@/hooks/use-theme';
import { dateTimeText } from '@/lib/time-text';
import { spoken } from '@/lib/words';
import type { ChatMessage } from '@/stores/chat-threads';

const STATE_ICONS = { sending: Clock, sent: Check, failed: CircleAlert };

interface Props {
  message: ChatMessage;
}

function TheirBubble({ message }: Props) {
  const colorHex = useDirectory(({ users }) => users.get(message.senderId)?.colorHex);
  const { tint, onTint } = usePersonColors(colorHex);
  const time = dateTimeText(message.sentAt);

  return (
    <View className="flex-row items-end gap-2 pr-10">
      <Avatar person={{ displayName: message.senderName, colorHex }} size={32} />
      <View
        testID="bubble"
        accessible
        aria-label={spoken(message.senderName, message.body, time)}
        className="shrink gap-0.5 rounded-2xl rounded-bl px-3 py-2"
        style={{ backgroundColor: tint }}
      >
        <Text className="font-bold text-sm" numberOfLines={1} style={{ color: onTint }}>
          {message.senderName}
        </Text>
        <Text>{message.body}</Text>
        <Text className="text-xs text-muted">{time}</Text>
      </View>
    </View>
  );
}

function MyBubble({ message }: Props) {
  const { t } = useTranslation();
  const { outbox } = useServices();
  const { danger, white } = usePalette();
  const myColors = usePersonColors(useMe().colorHex);
  const { fill, onFill, outline } =
    message.state === 'failed' ? { fill: danger, onFill: white, outline: danger } : myColors;
  const StateIcon = STATE_ICONS[message.state];
  const time = dateTimeText(message.sentAt);

  return (
    <View className="items-end gap-1.5 pl-14">
      <View
        testID="bubble"
        accessible
        aria-label={spoken(t('chat.you'), message.body, time, t(`chat.state.${message.state}`))}
        className="max-w-full gap-0.5 rounded-2xl rounded-br border px-3 py-2"
        style={{ backgroundColor: fill, borderColor: outline }}
      >
        <Text style={{ color: onFill }}>{message.body}</Text>
        <View className="flex-row items-center justify-end gap-1">
          <Text className="text-xs" style={{ color: onFill }}>
            {time}
          </Text>
          <StateIcon size={14} color={onFill} strokeWidth={2.5} />
        </View>
      </View>
      {message.state === 'failed' && (
        <View className="flex-row items-center gap-3">
          <Text className="font-medium text-sm text-danger-ink">{t('chat.state.failed')}</Text>
          <Button
            variant="dangerOutline"
            label={t('chat.retry')}
            onPress={() => outbox.retry(message)}
          />
        </View>
      )}
    </View>
  );
}

export const MessageBubble = memo(function MessageBubble({ message }: Props) {
  const isMine = useMe().id === message.senderId;
  return (
    <View className="px-3 py-1">
      {isMine ? <MyBubble message={message} /> : <TheirBubble message={message} />}
    </View>
  );
});
