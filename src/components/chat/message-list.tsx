import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ArrowDown } from '@/components/ui/icons';
import { useIsInForeground } from '@/hooks/use-is-in-foreground';
import { useChat } from '@/hooks/use-stores';
import { useWhen } from '@/hooks/use-when';
import type { ChatMessage, Thread } from '@/stores/chat-threads';

import { MessageBubble } from './message-bubble';

/** Within this share of a screen from the end, the reader is following and not looking back. */
const FOLLOWING_SHARE = 0.2;

const isNearEnd = ({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent) =>
  contentSize.height - contentOffset.y <= layoutMeasurement.height * (1 + FOLLOWING_SHARE);

export function MessageList({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<ChatMessage>>(null);
  const markRead = useChat((chat) => chat.markRead);
  const [isFollowing, setIsFollowing] = useState(true);
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const unread = thread.unreadIds.length;

  const showLatest = () => list.current?.scrollToEnd({ animated: false });

  useWhen(unread > 0 && isFollowing && isFocused && isInForeground, () => markRead(thread.id));
  useWhen(thread.unsent.at(-1)?.state === 'sending', showLatest);

  return (
    // The keyboard and the banners take room from the list, and must not hide its last message.
    <View className="flex-1" onLayout={() => isFollowing && showLatest()}>
      <FlashList
        testID="message-list"
        ref={list}
        data={[...thread.sent, ...thread.unsent]}
        keyExtractor={(message) => message.id}
        renderItem={({ item }) => <MessageBubble message={item} />}
        onScroll={({ nativeEvent }) => setIsFollowing(isNearEnd(nativeEvent))}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          autoscrollToBottomThreshold: FOLLOWING_SHARE,
          animateAutoScrollToBottom: false,
        }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingVertical: 8 }}
      />
      {unread > 0 && !isFollowing && (
        <Button
          icon={ArrowDown}
          label={t('chat.newBelow', { count: unread })}
          onPress={showLatest}
          className="absolute bottom-3 self-center rounded-full"
        />
      )}
    </View>
  );
}
