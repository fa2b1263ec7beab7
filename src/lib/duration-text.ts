import { t } from 'i18next';

/** Past this a ticking second is noise, unless it is being counted. */
const BRIEF_FROM_MINUTES = 10;

/** Never below zero, which a call system's fast clock could otherwise cause. */
export const secondsBetween = (from: string | number, to: string | number) =>
  Math.max(0, Math.floor((new Date(to).getTime() - new Date(from).getTime()) / 1000));

/** "3m 12s": with units, so that nobody reads it as a time of day. */
export function durationText(total: number) {
  const hours = Math.floor(total / 3600);
  const minutes = Math.floor(total / 60) % 60;
  const seconds = total % 60;
  if (hours > 0) return t('time.hoursMinutes', { hours, minutes });
  return minutes > 0
    ? t('time.minutesSeconds', { minutes, seconds })
    : t('time.seconds', { seconds });
}

export function ageText(total: number) {
  const minutes = Math.floor(total / 60);
  const isBrief = minutes >= BRIEF_FROM_MINUTES && minutes < 60;
  return isBrief ? t('time.minutes', { minutes }) : durationText(total);
}

/** Whole minutes, rounded up, until the last one. */
export const countdownText = (seconds: number) =>
  seconds < 60
    ? t('time.seconds', { seconds })
    : t('time.minutes', { minutes: Math.ceil(seconds / 60) });
