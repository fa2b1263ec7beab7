import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Timer } from '@/components/ui/icons';
import { Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { durationText, secondsBetween } from '@/lib/duration-text';

interface Props {
  since: string;
  toText?: (seconds: number) => string;
  className?: string;
}

/** The time since a moment. As seconds pass, only this renders again. */
export function RunningTime({ since, toText = durationText, className = '' }: Props) {
  const text = useNow((now) => toText(secondsBetween(since, now)));
  return (
    <Text tabular className={`font-bold ${className}`}>
      {text}
    </Text>
  );
}

/** The running encounter time, marked by a stopwatch so that it is not taken for an age. */
export const EncounterTime = ({ since }: { since: string }) => (
  <View className="flex-row items-center gap-1">
    <Icon as={Timer} size={18} color="success-ink" strokeWidth={2.25} />
    <RunningTime since={since} className="text-success-ink" />
  </View>
);
