import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { FieldError } from '@/components/ui/form-field';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import {
  Check,
  ChevronLeft,
  ChevronRight,
  MapPin,
  MapPinOff,
  SquarePen,
} from '@/components/ui/icons';
import { Labelled } from '@/components/ui/label';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { SearchField } from '@/components/ui/search-field';
import { SheetHeader } from '@/components/ui/sheet-header';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-shift';
import { useFacility } from '@/hooks/use-stores';
import { spoken } from '@/lib/words';
import { findPlaces } from '@/lib/zones';

const MOST_SHOWN = 40;

interface FieldProps {
  place: string;
  problem: string | undefined;
  onPress: () => void;
}

export function PlaceField({ place, problem, onPress }: FieldProps) {
  const { t } = useTranslation();
  const label = t('sheets.assist.where');

  return (
    <Labelled label={label}>
      <Pressable
        role="button"
        aria-label={spoken(label, place)}
        onPress={onPress}
        className="min-h-[52px] flex-row items-center gap-2.5 rounded-xl border border-edge px-3.5 py-2 active:opacity-70"
      >
        <Icon as={MapPin} color="muted" />
        <Text className={`flex-1 ${place ? 'text-ink' : 'text-muted'}`}>
          {place || t('sheets.assist.choosePlace')}
        </Text>
        <Icon as={ChevronRight} color="muted" />
      </Pressable>
      <FieldError label={label} problem={problem} />
    </Labelled>
  );
}

interface PickerProps {
  current: string;
  onChoose: (place: string) => void;
}

export function PlacePicker({ current, onChoose }: PickerProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const zones = useFacility((facility) => facility.zones);
  const places = findPlaces(zones, useMe().zoneIds, search);
  const typed = search.trim();

  return (
    <>
      <SheetHeader
        title={t('sheets.assist.where')}
        leading={
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={() => onChoose(current)}
            className="-mx-2.5"
          />
        }
      />
      <SearchField label={t('sheets.assist.searchPlaces')} value={search} onChange={setSearch} />
      <RowGroup>
        <ListRow
          icon={typed ? SquarePen : MapPinOff}
          title={typed ? t('sheets.assist.usePlace', { place: typed }) : t('sheets.assist.noPlace')}
          onPress={() => onChoose(typed)}
        />
        {places.slice(0, MOST_SHOWN).map(({ name, zoneName }, index) => (
          <ListRow
            key={index}
            icon={MapPin}
            title={name}
            value={zoneName}
            trailing={name === current && <Icon as={Check} />}
            onPress={() => onChoose(name)}
          />
        ))}
      </RowGroup>
      {places.length > MOST_SHOWN && (
        <Text className="text-center text-sm text-muted">
          {t('sheets.assist.morePlaces', { count: places.length - MOST_SHOWN })}
        </Text>
      )}
    </>
  );
}
