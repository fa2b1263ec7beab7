import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ThreadList } from '@/components/chat/thread-list';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { SquarePen } from '@/components/ui/icons';

export default function ConversationsScreen() {
  const { t } = useTranslation();

  return (
    <Screen
      title={t('tabs.messages')}
      actions={
        <Button
          icon={SquarePen}
          label={t('chat.new')}
          onPress={() => router.navigate('/chat/new')}
        />
      }
    >
      <ThreadList />
    </Screen>
  );
}
