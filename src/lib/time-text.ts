import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { getCalendars } from 'expo-localization';
import { t } from 'i18next';

type Instant = string | number;

const uses24Hours = () => getCalendars()[0].uses24hourClock === true;

export const timeText = (at: Instant) => format(at, uses24Hours() ? 'HH:mm' : 'h:mm a');

export const exactTimeText = (at: Instant) => format(at, uses24Hours() ? 'HH:mm:ss' : 'h:mm:ss a');

export const dateTimeText = (at: Instant) => `${format(at, 'MMM d')}, ${timeText(at)}`;

/** "6:58 AM" today, "yesterday, 10:12 PM", and with its date before that. */
export function dayTimeText(at: Instant, now: number) {
  const daysAgo = differenceInCalendarDays(now, at);
  if (daysAgo === 0) return timeText(at);
  return daysAgo === 1 ? t('time.yesterday', { time: timeText(at) }) : dateTimeText(at);
}

export function agoText(at: Instant, now: number) {
  const minutes = differenceInMinutes(now, at);
  if (minutes < 1) return t('time.justNow');
  return minutes < 60 ? t('time.minutesAgo', { minutes }) : dayTimeText(at, now);
}
