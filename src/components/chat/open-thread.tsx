import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Screen } from '@/components/shell/screen';
import { AboveKeyboard } from '@/components/ui/above-keyboard';
import { useNow } from '@/hooks/use-now';
import { useServices } from '@/hooks/use-services';
import { lastSeenText } from '@/lib/people';
import { dotted } from '@/lib/words';
import { lastMessage, type Thread } from '@/stores/chat-threads';

import { Composer } from './composer';
import { MessageList } from './message-list';
import { NoMessages } from './no-messages';
import { ThreadAvatar } from './thread-avatar';
import { useCompanions } from './use-companions';

export function OpenThread({ thread }: { thread: Thread }) {
  const { t } = useTranslation();
  const { chat } = useServices().stores;
  const companions = useCompanions(thread);

  const subtitle = useNow((now) => {
    const { users, isGroup } = companions;
    const [first] = users;
    if (!first) return '';
    return isGroup
      ? t('chat.onDuty', { count: users.filter(({ presence }) => presence === 'onDuty').length })
      : dotted(t(`directory.presence.${first.presence}`), lastSeenText(first, now));
  });

  useFocusEffect(
    useCallback(() => {
      chat.setState({ openThreadId: thread.id });
      return () => void chat.setState({ openThreadId: null });
    }, [chat, thread.id]),
  );

  return (
    <AboveKeyboard>
      <Screen
        hasBack
        title={companions.title}
        subtitle={subtitle}
        leading={
          <View className="-ml-2 mr-1.5">
            <ThreadAvatar companions={companions} />
          </View>
        }
      >
        {lastMessage(thread) ? (
          <MessageList thread={thread} />
        ) : (
          <View className="flex-1 justify-center overflow-hidden">
            <NoMessages title={t('chat.emptyThread.title')} body={t('chat.emptyThread.body')} />
          </View>
        )}
        <Composer threadId={thread.id} />
      </Screen>
    </AboveKeyboard>
  );
}
