import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';

import { SectionHeading } from '@/components/ui/label';
import { useIsInForeground } from '@/hooks/use-is-in-foreground';
import { useRefresh } from '@/hooks/use-refresh';
import { useServices } from '@/hooks/use-services';
import { useMe } from '@/hooks/use-shift';
import { useAlarms } from '@/hooks/use-stores';
import { useWhen } from '@/hooks/use-when';
import { awaitsDocumenting } from '@/lib/alarm-state';
import { createRowMovement } from '@/lib/row-movement';
import { isVisibleTo } from '@contract/alarm-rules';
import type { Alarm } from '@contract/alarms';

import { AlarmRow } from './alarm-row';
import { CoverageNotices } from './coverage-notices';
import { NoAlarms } from './no-alarms';

const HEADING = 'heading';
type Item = Alarm | typeof HEADING;

/** Calls first, then under a heading those that only wait to be written up. */
function arrange(alarms: Alarm[]): Item[] {
  const calls = alarms.filter((alarm) => !awaitsDocumenting(alarm));
  const answered = alarms.filter(awaitsDocumenting);
  return answered.length > 0 ? [...calls, HEADING, ...answered] : calls;
}

const keyOf = (item: Item) => (item === HEADING ? HEADING : `alarm:${item.id}`);
const typeOf = (item: Item) => (item === HEADING ? HEADING : 'alarm');

export function AlarmList() {
  const { t } = useTranslation();
  const me = useMe();
  const items = useAlarms(({ active }) =>
    arrange(active.filter((alarm) => isVisibleTo(alarm, me))),
  );
  const pullToRefresh = useRefresh(useServices().refresh);
  const [movement] = useState(createRowMovement);
  const list = useRef<FlashListRef<Item>>(null);
  const listTop = useRef(0);

  function recordPlaces() {
    const firstTop = listTop.current + (list.current?.getFirstItemOffset() ?? 0);
    const topOf = (index: number) => firstTop + (list.current?.getLayout(index)?.y ?? 0);
    movement.record(
      items.flatMap((item, index) => (item === HEADING ? [] : { id: item.id, top: topOf(index) })),
    );
  }

  // A banner that comes or goes moves the whole list.
  function recordListTop(event: LayoutChangeEvent) {
    listTop.current = event.nativeEvent.layout.y;
    recordPlaces();
  }

  // Moves made in a pocket are drawn only now, so every row counts as new.
  useWhen(useIsInForeground(), () => {
    movement.record([]);
    recordPlaces();
  });

  const renderItem = useCallback<ListRenderItem<Item>>(
    ({ item }) =>
      item === HEADING ? (
        <SectionHeading>{t('alarms.undocumented')}</SectionHeading>
      ) : (
        // Keyed, so that an Accept still on its way does not lock the next alarm in this cell.
        <AlarmRow key={item.id} alarm={item} hasJustMoved={movement.hasJustMoved} />
      ),
    [movement, t],
  );

  return (
    <View testID="alarm-list-frame" className="flex-1" onLayout={recordListTop}>
      <FlashList
        testID="alarm-list"
        ref={list}
        data={items}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        onCommitLayoutEffect={recordPlaces}
        // Left on, it would hold the old first row still and put a new alarm out of sight above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ padding: 12 }}
        ListHeaderComponent={<CoverageNotices hasRows={items.length > 0} />}
        ListEmptyComponent={NoAlarms}
        {...pullToRefresh}
      />
    </View>
  );
}
