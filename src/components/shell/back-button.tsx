import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { ChevronLeft } from '@/components/ui/icons';

export function BackButton({ color }: { color?: string }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={ChevronLeft}
      size={28}
      color={color}
      label={t('common.back')}
      onPress={router.back}
    />
  );
}
