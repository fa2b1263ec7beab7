import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ThreadList } from '@/components/chat/thread-list';
import { Screen } from '@/components/shell/screen';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { SquarePen } from '@/components/ui/icons';
import { useHasLargeText } from '@/hooks/use-has-large-text';

export default function ConversationsScreen() {
  const { t } = useTranslation();
  const NewButton = useHasLargeText() ? IconButton : Button;

  return (
    <Screen
      title={t('tabs.messages')}
      actions={
        <NewButton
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
