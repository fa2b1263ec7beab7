import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getSupportedVersion } from '@/api/auth';
import { Server, Smartphone } from '@/components/ui/icons';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { useFacility, useIsCurrent, useSession } from '@/hooks/use-stores';
import { useWhen } from '@/hooks/use-when';

export function AboutSection() {
  const { t } = useTranslation();
  const address = useSession((session) => session.address ?? '');
  const facilityName = useFacility((facility) => facility.facilityName);
  const [serverVersion, setServerVersion] = useState<string | null>(null);
  const unknown = t('settings.unknownVersion');

  // An upgrade restarts the server, so its version is asked for whenever the link comes back.
  useWhen(useIsCurrent(), () => {
    getSupportedVersion(address).then(setServerVersion, () => setServerVersion(null));
  });

  return (
    <RowGroup title={t('settings.about')}>
      <ListRow
        icon={Smartphone}
        title={t('settings.appVersion')}
        value={Constants.expoConfig?.version ?? unknown}
      />
      <ListRow
        icon={Server}
        title={t('settings.serverVersion')}
        subtitle={facilityName}
        value={serverVersion ?? unknown}
      />
    </RowGroup>
  );
}
