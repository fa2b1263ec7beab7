import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenChat } from '@/components/chat/use-open-chat';
import { PeopleList } from '@/components/directory/people-list';
import { Screen } from '@/components/shell/screen';
import { AboveKeyboard } from '@/components/ui/above-keyboard';
import { BottomBar } from '@/components/ui/bottom-bar';
import { Button } from '@/components/ui/button';
import { MessageCircle } from '@/components/ui/icons';
import { useDirectory } from '@/hooks/use-stores';
import { toggled } from '@/lib/toggled';

export default function NewChatScreen() {
  const { t } = useTranslation();
  const [tickedIds, setTickedIds] = useState<string[]>([]);
  const chosenIds = useDirectory(({ users }) => tickedIds.filter((id) => users.has(id)));
  const { openWith, isPending } = useOpenChat(router.replace);

  return (
    <AboveKeyboard>
      <Screen hasBack title={t('chat.newTitle')} subtitle={t('chat.newHint')}>
        <PeopleList
          chosenIds={chosenIds}
          onPress={({ id }) => setTickedIds(toggled(chosenIds, id))}
        />
        <BottomBar>
          <Button
            size="main"
            icon={MessageCircle}
            label={t('chat.start', { count: chosenIds.length })}
            disabled={chosenIds.length === 0}
            busy={isPending}
            onPress={() => openWith(chosenIds)}
          />
        </BottomBar>
      </Screen>
    </AboveKeyboard>
  );
}
