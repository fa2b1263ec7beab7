import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { type Glyph, Icon } from '@/components/ui/icon';
import {
  AlarmClock,
  Ban,
  ChevronsUp,
  CircleCheck,
  CircleDot,
  NotebookPen,
  RotateCcw,
  Siren,
  Undo2,
  UserCheck,
} from '@/components/ui/icons';
import { Label } from '@/components/ui/label';
import { Notice } from '@/components/ui/notice';
import { Loading } from '@/components/ui/placeholder';
import { SplitLine } from '@/components/ui/split-line';
import { Text } from '@/components/ui/text';
import { useMe } from '@/hooks/use-shift';
import { useFacility } from '@/hooks/use-stores';
import { useTypeColors } from '@/hooks/use-theme';
import { exactTimeText } from '@/lib/time-text';
import type { AlarmDetail } from '@contract/alarms';

import { type Step, timelineSteps } from './timeline-steps';

const ICONS: Record<Step['kind'], Glyph> = {
  raised: Siren,
  escalated: ChevronsUp,
  accepted: UserCheck,
  handedBack: Undo2,
  deferred: AlarmClock,
  reopened: CircleDot,
  reset: RotateCcw,
  completed: CircleCheck,
  cancelled: Ban,
  note: NotebookPen,
};

function Steps({ detail }: { detail: AlarmDetail }) {
  const zones = useFacility((facility) => facility.zones);
  const { tint } = useTypeColors(detail.typeColorHex);
  const steps = timelineSteps(detail, zones, useMe().id);

  return (
    <View className="-mb-3">
      {steps.map(({ at, kind, title, body }, index) => (
        <View key={index} accessible className="flex-row gap-3">
          <View className="items-center">
            <View
              className="h-7 w-7 items-center justify-center rounded-full border border-line"
              style={{ backgroundColor: tint }}
            >
              <Icon as={ICONS[kind]} size={15} />
            </View>
            {index < steps.length - 1 && <View className="w-0.5 flex-1 bg-line" />}
          </View>
          <View className="flex-1 pb-4 pt-[3px]">
            <SplitLine aside={exactTimeText(at)}>
              <Text className="shrink font-semibold">{title}</Text>
            </SplitLine>
            {body ? <Text className="text-sm text-muted">{body}</Text> : null}
          </View>
        </View>
      ))}
    </View>
  );
}

interface Props {
  detail: AlarmDetail | null;
  hasFailed: boolean;
  onRetry: () => void;
}

export function TimelineCard({ detail, hasFailed, onRetry }: Props) {
  const { t } = useTranslation();

  return (
    <Card testID="timeline" className="gap-3 px-4 py-3">
      <Label>{t('detail.timeline.title')}</Label>
      {detail ? <Steps detail={detail} /> : !hasFailed && <Loading />}
      {hasFailed && (
        <>
          <Notice tone="warning">{t('detail.timeline.failed')}</Notice>
          <Button variant="outline" label={t('common.tryAgain')} onPress={onRetry} />
        </>
      )}
    </Card>
  );
}
