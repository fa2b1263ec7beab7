import type { Glyph } from '@/components/ui/icon';
import {
  Activity,
  BatteryCharging,
  BellRing,
  RadioTower,
  Siren,
  Smartphone,
  Wifi,
} from '@/components/ui/icons';
import { useServices } from '@/hooks/use-services';
import { useFacility, useLink, useReadiness } from '@/hooks/use-stores';
import type { Health } from '@/stores/readiness-store';

export interface Check {
  name: 'link' | 'callSystem' | 'registration' | 'permission' | 'channel' | 'standby' | 'battery';
  icon: Glyph;
  health: Health;
  fix: () => Promise<void>;
  /** The fault lies beyond this phone, so all that its button can do is try again. */
  isRemote?: boolean;
}

const LINK_HEALTH = { current: 'ok', connecting: 'pending', lost: 'failed' } as const;

/** What cannot be known yet never gets a tick. */
function healthOf(isKnown: boolean, isOk: boolean): Health {
  if (!isKnown) return 'pending';
  return isOk ? 'ok' : 'failed';
}

/** Each thing that an alarm depends on, from the server to the pocket. */
export function useChecks(): Check[] {
  const { ringing, refresh, device } = useServices();
  const link = useLink(({ status }) => LINK_HEALTH[status]);
  const isCallSystemOnline = useFacility((facility) => facility.callSystemOnline);
  const phone = useReadiness((readiness) => readiness);
  const hasAnswered = phone.permission !== null;
  const isAllowed = phone.permission === 'granted';

  const always: Check[] = [
    { name: 'link', icon: Wifi, health: link, fix: refresh, isRemote: true },
    {
      name: 'callSystem',
      icon: RadioTower,
      health: healthOf(link === 'ok', isCallSystemOnline),
      fix: refresh,
      isRemote: true,
    },
    {
      name: 'registration',
      icon: Smartphone,
      health: phone.registration,
      fix: ringing.registerPhone,
      isRemote: true,
    },
    {
      name: 'permission',
      icon: BellRing,
      health: healthOf(hasAnswered, isAllowed),
      fix: ringing.allowNotifications,
    },
  ];
  if (!device.standby.worksWhenClosed) return always;

  return [
    ...always,
    {
      name: 'channel',
      icon: Siren,
      health: healthOf(isAllowed, !phone.isAlarmChannelOff),
      fix: ringing.allowNotifications,
    },
    { name: 'standby', icon: Activity, health: phone.standby, fix: ringing.restartStandby },
    {
      name: 'battery',
      icon: BatteryCharging,
      health: healthOf(hasAnswered, !phone.isBatteryLimited),
      fix: device.standby.openBatterySettings,
    },
  ];
}
