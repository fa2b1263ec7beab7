import { ScrollView, View } from 'react-native';

import { AssistMessage } from '@/components/alarm-detail/assist-message';
import { DetailActions } from '@/components/alarm-detail/detail-actions';
import { DetailBar, DetailHeader } from '@/components/alarm-detail/detail-header';
import { MissingAlarm } from '@/components/alarm-detail/missing-alarm';
import { TimelineCard } from '@/components/alarm-detail/timeline-card';
import { TimerCard } from '@/components/alarm-detail/timer-card';
import { AlarmStrip } from '@/components/alarms/alarm-strip';
import { StatusBanners } from '@/components/shell/status-banners';
import { useAlarmDetail } from '@/hooks/use-alarm-detail';
import { useRouteId } from '@/hooks/use-route-id';

function AlarmDetail({ id }: { id: string }) {
  const { alarm, detail, problem, retry } = useAlarmDetail(id);
  if (!alarm || problem === 'gone') return <MissingAlarm problem={problem} onRetry={retry} />;

  return (
    <View className="flex-1 bg-background">
      <DetailBar alarm={alarm} />
      <ScrollView bounces={false} stickyHeaderIndices={[1]}>
        <DetailHeader alarm={alarm} />
        <View>
          <StatusBanners />
          <AlarmStrip exceptAlarmId={id} />
        </View>
        <View className="gap-2.5 p-3">
          <AssistMessage alarm={alarm} />
          <TimerCard alarm={alarm} />
          <TimelineCard detail={detail} hasFailed={problem === 'failed'} onRetry={retry} />
        </View>
      </ScrollView>
      <DetailActions alarm={alarm} />
    </View>
  );
}

export default function AlarmDetailScreen() {
  const id = useRouteId();
  return <AlarmDetail key={id} id={id} />;
}
