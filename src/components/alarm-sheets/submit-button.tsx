import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { WifiOff } from '@/components/ui/icons';
import { Notice } from '@/components/ui/notice';
import { useIsCurrent } from '@/hooks/use-stores';

interface Props extends Pick<
  ComponentProps<typeof Button>,
  'label' | 'icon' | 'variant' | 'onPress'
> {
  action: { isPending: boolean; error: string | null };
  obstacle?: string | null;
}

function Reason({ action, obstacle }: Pick<Props, 'action' | 'obstacle'>) {
  const { t } = useTranslation();
  const isCurrent = useIsCurrent();

  // The action's own event can arrive before its reply, and is no obstacle.
  if (action.isPending) return null;
  if (obstacle) return <Notice tone="warning">{obstacle}</Notice>;
  if (!isCurrent) {
    return (
      <Notice tone="error" icon={WifiOff}>
        {t('sheets.disconnected')}
      </Notice>
    );
  }
  return action.error && <Notice tone="error">{action.error}</Notice>;
}

/** A sheet's main button, under the reason why it failed or cannot be used. */
export function SubmitButton({ action, obstacle, ...button }: Props) {
  const isCurrent = useIsCurrent();
  return (
    <>
      <Reason action={action} obstacle={obstacle} />
      <Button
        size="main"
        busy={action.isPending}
        disabled={!isCurrent || Boolean(obstacle)}
        {...button}
      />
    </>
  );
}
