import { useTranslation } from 'react-i18next';

import { MapPinOff, ShieldCheck, Unplug, WifiOff } from '@/components/ui/icons';
import { Loading, Placeholder } from '@/components/ui/placeholder';
import { useMe } from '@/hooks/use-shift';
import { useFacility, useLink } from '@/hooks/use-stores';
import { useZoneNames } from '@/hooks/use-zones';

/** An empty list is called calm only when an alarm would have been heard. */
export function NoAlarms() {
  const { t } = useTranslation();
  const status = useLink((link) => link.status);
  const callSystemOnline = useFacility((facility) => facility.callSystemOnline);
  const hasZones = useZoneNames(useMe().zoneIds).length > 0;
  const unknown = { tone: 'warning', title: t('alarms.unknown.title') } as const;

  if (status === 'connecting') return <Loading caption={t('alarms.checking')} />;
  if (status === 'lost') {
    return <Placeholder {...unknown} icon={WifiOff} body={t('alarms.unknown.body')} />;
  }
  if (!hasZones) {
    return (
      <Placeholder
        tone="warning"
        icon={MapPinOff}
        title={t('alarms.noZones.title')}
        body={t('alarms.noZones.body')}
      />
    );
  }
  if (!callSystemOnline) {
    return <Placeholder {...unknown} icon={Unplug} body={t('alarms.unknown.silentBody')} />;
  }
  return (
    <Placeholder
      tone="success"
      icon={ShieldCheck}
      title={t('alarms.empty.title')}
      body={t('alarms.empty.body')}
    />
  );
}
