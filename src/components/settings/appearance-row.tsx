import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { Check, ChevronRight, Moon, Smartphone, Sun } from '@/components/ui/icons';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { useCloseSheet, useOpenSheet } from '@/components/ui/sheet-context';
import { SheetHeader } from '@/components/ui/sheet-header';
import { useServices } from '@/hooks/use-services';
import { usePreferences } from '@/hooks/use-stores';
import { APPEARANCES, type PreferencesState } from '@/stores/preferences-store';

const ICONS = { system: Smartphone, light: Sun, dark: Moon };

function AppearanceSheet() {
  const { t } = useTranslation();
  const { preferences } = useServices().stores;
  const current = usePreferences(({ appearance }) => appearance);
  const close = useCloseSheet();

  function choose(appearance: PreferencesState['appearance']) {
    preferences.setState({ appearance });
    close();
  }

  return (
    <>
      <SheetHeader title={t('settings.appearance')} />
      <RowGroup>
        {APPEARANCES.map((appearance) => (
          <ListRow
            key={appearance}
            role="radio"
            icon={ICONS[appearance]}
            title={t(`settings.appearances.${appearance}`)}
            isChecked={appearance === current}
            trailing={appearance === current && <Icon as={Check} />}
            onPress={() => choose(appearance)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function AppearanceRow() {
  const { t } = useTranslation();
  const current = usePreferences(({ appearance }) => appearance);
  const openSheet = useOpenSheet();

  return (
    <ListRow
      icon={Moon}
      title={t('settings.appearance')}
      value={t(`settings.appearances.${current}`)}
      trailing={<Icon as={ChevronRight} color="muted" />}
      onPress={() => openSheet(<AppearanceSheet />)}
    />
  );
}
