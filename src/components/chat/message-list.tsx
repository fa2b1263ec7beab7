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
  const lastOffset = useRef(0);
  const markRead = useChat((chat) => chat.markRead);
  const [isFollowing, setIsFollowing] = useState(true);
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const unread = thread.unreadIds.length;

  const scrollToEnd = () => list.current?.scrollToEnd({ animated: false });

  function showLatest() {
    setIsFollowing(true);
    scrollToEnd();
  }

  // New messages, the keyboard and the banners must not push the last message out of sight.
  function keepFollowing() {
    if (isFollowing) scrollToEnd();
  }

  // Messages can arrive faster than the list scrolls, so only scrolling up stops the following.
  function noteScroll(scroll: NativeScrollEvent) {
    if (isNearEnd(scroll)) setIsFollowing(true);
    else if (scroll.contentOffset.y < lastOffset.current) setIsFollowing(false);
    lastOffset.current = scroll.contentOffset.y;
  }

  useWhen(unread > 0 && isFollowing && isFocused && isInForeground, () => markRead(thread.id));
  useWhen(thread.unsent.at(-1)?.state === 'sending', showLatest);

  return (
    <View className="flex-1" onLayout={keepFollowing}>
      <FlashList
        testID="message-list"
        ref={list}
        data={[...thread.sent, ...thread.unsent]}
        keyExtractor={(message) => message.id}
        renderItem={({ item }) => <MessageBubble message={item} />}
        onScroll={({ nativeEvent }) => noteScroll(nativeEvent)}
        onContentSizeChange={keepFollowing}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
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
