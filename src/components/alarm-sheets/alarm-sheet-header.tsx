import type { ReactNode } from 'react';

import { AlarmPicture } from '@/components/alarms/alarm-picture';
import { SheetHeader } from '@/components/ui/sheet-header';
import { placeText } from '@/lib/alarm-text';
import { dotted } from '@/lib/words';
import type { Alarm } from '@contract/alarms';

interface Props {
  title: string;
  alarm: Alarm;
  trailing?: ReactNode;
}

export const AlarmSheetHeader = ({ alarm, ...props }: Props) => (
  <SheetHeader
    {...props}
    subtitle={dotted(alarm.typeName, placeText(alarm), alarm.residentName)}
    leading={<AlarmPicture alarm={alarm} size="sheet" />}
  />
);
