import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { CircleAlert } from '@/components/ui/icons';
import { BAR_TEXT_SCALE, Text } from '@/components/ui/text';
import { useHasLargeText } from '@/hooks/use-has-large-text';
import { useNow } from '@/hooks/use-now';
import { useMe } from '@/hooks/use-shift';
import { routes } from '@/lib/routes';
import { dayTimeText } from '@/lib/time-text';
import { capitalised, firstName, spoken } from '@/lib/words';
import type { ChatMessage, Thread } from '@/stores/chat-threads';

import { ThreadAvatar } from './thread-avatar';
import { useCompanions } from './use-companions';

export function ThreadRow({ thread, last }: { thread: Thread; last: ChatMessage }) {
  const { t } = useTranslation();
  const me = useMe();
  const hasLargeText = useHasLargeText();
  const companions = useCompanions(thread);
  const time = useNow((now) => capitalised(dayTimeText(last.sentAt, now)));
  const unread = thread.unreadIds.length;
  const hasFailed = last.state === 'failed';

  function previewText() {
    const after = (name: string) => t('chat.preview', { name, body: last.body });
    if (last.state !== 'sent') return after(t(`chat.state.${last.state}`));
    if (last.senderId === me.id) return after(t('chat.you'));
    return companions.isGroup ? after(firstName(last.senderName)) : last.body;
  }

  const preview = previewText().replace(/\s+/g, ' ');
  const previewInk = unread > 0 ? 'font-medium text-ink' : 'text-muted';

  return (
    <Pressable
      role="button"
      aria-label={spoken(
        companions.title,
        unread > 0 && t('tabs.unread', { count: unread }),
        preview,
        time,
      )}
      onPress={() => router.navigate(routes.chat(thread.id))}
      className="flex-row items-center gap-3.5 p-3.5 active:bg-line"
    >
      <ThreadAvatar companions={companions} />
      <View className="flex-1 gap-0.5">
        <View className={hasLargeText ? '' : 'flex-row items-center justify-between gap-2'}>
          <Text className="shrink font-semibold" numberOfLines={1}>
            {companions.title}
          </Text>
          <Text className="shrink-0 text-xs text-muted" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-1.5">
          {hasFailed && <Icon as={CircleAlert} size={16} color="danger-ink" />}
          <Text
            numberOfLines={1}
            className={`flex-1 text-sm ${hasFailed ? 'text-danger-ink' : previewInk}`}
          >
            {preview}
          </Text>
          <CountBadge count={unread} />
        </View>
      </View>
    </Pressable>
  );
}
