import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Activity, CircleCheck, CircleDashed, TriangleAlert, Volume2 } from '@/components/ui/icons';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { useRefresh } from '@/hooks/use-refresh';
import { useServices } from '@/hooks/use-services';
import { useReadiness, useRinging } from '@/hooks/use-stores';

import { type Check, useChecks } from './use-checks';

function CheckRow({ name, icon, health, fix, isRemote }: Check) {
  const { t } = useTranslation();
  const { refreshing, onRefresh } = useRefresh(fix);
  const label = isRemote ? t('ringing.readiness.retry') : t('ringing.fix');

  const trailing = {
    ok: <Icon as={CircleCheck} size={22} color="success" />,
    pending: <Icon as={CircleDashed} size={22} color="muted" />,
    failed: (
      <Button
        variant="danger"
        label={label}
        busy={refreshing}
        onPress={onRefresh}
        className="min-w-[68px] px-3"
      />
    ),
  }[health];

  return (
    <ListRow
      icon={icon}
      title={t(`ringing.readiness.${name}.${health}`)}
      subtitle={health === 'failed' ? t(`ringing.readiness.${name}.advice`) : undefined}
      trailing={trailing}
    />
  );
}

function SoundTestRow() {
  const { t } = useTranslation();
  const { ringing } = useServices();
  const isTesting = useRinging(({ testStartedAt }) => testStartedAt !== null);
  const hasFailed = useReadiness(({ hasToneFailed }) => hasToneFailed);

  return (
    <ListRow
      icon={Volume2}
      title={t('ringing.readiness.sound.title')}
      subtitle={hasFailed ? t('ringing.readiness.sound.failed') : undefined}
      trailing={
        <Button
          variant="outline"
          label={t('ringing.readiness.sound.test')}
          busy={isTesting}
          onPress={ringing.testSound}
          className="min-w-[68px] px-3"
        />
      }
    />
  );
}

export function ReadinessSection() {
  const { t } = useTranslation();
  const { standby } = useServices().device;

  return (
    <RowGroup title={t('ringing.readiness.title')}>
      {useChecks().map((check) => (
        <CheckRow key={check.name} {...check} />
      ))}
      {!standby.worksWhenClosed && (
        <ListRow
          icon={Activity}
          title={t('ringing.readiness.onlyWhileOpen.title')}
          subtitle={t('ringing.readiness.onlyWhileOpen.body')}
          trailing={<Icon as={TriangleAlert} size={22} color="warning-ink" />}
        />
      )}
      <SoundTestRow />
    </RowGroup>
  );
}
