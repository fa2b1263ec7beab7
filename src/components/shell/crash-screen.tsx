import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TriangleAlert } from '@/components/ui/icons';
import { Placeholder } from '@/components/ui/placeholder';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 justify-center">
      <Placeholder
        tone="warning"
        icon={TriangleAlert}
        title={t('crash.title')}
        body={t('crash.body')}
        action={{ label: t('crash.reload'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}
