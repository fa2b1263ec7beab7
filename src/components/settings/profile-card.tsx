import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/directory/avatar';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { useShift } from '@/hooks/use-shift';
import { useZoneNames } from '@/hooks/use-zones';
import { dayTimeText } from '@/lib/time-text';
import { dotted } from '@/lib/words';

export function ProfileCard() {
  const { t } = useTranslation();
  const { user, expiresAt } = useShift();
  const zones = dotted(...useZoneNames(user.zoneIds));
  const time = useNow((now) => dayTimeText(expiresAt, now));

  return (
    <Card accessible className="flex-row items-center gap-3.5 p-3.5">
      <Avatar person={user} size={56} presence={user.presence} />
      <View className="flex-1">
        <Text className="font-semibold text-lg">{user.displayName}</Text>
        {zones ? <Text className="text-sm text-muted">{zones}</Text> : null}
        <Text className="text-sm text-muted">{t('settings.shiftEnds', { time })}</Text>
      </View>
    </Card>
  );
}
