import AlarmSmoke from 'lucide-react-native/icons/alarm-smoke';
import Armchair from 'lucide-react-native/icons/armchair';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Bed from 'lucide-react-native/icons/bed';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Droplets from 'lucide-react-native/icons/droplets';
import Footprints from 'lucide-react-native/icons/footprints';
import Pill from 'lucide-react-native/icons/pill';
import Radar from 'lucide-react-native/icons/radar';
import RadioOff from 'lucide-react-native/icons/radio-off';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Toilet from 'lucide-react-native/icons/toilet';
import { View } from 'react-native';

import type { Glyph, GlyphProps } from '@/components/ui/icon';
import { type IconName, iconNameOf } from '@/lib/icon-names';
import type { Alarm } from '@contract/alarms';

import { CallButton, Fall, Pendant, PullCord, Window } from './drawn-icons';

const GLYPHS: Record<IconName, Glyph> = {
  pendant: Pendant,
  callButton: CallButton,
  pullCord: PullCord,
  bathroom: Toilet,
  bed: Bed,
  chair: Armchair,
  fall: Fall,
  door: DoorOpen,
  window: Window,
  wander: Footprints,
  motion: Radar,
  smoke: AlarmSmoke,
  water: Droplets,
  temperature: Thermometer,
  checkIn: CalendarCheck,
  medication: Pill,
  battery: BatteryLow,
  signalLost: RadioOff,
  staffAssist: BellRing,
};

export function TypeIcon({ alarm, ...props }: GlyphProps & { alarm: Alarm }) {
  const name = iconNameOf(alarm);
  const Drawing = GLYPHS[name];
  return (
    <View testID={`icon-${name}`}>
      <Drawing {...props} />
    </View>
  );
}
