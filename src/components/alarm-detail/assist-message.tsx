import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useTypeColors } from '@/hooks/use-theme';
import { messageText } from '@/lib/alarm-text';
import type { Alarm } from '@contract/alarms';

export function AssistMessage({ alarm }: { alarm: Alarm }) {
  const { tint } = useTypeColors(alarm.typeColorHex);
  if (!alarm.message) return null;

  return (
    <Card className="px-4 py-3" style={{ backgroundColor: tint, borderColor: tint }}>
      <Text className="font-medium text-lg">{messageText(alarm)}</Text>
    </Card>
  );
}
