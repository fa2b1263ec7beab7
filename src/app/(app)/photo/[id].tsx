import { useTranslation } from 'react-i18next';

import { ZoomablePhoto } from '@/components/alarm-detail/zoomable-photo';
import { Screen } from '@/components/shell/screen';
import { ImageOff } from '@/components/ui/icons';
import { Placeholder } from '@/components/ui/placeholder';
import { useRouteId } from '@/hooks/use-route-id';
import { useAlarms } from '@/hooks/use-stores';

export default function PhotoScreen() {
  const { t } = useTranslation();
  const id = useRouteId();
  const alarm = useAlarms(({ ledger }) => ledger.get(id)?.alarm);
  const caption = alarm?.residentName ?? alarm?.typeName ?? t('detail.title');

  return (
    <Screen hasBack title={caption} subtitle={alarm?.location ?? undefined}>
      {alarm?.imageUrl ? (
        <ZoomablePhoto
          key={alarm.imageUrl}
          path={alarm.imageUrl}
          label={t('detail.photo', { caption })}
        />
      ) : (
        <Placeholder icon={ImageOff} title={t('detail.photoRemoved')} />
      )}
    </Screen>
  );
}
