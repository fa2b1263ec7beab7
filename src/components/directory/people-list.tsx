import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardSlice } from '@/components/ui/card';
import { SearchX, Users, WifiOff } from '@/components/ui/icons';
import { SectionHeading } from '@/components/ui/label';
import { Loading, Placeholder } from '@/components/ui/placeholder';
import { SearchField } from '@/components/ui/search-field';
import { useRefresh } from '@/hooks/use-refresh';
import { useServices } from '@/hooks/use-services';
import { useMe } from '@/hooks/use-shift';
import { useDirectory, useFacility, useLink } from '@/hooks/use-stores';
import { findPeople } from '@/lib/people';
import { dotted } from '@/lib/words';
import type { User } from '@contract/accounts';

import { PersonRow } from './person-row';

type Item = string | { user: User; isFirst: boolean; isLast: boolean };

function Nobody() {
  const { t } = useTranslation();
  const status = useLink((link) => link.status);

  if (status === 'connecting') return <Loading />;
  return status === 'lost' ? (
    <Placeholder
      tone="warning"
      icon={WifiOff}
      title={t('directory.failed.title')}
      body={t('directory.failed.body')}
    />
  ) : (
    <Placeholder icon={Users} title={t('directory.empty.title')} body={t('directory.empty.body')} />
  );
}

interface Props {
  /** Given to turn the list into a choice of several coworkers. */
  chosenIds?: string[];
  onPress: (user: User) => void;
}

export function PeopleList({ chosenIds, onPress }: Props) {
  const { t } = useTranslation();
  const me = useMe();
  const [search, setSearch] = useState('');
  const zones = useFacility((facility) => facility.zones);
  const coworkers = useDirectory(({ users }) =>
    [...users.values()].filter(({ id }) => id !== me.id),
  );
  const pullToRefresh = useRefresh(useServices().refresh);
  if (coworkers.length === 0) return <Nobody />;

  const groups = findPeople(chosenIds ? coworkers : [me, ...coworkers], zones, search);
  const items = groups.flatMap(({ presence, people }): Item[] => [
    dotted(t(`directory.presence.${presence}`), String(people.length)),
    ...people.map((user) => ({
      user,
      isFirst: user === people[0],
      isLast: user === people.at(-1),
    })),
  ]);

  return (
    <>
      <View className="px-3 pb-1 pt-3">
        <SearchField label={t('directory.search')} value={search} onChange={setSearch} />
      </View>
      <FlashList
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : `user:${item.user.id}`)}
        getItemType={(item) => typeof item}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionHeading>{item}</SectionHeading>
          ) : (
            <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
              <PersonRow
                user={item.user}
                isChosen={chosenIds?.includes(item.user.id)}
                onPress={onPress}
              />
            </CardSlice>
          )
        }
        ListEmptyComponent={
          <Placeholder
            icon={SearchX}
            title={t('directory.noMatch.title', { search: search.trim() })}
            body={t('directory.noMatch.body')}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: 12 }}
        {...pullToRefresh}
      />
    </>
  );
}
