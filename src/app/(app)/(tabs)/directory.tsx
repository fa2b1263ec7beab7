import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOpenChat } from '@/components/chat/use-open-chat';
import { PeopleList } from '@/components/directory/people-list';
import { Screen } from '@/components/shell/screen';

export default function DirectoryScreen() {
  const { t } = useTranslation();
  const { openWith } = useOpenChat(router.navigate);

  return (
    <Screen title={t('tabs.directory')}>
      <PeopleList onPress={(user) => openWith([user.id])} />
    </Screen>
  );
}
